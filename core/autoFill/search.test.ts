import { describe, expect, it } from 'vitest';
import type {
  AutoFillProblem,
  AutoFillShift,
  AutoFillWorker,
  MinuteInterval,
} from './problem';
import { searchPlan } from './search';
import { listViolations } from './test/checker';

const HOUR_MINUTES = 60;

/** Hours count from Monday 00:00. */
function createInterval(startHour: number, endHour: number): MinuteInterval {
  return {
    startMinute: startHour * HOUR_MINUTES,
    endMinute: endHour * HOUR_MINUTES,
  };
}

function createShift(
  startHour: number,
  endHour: number,
  overrides: Partial<AutoFillShift> = {},
): AutoFillShift {
  return {
    ...createInterval(startHour, endHour),
    countedMinutes: (endHour - startHour) * HOUR_MINUTES,
    nextWeekMinutes: 0,
    vacancyCount: 1,
    locationIndex: 0,
    candidateIndexes: [0],
    ...overrides,
  };
}

function createWorker(overrides: Partial<AutoFillWorker> = {}): AutoFillWorker {
  return {
    existingMinutes: 0,
    remainingMinutes: Infinity,
    remainingNextWeekMinutes: Infinity,
    busyIntervals: [],
    recentLocationIndexes: [],
    ...overrides,
  };
}

function createProblem(overrides: Partial<AutoFillProblem>): AutoFillProblem {
  return {
    seed: 1,
    minRestMinutes: 11 * HOUR_MINUTES,
    overtimeThresholdMinutes: 40 * HOUR_MINUTES,
    workers: [createWorker()],
    shifts: [],
    ...overrides,
  };
}

/** The proposed worker indexes of each shift. */
function searchAssignees(overrides: Partial<AutoFillProblem>): number[][] {
  const problem = createProblem(overrides);
  const plan = searchPlan(problem);
  return problem.shifts.map((_, shiftIndex) =>
    plan
      .filter((proposal) => proposal.shiftIndex === shiftIndex)
      .map((proposal) => proposal.workerIndex),
  );
}

describe('constraints', () => {
  it('proposes only candidates', () => {
    const workers = [createWorker(), createWorker()];
    const shifts = [
      createShift(8, 16, { vacancyCount: 2, candidateIndexes: [1] }),
    ];
    expect(searchAssignees({ workers, shifts })).toEqual([[1]]);
  });

  it('proposes no more workers than the shift has vacancies', () => {
    const workers = [createWorker(), createWorker(), createWorker()];
    const shifts = [
      createShift(8, 16, { vacancyCount: 2, candidateIndexes: [0, 1, 2] }),
    ];
    expect(searchAssignees({ workers, shifts })[0]).toHaveLength(2);
  });

  it('rejects overlapping shifts when the minimum rest is zero', () => {
    const shifts = [createShift(8, 17), createShift(16, 20)];
    expect(searchAssignees({ shifts, minRestMinutes: 0 })).toEqual([[0], []]);
  });

  it('rejects a gap below the minimum rest', () => {
    const shifts = [createShift(8, 20), createShift(30.75, 38)];
    expect(searchAssignees({ shifts })).toEqual([[0], []]);
  });

  it('allows a gap of exactly the minimum rest', () => {
    const shifts = [createShift(8, 20), createShift(31, 38)];
    expect(searchAssignees({ shifts })).toEqual([[0], [0]]);
  });

  it('keeps the minimum rest after an assignment in the previous week', () => {
    const workers = [
      createWorker({ busyIntervals: [createInterval(-10, -2)] }),
    ];
    expect(searchAssignees({ workers, shifts: [createShift(8, 16)] })).toEqual([
      [],
    ]);
  });

  it('keeps the minimum rest before an assignment in the next week', () => {
    const workers = [
      createWorker({ busyIntervals: [createInterval(174, 182)] }),
    ];
    expect(
      searchAssignees({ workers, shifts: [createShift(158, 166)] }),
    ).toEqual([[]]);
  });

  it('stays within the remaining minutes of the week', () => {
    const workers = [createWorker({ remainingMinutes: 19 * HOUR_MINUTES })];
    const shifts = [createShift(8, 16), createShift(32, 44)];
    expect(searchAssignees({ workers, shifts })).toEqual([[], [0]]);
  });

  it('does not count unpaid breaks toward the remaining minutes', () => {
    const workers = [createWorker({ remainingMinutes: 900 })];
    const shifts = [
      createShift(8, 16, { countedMinutes: 450 }),
      createShift(32, 40, { countedMinutes: 450 }),
    ];
    expect(searchAssignees({ workers, shifts })).toEqual([[0], [0]]);
  });

  it('counts minutes past Sunday midnight toward the next week', () => {
    const workers = [
      createWorker({ remainingNextWeekMinutes: 359 }),
      createWorker({ remainingNextWeekMinutes: 360 }),
    ];
    const shifts = [
      createShift(166, 174, {
        nextWeekMinutes: 360,
        vacancyCount: 2,
        candidateIndexes: [0, 1],
      }),
    ];
    expect(searchAssignees({ workers, shifts })).toEqual([[1]]);
  });
});

