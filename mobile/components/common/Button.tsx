import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useFontScale } from '@/hooks/useFontScale';
import type { ColorToken } from '@/theme/tokens';
import { joinClasses } from '@/utils/classNames';
import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-primary', text: 'on-primary', icon: 'on-primary' },
  secondary: { background: 'bg-inset', text: 'foreground', icon: 'foreground' },
  tinted: { background: 'bg-info-tint', text: 'info', icon: 'info-text' },
  plain: { background: 'bg-transparent', text: 'info', icon: 'info-text' },
  danger: {
    background: 'bg-destructive',
    text: 'on-primary',
    icon: 'on-primary',
  },
  dangerTinted: {
    background: 'bg-danger-tint',
    text: 'danger',
    icon: 'danger-text',
  },
} satisfies Record<
  string,
  { background: string; text: TextColor; icon: ColorToken }
>;

const MAX_ICON_SCALE = 1.4;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** For when `label` alone is ambiguous, such as "Assign" in a list of people. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const style = VARIANTS[variant];
  const isSmall = size === 'small';
  const iconSize =
    (isSmall ? 16 : 18) * Math.min(useFontScale(), MAX_ICON_SCALE);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 rounded-lg py-2',
        isSmall ? 'min-h-11 px-3.5' : 'min-h-12 px-4',
        style.background,
        disabled && 'opacity-50',
        className,
      )}
    >
      {/* Hidden rather than removed, so that the button keeps its size while loading. */}
      <View
        className={joinClasses(
          'shrink flex-row items-center gap-2',
          loading && 'opacity-0',
        )}
      >
        {icon && <Icon name={icon} size={iconSize} color={style.icon} />}
        <Text
          variant={isSmall ? 'label' : 'title'}
          color={style.text}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {loading && (
        <View className="absolute inset-0 items-center justify-center">
          <ActivityIndicator
            aria-hidden
            size="small"
            color={colors[style.icon]}
          />
        </View>
      )}
    </Touchable>
  );
}

const MIN_BUTTON_WIDTH = 120;

/** Gives its buttons equal widths unless a label needs more, and stacks those that do not fit. The negative action goes first. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const minWidth = MIN_BUTTON_WIDTH * useFontScale();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="max-w-full grow">
              <View style={{ minWidth }}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}
