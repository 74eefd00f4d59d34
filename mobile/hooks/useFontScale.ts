import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.25;

/** The factor by which the system's text size setting enlarges body text, from 1 to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}

/** Whether text is too large for a label and its value to share a line on a phone. */
export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}
