import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EntranceProps } from './Entrance';

/** Uses the CSS animations of theme/browser.css, which keeps Reanimated out of the web bundle. */
export function Entrance({ from, style, children }: EntranceProps): ReactNode {
  return (
    <View className={`entrance entrance-${from}`} style={style}>
      {children}
    </View>
  );
}
