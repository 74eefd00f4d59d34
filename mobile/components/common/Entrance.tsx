import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeInRight,
  FadeInUp,
} from 'react-native-reanimated';

const DURATION_MS = 200;
const ANIMATIONS = {
  bottom: FadeInDown.duration(DURATION_MS),
  top: FadeInUp.duration(DURATION_MS),
  right: FadeInRight.duration(DURATION_MS),
  center: FadeIn.duration(DURATION_MS),
};

export interface EntranceProps extends PropsWithChildren {
  from: keyof typeof ANIMATIONS;
  style?: ViewStyle;
}

/** Animates its children in when it mounts. */
export function Entrance({ from, style, children }: EntranceProps): ReactNode {
  return (
    <Animated.View entering={ANIMATIONS[from]} style={style}>
      {children}
    </Animated.View>
  );
}
