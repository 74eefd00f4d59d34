import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOutletToast, useToast } from '@/contexts/ToastContext';
import { TONE_CLASSES } from '@/theme/tones';
import { joinClasses } from '@/utils/classNames';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

/** Toasts appear at the top, clear of the keyboard, tab bar and submit buttons. */
export function ToastOutlet(): ReactNode {
  const toast = useOutletToast();
  const { dismissToast } = useToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  const { message, action, tone = 'success' } = toast;

  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute left-0 right-0 items-center px-5 pt-3"
      style={{ top: insets.top }}
    >
      <Entrance key={message} from="top" style={{ maxWidth: '100%' }}>
        <View
          role="alert"
          className={joinClasses(
            'min-h-12 max-w-[480px] flex-row items-center gap-3 rounded-xl border border-l-4 border-border-strong px-4 shadow-lg',
            TONE_CLASSES[tone].edge,
            tone === 'danger' ? 'bg-danger-tint' : 'bg-card',
          )}
        >
          <Icon name={TONE_ICONS[tone]} color={`${tone}-text`} />
          <Text weight="medium" className="shrink py-3">
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="plain"
              size="small"
              className="-mr-3"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Entrance>
    </View>
  );
}
