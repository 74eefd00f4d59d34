import { Dimensions } from 'react-native';

export function setWindow(width: number, fontScale = 1): void {
  Dimensions.set({ window: { width, height: 800, scale: 1, fontScale } });
}
