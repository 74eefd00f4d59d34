import { useWindowDimensions } from 'react-native';

// The width excludes an upright phone's browser, whose window shrinks above the keyboard.
const MIN_WIDTH = 560;
const MAX_HEIGHT = 480;

/** Whether the window is so short that fixed bars must make room for content. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDTH && height <= MAX_HEIGHT;
}