describe('objectives', () => {
  const candidateIndexes = [0, 1];

  it('maximises hours, not the number of assignments', () => {
    const workers = [createWorker({ remainingMinutes: 12 * HOUR_MINUTES })];
    const shifts = [
      createShift(8, 13),
      createShift(32, 37),
      createShift(56, 68),
    ];
    expect(searchAssignees({ workers, shifts })).toEqual([[], [], [0]]);
  });

  it('prefers more cover to less overtime', () => {
    const workers = [createWorker({ existingMinutes: 40 * HOUR_MINUTES })];
    const shifts = [createShift(8, 16), createShift(8, 16.25)];
    expect(searchAssignees({ workers, shifts })).toEqual([[], [0]]);
  });

  it('minimises overtime, counting existing hours', () => {
    const workers = [
      createWorker({ existingMinutes: 32 * HOUR_MINUTES }),
      createWorker({ existingMinutes: 28 * HOUR_MINUTES }),
    ];
    const shifts = [
      createShift(8, 16, { candidateIndexes }),
      createShift(32, 44, { candidateIndexes }),
    ];
    expect(searchAssignees({ workers, shifts })).toEqual([[0], [1]]);
  });

  it('prefers less overtime to an even share', () => {
    const workers = [37, 0, 28].map((hours) =>
      createWorker({ existingMinutes: hours * HOUR_MINUTES }),
    );
    const shifts = [
      createShift(8, 12, { candidateIndexes: [0, 1] }),
      createShift(8, 20, { candidateIndexes: [1, 2] }),
    ];
    // 37, 4 and 40 hours, although 41, 12 and 28 are more even.
    expect(searchAssignees({ workers, shifts })).toEqual([[1], [2]]);
  });

  it('shares hours evenly', () => {
    const workers = [createWorker(), createWorker()];
    const shifts = [8, 32, 56, 80].map((startHour) =>
      createShift(startHour, startHour + 8, { candidateIndexes }),
    );
    expect(searchAssignees({ workers, shifts }).flat().sort()).toEqual([
      0, 0, 1, 1,
    ]);
  });

  it('prefers an even share to a recent location', () => {
    const workers = [
      createWorker({
        existingMinutes: 8 * HOUR_MINUTES,
        recentLocationIndexes: [0],
      }),
      createWorker(),
    ];
    const shifts = [createShift(8, 16, { candidateIndexes })];
    expect(searchAssignees({ workers, shifts })).toEqual([[1]]);
  });

  it('assigns workers to their recent locations', () => {
    const workers = [
      createWorker({ recentLocationIndexes: [1] }),
      createWorker({ recentLocationIndexes: [0] }),
    ];
    const shifts = [
      createShift(8, 16, { candidateIndexes, locationIndex: 0 }),
      createShift(32, 40, { candidateIndexes, locationIndex: 1 }),
    ];
    expect(searchAssignees({ workers, shifts })).toEqual([[1], [0]]);
  });

  it('keeps a worker without recent locations at one location', () => {
    const workers = [createWorker(), createWorker()];
    const shifts = [0, 0, 0, 1, 1, 1].map((locationIndex, dayIndex) =>
      createShift(dayIndex * 24, dayIndex * 24 + 8, {
        candidateIndexes,
        locationIndex,
      }),
    );
    expect(searchAssignees({ workers, shifts }).flat()).toBeOneOf([
      [0, 0, 0, 1, 1, 1],
      [1, 1, 1, 0, 0, 0],
    ]);
  });
});

describe('searchPlan', () => {
  it(
    'fills a week whose candidate lists are long enough to be sampled',
    { timeout: 60_000 },
    () => {
      const workers = Array.from({ length: 70 }, () =>
        createWorker({ remainingMinutes: 8 * HOUR_MINUTES }),
      );
      const candidateIndexes = Uint32Array.from(workers.keys());
      const shifts = workers.map((_, index) =>
        createShift(index * 2, index * 2 + 8, { candidateIndexes }),
      );
      const problem = createProblem({ workers, shifts });

      const plan = searchPlan(problem);

      expect(plan).toHaveLength(70);
      expect(listViolations(problem, plan)).toEqual([]);
    },
  );

  it('returns an empty plan for a week without shifts', () => {
    expect(searchPlan(createProblem({}))).toEqual([]);
  });

  it('reports each percentage once, in order', () => {
    const percentages: number[] = [];
    searchPlan(createProblem({ shifts: [createShift(8, 16)] }), (percent) =>
      percentages.push(percent),
    );
    expect(percentages).toEqual(
      Array.from({ length: 100 }, (_, index) => index + 1),
    );
  });

  it('throws on a candidate index that is out of range', () => {
    const shifts = [createShift(8, 16, { candidateIndexes: [3] })];
    expect(() => searchAssignees({ shifts })).toThrow(
      'shifts[0].candidateIndexes contains 3, but workers.length is 1',
    );
  });
});
