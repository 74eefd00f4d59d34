import type { ShiftNode } from './graph';
import { applyMove } from './move';
import type { Random } from './random';
import {
  type DecayRange,
  interpolateGeometrically,
  type SearchContext,
} from './searchContext';
import { type Cost, Transaction } from './transaction';

export interface AnnealingStage {
  objective: keyof Cost;
  movesPerVacancy: number;
  /** In the unit of `objective`. */
  temperature: DecayRange;
  /** The probability that a sweep starts a move from `shift`. */
  getMoveProbability: (shift: ShiftNode, context: SearchContext) => number;
}

function hasOvertimeAssignee(
  shift: ShiftNode,
  context: SearchContext,
): boolean {
  return shift.assignees.some(
    (worker) => worker.totalMinutes > context.overtimeThresholdMinutes,
  );
}

/** In priority order: no stage may worsen the objective of an earlier one. */
export const ANNEALING_STAGES: readonly AnnealingStage[] = [
  {
    objective: 'uncoveredMinutes',
    movesPerVacancy: 25,
    temperature: { initial: 30, final: 15 },
    getMoveProbability: (shift) => (shift.vacancyCount > 0 ? 1 : 0.02),
  },
  {
    objective: 'overtimeMinutes',
    movesPerVacancy: 30,
    temperature: { initial: 50, final: 20 },
    getMoveProbability: (shift, context) =>
      hasOvertimeAssignee(shift, context) ? 1 : 0.25,
  },
  {
    objective: 'squaredMinutes',
    movesPerVacancy: 12,
    temperature: { initial: 30_000, final: 1_000 },
    getMoveProbability: () => 1,
  },
  {
    objective: 'newLocationCount',
    movesPerVacancy: 12,
    temperature: { initial: 0.2, final: 0.02 },
    getMoveProbability: () => 1,
  },
];

function shouldAcceptMove(
  costDelta: Cost,
  stage: AnnealingStage,
  temperature: number,
  random: Random,
): boolean {
  for (const { objective } of ANNEALING_STAGES) {
    if (objective === stage.objective) break;
    if (costDelta[objective] !== 0) return costDelta[objective] < 0;
  }
  const delta = costDelta[stage.objective];
  return delta <= 0 || random.drawFraction() < Math.exp(-delta / temperature);
}

/** Sweeps the shifts until `moveLimit` moves have been tried, and finishes the last sweep. */
export function runAnnealingStage(
  context: SearchContext,
  stage: AnnealingStage,
  moveLimit: number,
  onProgress: (fraction: number) => void,
): void {
  const { shifts, random, minRestMinutes, overtimeThresholdMinutes } = context;
  let moveCount = 0;
  while (moveCount < moveLimit) {
    const fraction = moveCount / moveLimit;
    const temperature = interpolateGeometrically(stage.temperature, fraction);
    onProgress(fraction);

    for (const shift of shifts) {
      if (random.drawFraction() >= stage.getMoveProbability(shift, context))
        continue;

      const transaction = new Transaction(overtimeThresholdMinutes);
      applyMove({ transaction, random, minRestMinutes }, shift);
      if (!shouldAcceptMove(transaction.costDelta, stage, temperature, random))
        transaction.revertChanges();
      moveCount += 1;
    }
  }
}
