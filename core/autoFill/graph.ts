import { hasRestConflict, isWithinLimits } from './constraints';
import type {
  AutoFillProblem,
  AutoFillShift,
  AutoFillWorker,
  MinuteInterval,
} from './problem';

/** Replaces `Infinity`, so that the engine keeps the field a small integer. */
const UNLIMITED_MINUTES = 1_000_000;

export interface WorkerNode {
  readonly index: number;
  readonly busyIntervals: readonly MinuteInterval[];
  readonly recentLocationIndexes: readonly number[];
  readonly candidateShifts: ShiftNode[];
  readonly assignedShifts: ShiftNode[];
  /** The least `countedMinutes` among `candidateShifts`. */
  shortestShiftMinutes: number;
  /** Existing and proposed minutes this week. */
  totalMinutes: number;
  remainingMinutes: number;
  remainingNextWeekMinutes: number;
}

export interface ShiftNode extends Readonly<MinuteInterval> {
  readonly index: number;
  readonly countedMinutes: number;
  readonly nextWeekMinutes: number;
  readonly locationIndex: number;
  readonly candidates: WorkerNode[];
  readonly assignees: WorkerNode[];
  vacancyCount: number;
  /** The relaxation's Lagrange multiplier for the headcount. */
  price: number;
  /** How many workers select the shift in the relaxation. */
  selectionCount: number;
}

function clampLimit(minutes: number): number {
  return Math.floor(Math.min(Math.max(minutes, 0), UNLIMITED_MINUTES));
}

function toWorkerNode(worker: AutoFillWorker, index: number): WorkerNode {
  return {
    index,
    busyIntervals: worker.busyIntervals,
    recentLocationIndexes: worker.recentLocationIndexes,
    candidateShifts: [],
    assignedShifts: [],
    shortestShiftMinutes: UNLIMITED_MINUTES,
    totalMinutes: Math.ceil(worker.existingMinutes),
    remainingMinutes: clampLimit(worker.remainingMinutes),
    remainingNextWeekMinutes: clampLimit(worker.remainingNextWeekMinutes),
  };
}

// Integers keep rollbacks exact. Fractions round in the direction that cannot break a constraint.
function toShiftNode(shift: AutoFillShift, index: number): ShiftNode {
  return {
    index,
    startMinute: Math.floor(shift.startMinute),
    endMinute: Math.ceil(shift.endMinute),
    countedMinutes: Math.ceil(shift.countedMinutes),
    nextWeekMinutes: Math.ceil(shift.nextWeekMinutes),
    locationIndex: shift.locationIndex,
    candidates: [],
    assignees: [],
    vacancyCount: shift.vacancyCount,
    price: 0,
    selectionCount: 0,
  };
}

/**
 * Gives each shift the candidates who could work it if they had no other proposal,
 * so the search never reads existing assignments again. Returns the fillable shifts.
 */
export function buildGraph(problem: AutoFillProblem): ShiftNode[] {
  const workers = problem.workers.map(toWorkerNode);
  const shifts: ShiftNode[] = [];

  for (const [shiftIndex, input] of problem.shifts.entries()) {
    if (input.vacancyCount <= 0) continue;
    const shift = toShiftNode(input, shiftIndex);
    for (const workerIndex of input.candidateIndexes) {
      const worker = workers[workerIndex];
      if (!worker)
        throw new RangeError(
          `shifts[${shiftIndex}].candidateIndexes contains ${workerIndex}, but workers.length is ${workers.length}`,
        );
      const isBusy = worker.busyIntervals.some((interval) =>
        hasRestConflict(interval, shift, problem.minRestMinutes),
      );
      if (isBusy || !isWithinLimits(worker, shift)) continue;
      shift.candidates.push(worker);
      worker.candidateShifts.push(shift);
      worker.shortestShiftMinutes = Math.min(
        worker.shortestShiftMinutes,
        shift.countedMinutes,
      );
    }
    shift.vacancyCount = Math.min(shift.vacancyCount, shift.candidates.length);
    if (shift.vacancyCount > 0) shifts.push(shift);
  }

  // Shifts of one location share candidates, so a sweep in this order stays in the CPU cache.
  return shifts.sort(
    (first, second) => first.locationIndex - second.locationIndex,
  );
}

/** Does not preserve order. */
function removeItem<Item>(items: Item[], item: Item): void {
  const lastItem = items.pop();
  if (lastItem !== undefined && lastItem !== item)
    items[items.findIndex((other) => other === item)] = lastItem;
}

export function linkNodes(worker: WorkerNode, shift: ShiftNode): void {
  worker.assignedShifts.push(shift);
  worker.totalMinutes += shift.countedMinutes;
  worker.remainingMinutes -= shift.countedMinutes;
  worker.remainingNextWeekMinutes -= shift.nextWeekMinutes;
  shift.assignees.push(worker);
  shift.vacancyCount -= 1;
}

export function unlinkNodes(worker: WorkerNode, shift: ShiftNode): void {
  removeItem(worker.assignedShifts, shift);
  worker.totalMinutes -= shift.countedMinutes;
  worker.remainingMinutes += shift.countedMinutes;
  worker.remainingNextWeekMinutes += shift.nextWeekMinutes;
  removeItem(shift.assignees, worker);
  shift.vacancyCount += 1;
}
