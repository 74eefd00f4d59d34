import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { TONE_CLASSES, type Tone } from '@/theme/tones';
import { joinClasses } from '@/utils/classNames';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  accent: 'repeat',
  neutral: 'info',
};

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A text button after the message. */
  action?: Action;
}

/** An inline message on a tint. `children` go below it. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  children,
}: NoticeProps): ReactNode {
  const iconSize = 16 * useFontScale();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={joinClasses(
        'gap-2 rounded-lg px-3 py-2.5',
        TONE_CLASSES[tone].tint,
      )}
    >
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon name={icon} size={iconSize} color={`${tone}-text`} />
        </View>
        <View className="flex-1">
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text color={tone}>{message}</Text>
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-my-3 -mr-3 min-h-11 justify-center px-3"
          >
            <Text variant="label" color={tone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

/** Renders nothing without a `message`. */
export function FormError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  return message ? <Notice tone="danger" message={message} /> : null;
}
