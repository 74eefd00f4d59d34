import { removeDuplicates } from '../collections';
import { canAssign } from './constraints';
import { linkNodes, type ShiftNode, type WorkerNode } from './graph';
import type { Random } from './random';
import {
  EMPTY_SCHEDULE,
  extendFrontier,
  type Frontier,
  listScheduleShifts,
  type Schedule,
} from './schedule';
import { interpolateGeometrically, type SearchContext } from './searchContext';

// Prices, penalties and profits are all in minutes of cover.
const PENALTY = { initial: 120, final: 40 };
const PRICE_STEP_PER_PENALTY = 0.5;
/** Breaks ties, so that identical workers do not all select the same shift. */
const NOISE_PER_PENALTY = 0.05;
const OVERTIME_WEIGHT = 0.1;
/** Bounds the cost of a sweep where workers are candidates for hundreds of shifts. */
const MAX_OPTION_COUNT = 48;

const EMPTY_FRONTIER: Frontier = [EMPTY_SCHEDULE];

interface SelectableShift {
  shift: ShiftNode;
  /** How many of the earlier options end at least the minimum rest before this one starts. */
  compatibleCount: number;
}

/** One worker's choice of shifts, which ignores headcount. */
interface Subproblem {
  worker: WorkerNode;
  /** In order of end time. */
  options: SelectableShift[];
  selectedShifts: ShiftNode[];
}

/** A random sample, biased toward shifts with few candidates for each vacancy. */
function sampleScarceShifts(shifts: ShiftNode[], random: Random): ShiftNode[] {
  if (shifts.length <= MAX_OPTION_COUNT) return [...shifts];
  return shifts
    .map((shift) => ({
      shift,
      rank:
        (random.drawFraction() * shift.candidates.length) / shift.vacancyCount,
    }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_OPTION_COUNT)
    .map(({ shift }) => shift);
}

function createSubproblem(
  { random, minRestMinutes }: SearchContext,
  worker: WorkerNode,
): Subproblem {
  const shifts = sampleScarceShifts(worker.candidateShifts, random).sort(
    (first, second) => first.endMinute - second.endMinute,
  );
  const options = shifts.map((shift) => ({
    shift,
    compatibleCount: shifts.findIndex(
      (other) => other.endMinute + minRestMinutes > shift.startMinute,
    ),
  }));
  return { worker, options, selectedShifts: [] };
}

function getShiftProfit(
  shift: ShiftNode,
  penalty: number,
  random: Random,
): number {
  // The marginal cost of one more selection under a quadratic penalty.
  const excess = shift.selectionCount + 0.5 - shift.vacancyCount;
  const cost = Math.max(shift.price + penalty * excess, 0);
  const noise = random.drawFraction() * penalty * NOISE_PER_PENALTY;
  return Math.floor(shift.countedMinutes - cost + noise);
}

function getNetProfit(
  { profit, minutes }: Schedule,
  regularMinutes: number,
): number {
  return profit - OVERTIME_WEIGHT * Math.max(minutes - regularMinutes, 0);
}

/** Weighted interval scheduling under the worker's limit, by dynamic programming. */
function findBestSchedule(
  { random, overtimeThresholdMinutes }: SearchContext,
  { worker, options }: Subproblem,
  penalty: number,
): Schedule {
  // frontiers[count] holds the best schedules among the first `count` options.
  const frontiers = [EMPTY_FRONTIER];
  let frontier = EMPTY_FRONTIER;
  for (const { shift, compatibleCount } of options) {
    const profit = getShiftProfit(shift, penalty, random);
    if (profit > 0)
      frontier = extendFrontier(
        frontier,
        frontiers[compatibleCount] ?? EMPTY_FRONTIER,
        shift,
        profit,
        worker.remainingMinutes,
      );
    frontiers.push(frontier);
  }

  const regularMinutes = overtimeThresholdMinutes - worker.totalMinutes;
  return frontier.reduce((best, schedule) =>
    getNetProfit(schedule, regularMinutes) > getNetProfit(best, regularMinutes)
      ? schedule
      : best,
  );
}

function solveSubproblem(
  context: SearchContext,
  subproblem: Subproblem,
  penalty: number,
): void {
  for (const shift of subproblem.selectedShifts) shift.selectionCount -= 1;
  subproblem.selectedShifts = listScheduleShifts(
    findBestSchedule(context, subproblem, penalty),
  );
  for (const shift of subproblem.selectedShifts) shift.selectionCount += 1;
}

function updatePrice(shift: ShiftNode, penalty: number): void {
  const excess = shift.selectionCount - shift.vacancyCount;
  const step = Math.round(PRICE_STEP_PER_PENALTY * penalty);
  shift.price = Math.max(shift.price + step * excess, 0);
}

/**
 * Builds the initial plan by augmented Lagrangian relaxation of headcount. In each sweep
 * every worker selects their most profitable schedule, then prices rise on oversubscribed
 * shifts and fall on the others.
 */
export function buildInitialPlan(
  context: SearchContext,
  sweepCount: number,
  onProgress: (fraction: number) => void,
): void {
  const { shifts, minRestMinutes } = context;
  const subproblems = removeDuplicates(
    shifts.flatMap((shift) => shift.candidates),
  ).map((worker) => createSubproblem(context, worker));

  for (let sweepIndex = 0; sweepIndex < sweepCount; sweepIndex += 1) {
    const fraction = sweepIndex / sweepCount;
    const penalty = interpolateGeometrically(PENALTY, fraction);
    onProgress(fraction);
    for (const subproblem of subproblems)
      solveSubproblem(context, subproblem, penalty);
    for (const shift of shifts) updatePrice(shift, penalty);
  }

  // Selections can still exceed a headcount or a limit on the next week.
  for (const { worker, selectedShifts } of subproblems) {
    for (const shift of selectedShifts) {
      if (shift.vacancyCount > 0 && canAssign(worker, shift, minRestMinutes))
        linkNodes(worker, shift);
    }
  }
}
