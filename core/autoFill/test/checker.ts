import type {
  AutoFillProblem,
  AutoFillShift,
  AutoFillWorker,
  MinuteInterval,
  ProposedAssignment,
} from '../problem';

// An independent statement of the constraints: it imports only types from the search.

/** Negative if the intervals overlap. */
function getGapMinutes(first: MinuteInterval, second: MinuteInterval): number {
  return (
    Math.max(first.startMinute, second.startMinute) -
    Math.min(first.endMinute, second.endMinute)
  );
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function listShiftViolations(
  shift: AutoFillShift,
  workerIndexes: number[],
): string[] {
  const violations: string[] = [];
  if (workerIndexes.length > shift.vacancyCount)
    violations.push('vacancyCount exceeded');
  if (!workerIndexes.every((index) => shift.candidateIndexes.includes(index)))
    violations.push('assignee is not in candidateIndexes');
  return violations;
}

function listWorkerViolations(
  worker: AutoFillWorker,
  shifts: AutoFillShift[],
  minRestMinutes: number,
): string[] {
  const violations: string[] = [];
  const minutes = sumValues(shifts.map((shift) => shift.countedMinutes));
  if (minutes > Math.max(worker.remainingMinutes, 0))
    violations.push('remainingMinutes exceeded');

  const nextWeekMinutes = sumValues(
    shifts.map((shift) => shift.nextWeekMinutes),
  );
  if (nextWeekMinutes > Math.max(worker.remainingNextWeekMinutes, 0))
    violations.push('remainingNextWeekMinutes exceeded');

  for (const [index, shift] of shifts.entries()) {
    const others = [...shifts.slice(index + 1), ...worker.busyIntervals];
    if (others.some((other) => getGapMinutes(shift, other) < minRestMinutes))
      violations.push('gap is below minRestMinutes');
  }
  return violations;
}

export function listViolations(
  problem: AutoFillProblem,
  plan: ProposedAssignment[],
): string[] {
  const indexViolations = plan
    .filter(({ shiftIndex }) => !problem.shifts[shiftIndex])
    .map(({ shiftIndex }) => `shift ${shiftIndex}: out of range`);

  const shiftViolations = problem.shifts.flatMap((shift, shiftIndex) => {
    const workerIndexes = plan
      .filter((proposal) => proposal.shiftIndex === shiftIndex)
      .map((proposal) => proposal.workerIndex);
    return listShiftViolations(shift, workerIndexes).map(
      (violation) => `shift ${shiftIndex}: ${violation}`,
    );
  });

  const workerViolations = problem.workers.flatMap((worker, workerIndex) => {
    const shifts = plan
      .filter((proposal) => proposal.workerIndex === workerIndex)
      .flatMap((proposal) => problem.shifts[proposal.shiftIndex] ?? []);
    return listWorkerViolations(worker, shifts, problem.minRestMinutes).map(
      (violation) => `worker ${workerIndex}: ${violation}`,
    );
  });

  return [...indexViolations, ...shiftViolations, ...workerViolations];
}
