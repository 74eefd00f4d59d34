import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type {
  AutoFillProblem,
  AutoFillShift,
  AutoFillWorker,
  MinuteInterval,
} from './problem';
import { searchPlan } from './search';
import { listViolations } from './test/checker';

const SEED = 7;
const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const WORKER_INDEXES = [0, 1, 2, 3, 4];

function createIntervalArbitrary(
  minStartMinute: number,
  maxStartMinute: number,
): fc.Arbitrary<MinuteInterval> {
  return fc
    .tuple(
      fc.integer({ min: minStartMinute, max: maxStartMinute }),
      fc.integer({ min: 61, max: DAY_MINUTES }),
    )
    .map(([startMinute, lengthMinutes]) => ({
      startMinute,
      endMinute: startMinute + lengthMinutes,
    }));
}

function createLimitArbitrary(maxMinutes: number): fc.Arbitrary<number> {
  return fc.oneof(
    fc.constant(Infinity),
    fc.integer({ min: -60, max: maxMinutes }),
  );
}

const workerArbitrary = fc.record<AutoFillWorker>({
  existingMinutes: fc.nat(45 * 60),
  remainingMinutes: createLimitArbitrary(48 * 60),
  remainingNextWeekMinutes: createLimitArbitrary(12 * 60),
  busyIntervals: fc.array(
    createIntervalArbitrary(-DAY_MINUTES, WEEK_MINUTES + DAY_MINUTES),
    { maxLength: 3 },
  ),
  recentLocationIndexes: fc.subarray([0, 1, 2]),
});

const shiftArbitrary = fc
  .record({
    interval: createIntervalArbitrary(0, WEEK_MINUTES - 1),
    breakMinutes: fc.nat(60),
    vacancyCount: fc.nat(3),
    locationIndex: fc.nat(2),
    candidateIndexes: fc.shuffledSubarray(WORKER_INDEXES),
  })
  .map(({ interval, breakMinutes, ...shift }): AutoFillShift => ({
    ...shift,
    ...interval,
    countedMinutes: interval.endMinute - interval.startMinute - breakMinutes,
    nextWeekMinutes: Math.max(interval.endMinute - WEEK_MINUTES, 0),
  }));

const problemArbitrary = fc.record<AutoFillProblem>({
  seed: fc.integer(),
  minRestMinutes: fc.constantFrom(0, 8 * 60, 11 * 60),
  overtimeThresholdMinutes: fc.constant(40 * 60),
  workers: fc.tuple(...WORKER_INDEXES.map(() => workerArbitrary)),
  shifts: fc.array(shiftArbitrary, { maxLength: 20, size: 'max' }),
});

describe('searchPlan on arbitrary problems', { timeout: 60_000 }, () => {
  it('violates no constraint', () => {
    fc.assert(
      fc.property(problemArbitrary, (problem) => {
        expect(listViolations(problem, searchPlan(problem))).toEqual([]);
      }),
      { seed: SEED, numRuns: 60 },
    );
  });

  it('leaves no vacancy that a candidate could still fill', () => {
    fc.assert(
      fc.property(problemArbitrary, (problem) => {
        const plan = searchPlan(problem);
        const validAdditions = problem.shifts
          .flatMap((_, shiftIndex) =>
            WORKER_INDEXES.map((workerIndex) => ({ shiftIndex, workerIndex })),
          )
          .filter(
            (addition) =>
              listViolations(problem, [...plan, addition]).length === 0,
          );
        expect(validAdditions).toEqual([]);
      }),
      { seed: SEED, numRuns: 20 },
    );
  });

  it('returns the same plan for the same problem', () => {
    fc.assert(
      fc.property(problemArbitrary, (problem) => {
        expect(searchPlan(problem)).toEqual(
          searchPlan(structuredClone(problem)),
        );
      }),
      { seed: SEED, numRuns: 5 },
    );
  });
});
