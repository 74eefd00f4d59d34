import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TrailingRow } from './TrailingRow';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="mt-3 gap-3">
      <TrailingRow
        trailing={
          action && (
            <Touchable
              onPress={() => action.onPress()}
              className="-my-2 min-h-11 flex-row items-center gap-1"
            >
              <Text color="muted">{action.label}</Text>
              <Icon name="chevron-right" size={16} color="muted" />
            </Touchable>
          )
        }
      >
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
      </TrailingRow>
      {children}
    </View>
  );
}
