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

/** On a phone, a title of more than `maxLength` characters uses `longVariant`. */
const TITLE_STYLES = {
  tab: { variant: 'display', longVariant: 'figure', maxLength: 18 },
  switcher: { variant: 'figure', longVariant: 'section', maxLength: 12 },
  page: { variant: 'header', longVariant: 'title', maxLength: 24 },
} as const;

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
  const isWide = useIsWide();
  const titleStyle = isRoot
    ? TITLE_STYLES[onTitlePress ? 'switcher' : 'tab']
    : TITLE_STYLES.page;
  const isLongTitle = !isWide && title.length > titleStyle.maxLength;
  const heading = (
    <Text
      variant={isLongTitle ? titleStyle.longVariant : titleStyle.variant}
      role="heading"
      aria-level={1}
      maxFontSizeMultiplier={isRoot ? 1.2 : 1.5}
      numberOfLines={onTitlePress ? 2 : 3}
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
