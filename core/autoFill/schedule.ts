import type { ShiftNode } from './graph';

/** A set of compatible shifts for one worker, as a linked list from the latest shift. */
export interface Schedule {
  readonly minutes: number;
  readonly bucketIndex: number;
  readonly profit: number;
  readonly lastShift: ShiftNode | undefined;
  readonly previous: Schedule | undefined;
}

/** A Pareto frontier: schedules in ascending order of both minutes and profit. */
export type Frontier = readonly Schedule[];

export const EMPTY_SCHEDULE: Schedule = {
  minutes: 0,
  bucketIndex: 0,
  profit: 0,
  lastShift: undefined,
  previous: undefined,
};

/** A frontier keeps one schedule for each bucket, which bounds its length when shift lengths are irregular. */
const BUCKET_MINUTES = 120;

function getLastSchedule(frontier: Frontier): Schedule {
  return frontier[frontier.length - 1] ?? EMPTY_SCHEDULE;
}

function appendUnlessDominated(frontier: Schedule[], schedule: Schedule): void {
  const last = getLastSchedule(frontier);
  if (schedule.profit <= last.profit) return;
  if (schedule.bucketIndex === last.bucketIndex)
    frontier[frontier.length - 1] = schedule;
  else frontier.push(schedule);
}

/** Returns the index of the first schedule of `source` that exceeds `maxMinutes`. */
function appendUpToMinutes(
  target: Schedule[],
  source: Frontier,
  startIndex: number,
  maxMinutes: number,
): number {
  for (let index = startIndex; index < source.length; index += 1) {
    const schedule = source[index];
    if (!schedule || schedule.minutes > maxMinutes) return index;
    appendUnlessDominated(target, schedule);
  }
  return source.length;
}

/** Merges `frontier` with every schedule of `compatibleFrontier` that `shift` extends within `maxMinutes`. */
export function extendFrontier(
  frontier: Frontier,
  compatibleFrontier: Frontier,
  shift: ShiftNode,
  shiftProfit: number,
  maxMinutes: number,
): Frontier {
  const merged = [EMPTY_SCHEDULE];
  let index = 0;
  for (const previous of compatibleFrontier) {
    const minutes = previous.minutes + shift.countedMinutes;
    if (minutes > maxMinutes) break;
    const profit = previous.profit + shiftProfit;
    index = appendUpToMinutes(merged, frontier, index, minutes);
    // Most extensions are dominated, and this saves allocating them.
    if (profit <= getLastSchedule(merged).profit) continue;
    appendUnlessDominated(merged, {
      minutes,
      bucketIndex: Math.ceil(minutes / BUCKET_MINUTES),
      profit,
      lastShift: shift,
      previous,
    });
  }
  appendUpToMinutes(merged, frontier, index, maxMinutes);
  return merged;
}

export function listScheduleShifts(schedule: Schedule): ShiftNode[] {
  const shifts: ShiftNode[] = [];
  for (
    let node = schedule;
    node.lastShift && node.previous;
    node = node.previous
  )
    shifts.push(node.lastShift);
  return shifts;
}
