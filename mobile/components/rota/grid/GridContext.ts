import { createContext } from 'react';
import type { Animated } from 'react-native';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { GridCell } from './gridRows';
import type { ShiftDrag } from './useShiftDrag';

export interface GridSettings {
  timeZone: string;
  labelWidth: number;
  /** The horizontal scroll offset, by which the label column is moved to stay in view. */
  scrollX: Animated.Value;
  showsNames: boolean;
  selectedShiftId: string | undefined;
  drag: ShiftDrag;
  onOpenShift: (shiftId: string) => void;
  onAddShift: (cell: GridCell) => void;
}

export const GridContext = createContext<GridSettings | null>(null);

export function useGridSettings(): GridSettings {
  return useRequiredContext(GridContext, 'RotaGrid');
}
