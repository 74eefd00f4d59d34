import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/theme/tones';
import { joinClasses } from '@/utils/classNames';
import { Badge, type BadgeProps } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TrailingRow } from './TrailingRow';

export interface CardProps extends PropsWithChildren {
  /** The colour of the left edge. Without it the card has none. */
  tone?: Tone;
  title?: string;
  /** Small text after the title, such as "ends Friday". */
  titleNote?: string;
  badge?: BadgeProps;
  /** Shown to the left of the title and children, such as an avatar. */
  leading?: ReactNode;
  /** Shown after the title when there is no `badge`. */
  trailing?: ReactNode;
  /** Controls go here, outside the area that `onPress` makes a button. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Marks the card whose detail is open beside the list. */
  selected?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function CardTitle({
  title,
  titleNote,
}: Pick<CardProps, 'title' | 'titleNote'>): ReactNode {
  return (
    <Text variant="title">
      {titleNote ? `${title} ` : title}
      {titleNote ? (
        <Text variant="caption" color="muted">
          {titleNote}
        </Text>
      ) : null}
    </Text>
  );
}

export function Card({
  tone,
  title,
  titleNote,
  badge,
  leading,
  trailing,
  actions,
  onPress,
  selected,
  accessibilityLabel,
  className,
  testID,
  children,
}: CardProps): ReactNode {
  const bodyClassName = joinClasses(
    'grow flex-row items-center gap-3 px-4 pt-4',
    actions ? 'pb-3' : 'pb-4',
  );
  const body = (
    <>
      {leading}
      <View className={joinClasses('flex-1 gap-1.5', !leading && 'self-start')}>
        {title !== undefined && (
          <TrailingRow
            alignTop
            trailing={badge ? <Badge {...badge} /> : trailing}
          >
            <CardTitle title={title} titleNote={titleNote} />
          </TrailingRow>
        )}
        {children}
      </View>
    </>
  );

  return (
    <View
      testID={testID}
      className={joinClasses(
        'rounded-xl border bg-card',
        selected ? 'border-info' : 'border-border',
        tone && `border-l-4 ${TONE_CLASSES[tone].edge}`,
        className,
      )}
    >
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          aria-label={accessibilityLabel}
          className={joinClasses('rounded-xl', bodyClassName)}
        >
          {body}
        </Touchable>
      ) : (
        <View className={bodyClassName}>{body}</View>
      )}
      {actions ? <View className="gap-2 px-4 pb-4">{actions}</View> : null}
    </View>
  );
}

/** A plain card that spaces form fields. */
export function FormCard({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View className="gap-4 rounded-xl border border-border bg-card p-4">
      {title ? (
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
