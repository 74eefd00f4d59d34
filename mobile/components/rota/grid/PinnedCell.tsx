import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useGridSettings } from './GridContext';

/** Limits the label column's growth under large text, so that a whole day fits beside it. */
export const MAX_LABEL_SCALE = 1.5;

/** A row's first cell, which stays in view while the days scroll beneath it. */
export function PinnedCell({ children }: PropsWithChildren): ReactNode {
  const { labelWidth, scrollX } = useGridSettings();
  return (
    <Animated.View
      style={{
        width: labelWidth,
        zIndex: 1,
        transform: [{ translateX: scrollX }],
      }}
    >
      <View className="grow border-r border-border bg-card py-2 pl-2.5 pr-1">
        {children}
      </View>
    </Animated.View>
  );
}
