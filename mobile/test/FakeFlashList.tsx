import type { ReactNode } from 'react';
import { View } from 'react-native';

interface FakeFlashListProps<Item> {
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactNode;
  ListHeaderComponent?: ReactNode;
  ListFooterComponent?: ReactNode;
}

/** Renders every row. FlashList renders none until native code has measured it. */
export function FakeFlashList<Item>({
  data,
  renderItem,
  ListHeaderComponent,
  ListFooterComponent,
}: FakeFlashListProps<Item>) {
  return (
    <View>
      {ListHeaderComponent}
      {data.map((item, index) => (
        <View key={index}>{renderItem({ item, index })}</View>
      ))}
      {ListFooterComponent}
    </View>
  );
}
