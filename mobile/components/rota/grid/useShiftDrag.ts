import type { ManagedShift } from '@rotaloom/core/contract/shiftRecords';
import { useRef, useState } from 'react';
import { Animated, type PointerEvent } from 'react-native';
import type { GridCell } from './gridRows';

/** A shorter movement is a click. */
const MIN_DRAG_DISTANCE = 8;

export interface ShiftDrop {
  shift: ManagedShift;
  cell: GridCell;
  isCopy: boolean;
}

export interface ShiftDrag {
  draggedShift: ManagedShift | null;
  isCopy: boolean;
  /** In window coordinates. */
  pointerPosition: Animated.ValueXY;
  beginDrag: (shift: ManagedShift, event: PointerEvent) => void;
  trackPointer: (event: PointerEvent) => void;
  dropOnCell: (cell: GridCell, event: PointerEvent) => void;
  endDrag: () => void;
}

function hasCopyModifier({ nativeEvent }: PointerEvent): boolean {
  return nativeEvent.altKey || nativeEvent.ctrlKey || nativeEvent.metaKey;
}

/** Dragging is for a mouse only, because a finger scrolls the grid. */
export function useShiftDrag(onDrop: (drop: ShiftDrop) => void): ShiftDrag {
  const pressed = useRef<{ shift: ManagedShift; x: number; y: number }>(null);
  const [draggedShift, setDraggedShift] = useState<ManagedShift | null>(null);
  const [isCopy, setIsCopy] = useState(false);
  const [pointerPosition] = useState(() => new Animated.ValueXY());

  return {
    draggedShift,
    isCopy,
    pointerPosition,

    beginDrag(
      shift,
      { nativeEvent: { pointerType, button, clientX, clientY } },
    ) {
      if (pointerType === 'mouse' && button === 0 && !shift.cancelled)
        pressed.current = { shift, x: clientX, y: clientY };
    },

    trackPointer(event) {
      if (!pressed.current) return;
      const { shift, x, y } = pressed.current;
      const { clientX, clientY } = event.nativeEvent;
      pointerPosition.setValue({ x: clientX, y: clientY });
      setIsCopy(hasCopyModifier(event));
      if (Math.hypot(clientX - x, clientY - y) >= MIN_DRAG_DISTANCE)
        setDraggedShift(shift);
    },

    dropOnCell(cell, event) {
      if (!draggedShift || !cell.group.jobId) return;
      const isOwnCell =
        cell.date === draggedShift.date &&
        cell.group.jobId === draggedShift.jobId;
      if (!isOwnCell)
        onDrop({ shift: draggedShift, cell, isCopy: hasCopyModifier(event) });
    },

    endDrag() {
      pressed.current = null;
      setDraggedShift(null);
    },
  };
}
