import { useState, type ReactNode } from 'react';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { Button } from './Button';
import { RetryNotice } from './RetryNotice';
import { LoadingState } from './States';
import { Text } from './Text';

const INITIAL_ITEM_COUNT = 5;
const ITEM_COUNT_STEP = 20;

interface ExpandableListProps<Item> {
  query: PagedQuery<Item>;
  emptyMessage: string;
  expandLabel: string;
  children: (visibleItems: Item[]) => ReactNode;
}

/** The first items of a paged query and a button for more, for one section of a screen that scrolls. */
export function ExpandableList<Item>({
  query,
  emptyMessage,
  expandLabel,
  children,
}: ExpandableListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const { items } = query;

  function showMoreItems(): void {
    const nextCount = visibleCount + ITEM_COUNT_STEP;
    setVisibleCount(nextCount);
    if (nextCount > items.length) query.loadMore();
  }

  if (query.isPending) return <LoadingState />;
  if (!query.hasData) return <RetryNotice message="Couldn’t load this" />;
  if (items.length === 0) return <Text color="muted">{emptyMessage}</Text>;
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {(query.hasMore || items.length > visibleCount) && (
        <Button
          label={expandLabel}
          variant="plain"
          loading={query.isLoadingMore}
          onPress={showMoreItems}
        />
      )}
    </>
  );
}
