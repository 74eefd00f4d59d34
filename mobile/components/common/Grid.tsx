import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { joinClasses } from '@/utils/classNames';

/** Lays its children out in equal columns, 12 points apart. Large text gets fewer columns. */
export function Grid({
  columns,
  children,
}: PropsWithChildren<{ columns: number }>): ReactNode {
  const columnCount = Math.round(columns / useFontScale());
  // Rounded down, because three widths of 33.333…% can exceed the row and wrap.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (child) =>
          child && (
            <View
              className={joinClasses('p-1.5', columnCount < columns && 'grow')}
              style={{ width: `${widthPercent}%` }}
            >
              {child}
            </View>
          ),
      )}
    </View>
  );
}
