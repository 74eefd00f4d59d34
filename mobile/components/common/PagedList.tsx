import { FlashList } from '@shopify/flash-list';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { joinClasses } from '@/utils/classNames';
import { Button } from './Button';
import { ContentLayoutContext, WIDTH_CLASSES } from './contentLayout';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  type EmptyStateProps,
} from './States';
import { Text } from './Text';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Item> {
  renderItem: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  /** A heading appears wherever this differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** No gap between rows and small headings, for rows that are not cards. */
  dense?: boolean;
  /** Makes the list a tab stop, so that a keyboard can scroll rows that hold no control. */
  focusable?: boolean;
}

interface VirtualListProps<Item> extends ListProps<Item> {
  items: readonly Item[];
  footer?: ReactNode;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
}

/** Renders only the visible rows. Its `<Screen>` or `<Sheet>` needs `scroll={false}`. */
export function VirtualList<Item>({
  items,
  renderItem,
  getKey,
  getSectionTitle,
  header,
  footer,
  dense,
  focusable,
  onEndReached,
  onRefresh,
}: VirtualListProps<Item>): ReactNode {
  const { width, topPadding, bottomPadding } = use(ContentLayoutContext);
  const refreshControl = useRefreshControl(onRefresh);
  const columnClassName = WIDTH_CLASSES[width];

  function renderHeading(item: Item, index: number): ReactNode {
    if (!getSectionTitle) return null;
    const title = getSectionTitle(item);
    const previousItem = items[index - 1];
    if (previousItem !== undefined && getSectionTitle(previousItem) === title)
      return null;
    return (
      <Text
        variant={dense ? 'overline' : 'section'}
        color={dense ? 'muted' : 'foreground'}
        role="heading"
        aria-level={2}
        className={joinClasses(dense ? 'pb-1' : 'pb-3', index > 0 && 'pt-3')}
      >
        {title}
      </Text>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      tabIndex={focusable ? 0 : undefined}
      renderItem={({ item, index }) => (
        // The key stops a recycled cell from carrying one item's state to another.
        <View
          key={getKey(item)}
          className={joinClasses(columnClassName, !dense && 'pb-3')}
        >
          {renderHeading(item, index)}
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        <View
          className={joinClasses('gap-3', columnClassName, !!header && 'pb-3')}
          style={{ paddingTop: topPadding }}
        >
          {header}
        </View>
      }
      ListFooterComponent={
        <View
          className={columnClassName}
          style={{ paddingBottom: bottomPadding }}
        >
          {footer}
        </View>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    />
  );
}

interface PagedListProps<Item> extends ListProps<Item> {
  query: PagedQuery<Item>;
  empty: EmptyStateProps;
}

/** A `VirtualList` over `usePagedQuery`, with its loading, error and empty states. */
export function PagedList<Item>({
  query,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  function renderFooter(): ReactNode {
    if (query.isPending) return <LoadingState />;
    if (!query.hasData)
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.hasMore)
      return (
        <Button
          label="Show more"
          variant="plain"
          loading={query.isLoadingMore}
          onPress={query.loadMore}
        />
      );
    return query.items.length === 0 && <EmptyState {...empty} />;
  }

  return (
    <VirtualList
      {...listProps}
      items={query.items}
      footer={renderFooter()}
      onEndReached={query.loadMore}
      onRefresh={query.refetch}
    />
  );
}
