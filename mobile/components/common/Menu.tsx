import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TrailingRow } from './TrailingRow';

/** A rounded group of rows with hairlines between them. */
export function MenuGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View className="gap-2">
      {title ? (
        <Text
          variant="overline"
          color="muted"
          role="heading"
          aria-level={2}
          className="mt-3 px-1"
        >
          {title}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-2xl border border-border bg-card">
        <View className="-mt-px">
          {Children.map(
            children,
            (child) =>
              child && <View className="border-t border-border">{child}</View>,
          )}
        </View>
      </View>
    </View>
  );
}

interface MenuRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** A badge or an amount, which moves below the title for large text. */
  value?: ReactNode;
  /** Stays at the right. It can be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** Shows what `onPress` does, for a row that does not open a screen. */
  actionIcon?: IconName;
  onPress?: () => void;
}

export function MenuRow({
  title,
  subtitle,
  icon,
  tone = 'info',
  leading,
  value,
  trailing,
  actionIcon = 'chevron-right',
  onPress,
}: MenuRowProps): ReactNode {
  const className = 'min-h-14 flex-row items-center gap-3 bg-card px-4 py-3';
  const content = (
    <>
      {leading}
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-lg bg-inset">
          <Icon name={icon} color={`${tone}-text`} />
        </View>
      )}
      <TrailingRow className="flex-1" trailing={value}>
        <Text variant="title" weight="medium">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </TrailingRow>
      {trailing}
      {onPress && <Icon name={actionIcon} color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={className}>
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
}
