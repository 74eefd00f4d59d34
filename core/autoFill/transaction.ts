import {
  linkNodes,
  type ShiftNode,
  unlinkNodes,
  type WorkerNode,
} from './graph';

/** What the search minimises, in priority order. */
export interface Cost {
  uncoveredMinutes: number;
  overtimeMinutes: number;
  /** The sum of each worker's minutes squared, which is least when hours are even. */
  squaredMinutes: number;
  /** Pairs of a worker and a location that is not among their recent ones. */
  newLocationCount: number;
}

interface Change {
  worker: WorkerNode;
  shift: ShiftNode;
  isAssignment: boolean;
}

function createZeroCost(): Cost {
  return {
    uncoveredMinutes: 0,
    overtimeMinutes: 0,
    squaredMinutes: 0,
    newLocationCount: 0,
  };
}

function isNewLocation(worker: WorkerNode, locationIndex: number): boolean {
  return (
    !worker.assignedShifts.some(
      (shift) => shift.locationIndex === locationIndex,
    ) && !worker.recentLocationIndexes.includes(locationIndex)
  );
}

/** The changes that one move makes to the graph, with their cost and a way to undo them. */
export class Transaction {
  readonly costDelta = createZeroCost();
  private readonly changes: Change[] = [];

  constructor(private readonly overtimeThresholdMinutes: number) {}

  assignShift(worker: WorkerNode, shift: ShiftNode): void {
    this.addAssignmentCost(worker, shift, 1);
    linkNodes(worker, shift);
    this.changes.push({ worker, shift, isAssignment: true });
  }

  unassignShift(worker: WorkerNode, shift: ShiftNode): void {
    unlinkNodes(worker, shift);
    this.addAssignmentCost(worker, shift, -1);
    this.changes.push({ worker, shift, isAssignment: false });
  }

  revertChanges(): void {
    for (let change = this.changes.pop(); change; change = this.changes.pop()) {
      if (change.isAssignment) unlinkNodes(change.worker, change.shift);
      else linkNodes(change.worker, change.shift);
    }
  }

  /** `worker` must not be linked to `shift`. */
  private addAssignmentCost(
    worker: WorkerNode,
    shift: ShiftNode,
    sign: 1 | -1,
  ): void {
    const minutesWithout = worker.totalMinutes;
    const minutesWith = minutesWithout + shift.countedMinutes;
    const overtimeMinutes =
      Math.max(minutesWith, this.overtimeThresholdMinutes) -
      Math.max(minutesWithout, this.overtimeThresholdMinutes);

    this.costDelta.uncoveredMinutes -= sign * shift.countedMinutes;
    if (overtimeMinutes > 0)
      this.costDelta.overtimeMinutes += sign * overtimeMinutes;
    this.costDelta.squaredMinutes +=
      sign * (minutesWith * minutesWith - minutesWithout * minutesWithout);
    if (isNewLocation(worker, shift.locationIndex))
      this.costDelta.newLocationCount += sign;
  }
}
