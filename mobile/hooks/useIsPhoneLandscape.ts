import { useLayoutSize } from '@/contexts/LayoutSizeContext';

// The width excludes an upright phone's browser, whose window shrinks above the keyboard.
const MIN_WIDTH = 560;
const MAX_HEIGHT = 480;

/** Whether the window is so short that fixed bars must make room for content. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useLayoutSize();
  return width >= MIN_WIDTH && height <= MAX_HEIGHT;
}
