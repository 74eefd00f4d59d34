import { useLayoutSize } from '@/contexts/LayoutSizeContext';
import { WIDE_BREAKPOINT } from '@/theme/tokens';

export function useIsWide(): boolean {
  return useLayoutSize().width >= WIDE_BREAKPOINT;
}
