import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsExtraWide } from '@/hooks/useIsExtraWide';
import { Badge } from './Badge';
import { Card, CardTitle, type CardProps } from './Card';
import { Icon } from './Icon';

type RowCardProps = Omit<CardProps, 'leading' | 'trailing'> & { title: string };

/**
 * A `Card` that becomes a table row in an extra-wide window. Each child is one column, and an empty
 * child keeps its column, so the rows of a list line up. Pass `actions` or `onPress`, not both.
 */
export function RowCard(props: RowCardProps): ReactNode {
  if (!useIsExtraWide()) return <Card {...props} />;

  const { title, titleNote, badge, actions, children, ...cardProps } = props;
  return (
    <Card {...cardProps}>
      <View className="flex-row items-center gap-4">
        <View className="w-1/5">
          <CardTitle title={title} titleNote={titleNote} />
        </View>
        {Children.map(children, (child) => (
          <View className="flex-1 gap-1.5">{child}</View>
        ))}
        {badge && (
          <View className="min-w-20 items-end">
            <Badge {...badge} />
          </View>
        )}
        {actions ? <View className="-my-1.5">{actions}</View> : null}
        {cardProps.onPress && <Icon name="chevron-right" color="muted" />}
      </View>
    </Card>
  );
}
