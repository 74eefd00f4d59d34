/** Whole minutes since the Unix epoch: `startMinute` inclusive, `endMinute` exclusive. */
export interface MinuteInterval {
  startMinute: number;
  endMinute: number;
}

export interface AutoFillWorker {
  /** Minutes of existing assignments this week. They count toward overtime and the even share. */
  existingMinutes: number;
  /** The most that proposals may add to this week, or `Infinity`. */
  remainingMinutes: number;
  /** The most that proposals may add to the next week, or `Infinity`. */
  remainingNextWeekMinutes: number;
  /** Existing assignments in this week and the adjacent weeks. */
  busyIntervals: readonly MinuteInterval[];
  recentLocationIndexes: readonly number[];
}

export interface AutoFillShift extends MinuteInterval {
  /** What one assignment adds to the cover and to the worker's week. */
  countedMinutes: number;
  /** What one assignment also adds to the worker's next week. */
  nextWeekMinutes: number;
  vacancyCount: number;
  locationIndex: number;
  /** The eligible workers, as indexes into `AutoFillProblem.workers`. */
  candidateIndexes: readonly number[] | Uint32Array;
}

/** Plain data, so it can be posted to a worker thread. */
export interface AutoFillProblem {
  seed: number;
  minRestMinutes: number;
  overtimeThresholdMinutes: number;
  workers: readonly AutoFillWorker[];
  shifts: readonly AutoFillShift[];
}

export interface ProposedAssignment {
  shiftIndex: number;
  workerIndex: number;
}
