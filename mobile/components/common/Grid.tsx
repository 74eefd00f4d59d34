import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays its children out in equal columns, 12 points apart. */
export function Grid({
  columns,
  children,
}: PropsWithChildren<{ columns: number }>): ReactNode {
  // Rounded down, because three widths of 33.333…% can exceed the row and wrap.
  const widthPercent = Math.floor(10_000 / columns) / 100;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="p-1.5" style={{ width: `${widthPercent}%` }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
