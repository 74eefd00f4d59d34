import { useWindowDimensions } from 'react-native';

const EXTRA_WIDE_BREAKPOINT = 1200;

/** Whether the window has room beside the rail for a table row, or for the rota and a panel. */
export function useIsExtraWide(): boolean {
  return useWindowDimensions().width >= EXTRA_WIDE_BREAKPOINT;
}
