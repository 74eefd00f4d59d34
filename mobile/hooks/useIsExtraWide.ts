import { useLayoutSize } from '@/contexts/LayoutSizeContext';

const EXTRA_WIDE_BREAKPOINT = 1200;

/** Whether the window has room beside the rail for a table row, or for the rota and a panel. */
export function useIsExtraWide(): boolean {
  return useLayoutSize().width >= EXTRA_WIDE_BREAKPOINT;
}
