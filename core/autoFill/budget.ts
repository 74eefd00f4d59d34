import type { AnnealingStage } from './annealing';

const BASE_SWEEP_COUNT = 80;

// One shift is a larger share of a smaller week, so a week below this size gets
// proportionally more sweeps and moves.
const BASE_VACANCY_COUNT = 2_500;
const MAX_MULTIPLIER = 10;

// A small week has so little overtime that one shift can be a tenth of it.
const SMALL_WEEK_VACANCY_COUNT = 400;
const SMALL_WEEK_OVERTIME_MULTIPLIER = 4;

function getMultiplier(vacancyCount: number): number {
  return Math.min(
    Math.max(BASE_VACANCY_COUNT / vacancyCount, 1),
    MAX_MULTIPLIER,
  );
}

export function getSweepCount(vacancyCount: number): number {
  return Math.round(BASE_SWEEP_COUNT * getMultiplier(vacancyCount));
}

export function getMoveLimit(
  stage: AnnealingStage,
  vacancyCount: number,
): number {
  const moveLimit =
    stage.movesPerVacancy * vacancyCount * getMultiplier(vacancyCount);
  const isSmallWeek = vacancyCount <= SMALL_WEEK_VACANCY_COUNT;
  return isSmallWeek && stage.objective === 'overtimeMinutes'
    ? moveLimit * SMALL_WEEK_OVERTIME_MULTIPLIER
    : moveLimit;
}
