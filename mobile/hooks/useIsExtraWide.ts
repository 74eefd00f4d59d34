import { useLayoutSize } from '@/contexts/LayoutSizeContext';
import { useFontScale } from './useFontScale';

const EXTRA_WIDE_BREAKPOINT = 1200;

/** Whether the window has room beside the rail for a table row, or for the rota and a panel, at the current text size. */
export function useIsExtraWide(): boolean {
  return useLayoutSize().width >= EXTRA_WIDE_BREAKPOINT * useFontScale();
}
