import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenKindContext } from '@/contexts/ScreenKindContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useIsWide } from '@/hooks/useIsWide';
import { joinClasses } from '@/utils/classNames';
import { WIDTH_CLASSES, type ContentWidth } from './contentLayout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FULL_SIZE_TITLE_LENGTH = 24;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a chevron, for switching location or organisation. */
  onTitlePress?: () => void;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** Buttons at the right. */
  action?: ReactNode;
  width?: ContentWidth;
}

export function ScreenHeader({
  title,
  subtitle,
  onTitlePress,
  leading,
  action,
  width = 'regular',
}: ScreenHeaderProps): ReactNode {
  const kind = use(ScreenKindContext);
  const insets = useSafeAreaInsets();
  const { goBack } = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isRoot = kind === 'root';
  const rootVariant = onTitlePress ? 'figure' : 'display';
  const isLongTitle = !useIsWide() && title.length > MAX_FULL_SIZE_TITLE_LENGTH;
  const pageVariant = isLongTitle ? 'title' : 'header';
  const heading = (
    <Text
      variant={isRoot ? rootVariant : pageVariant}
      role="heading"
      aria-level={1}
      numberOfLines={onTitlePress ? 1 : 3}
      className="shrink"
    >
      {title}
    </Text>
  );

  return (
    <View
      className={kind === 'page' ? 'border-b border-border bg-card' : undefined}
      style={{ paddingTop: insets.top }}
    >
      <View
        className={joinClasses(
          'flex-row flex-wrap items-center gap-x-3 gap-y-1',
          WIDTH_CLASSES[width],
          kind === 'page' ? 'py-2' : 'pt-[18px]',
        )}
      >
        {kind === 'page' && (
          <IconButton icon="arrow-left" label="Back" filled onPress={goBack} />
        )}
        {leading}
        <View
          className={joinClasses(
            'min-h-12 flex-1 justify-center',
            isLargeText && !isRoot ? 'min-w-44' : 'min-w-28',
          )}
        >
          {onTitlePress ? (
            <Touchable
              onPress={() => onTitlePress()}
              className="min-h-11 max-w-full flex-row items-center gap-1 self-start"
            >
              {heading}
              <Icon name="chevron-down" color="muted" />
            </Touchable>
          ) : (
            heading
          )}
          {subtitle ? (
            <Text
              variant={isRoot ? 'lead' : 'body'}
              color="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action ? (
          <View className="ml-auto flex-row items-center gap-2">{action}</View>
        ) : null}
      </View>
    </View>
  );
}
