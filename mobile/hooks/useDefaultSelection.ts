import { useEffect } from 'react';
import { useIsWide } from './useIsWide';

/**
 * Selects `firstId` in a wide window while `selectedId` is undefined, so that a `SplitView` opens
 * with a detail. The selection is stored, so it stays when the list is filtered or reordered.
 */
export function useDefaultSelection(
  selectedId: string | undefined,
  firstId: string | undefined,
  onSelect: (id: string) => void,
): void {
  const isWide = useIsWide();
  useEffect(() => {
    if (isWide && !selectedId && firstId) onSelect(firstId);
  }, [isWide, selectedId, firstId, onSelect]);
}
