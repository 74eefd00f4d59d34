import type { ShiftNode, WorkerNode } from './graph';
import type { MinuteInterval } from './problem';

/** Overlapping intervals conflict too, so every shift conflicts with itself. */
export function hasRestConflict(
  first: MinuteInterval,
  second: MinuteInterval,
  minRestMinutes: number,
): boolean {
  return (
    first.startMinute < second.endMinute + minRestMinutes &&
    second.startMinute < first.endMinute + minRestMinutes
  );
}

export function isWithinLimits(worker: WorkerNode, shift: ShiftNode): boolean {
  return (
    shift.countedMinutes <= worker.remainingMinutes &&
    shift.nextWeekMinutes <= worker.remainingNextWeekMinutes
  );
}

export function findConflictingShift(
  worker: WorkerNode,
  shift: ShiftNode,
  minRestMinutes: number,
): ShiftNode | undefined {
  return worker.assignedShifts.find((assignedShift) =>
    hasRestConflict(assignedShift, shift, minRestMinutes),
  );
}

export function canAssign(
  worker: WorkerNode,
  shift: ShiftNode,
  minRestMinutes: number,
): boolean {
  return (
    isWithinLimits(worker, shift) &&
    findConflictingShift(worker, shift, minRestMinutes) === undefined
  );
}
