const DAYS_PER_WEEK = 7;
/** At least this fraction of the last visible day shows, and at least as much is cut off. */
const MIN_PARTIAL_DAY = 0.25;

/** When the week does not fit `availableWidth`, cuts the last visible day to show that the grid scrolls. */
export function getDayWidth(availableWidth: number, minWidth: number): number {
  const dayCount = availableWidth / minWidth;
  if (dayCount >= DAYS_PER_WEEK) return availableWidth / DAYS_PER_WEEK;
  const wholeDayCount = Math.floor(dayCount - MIN_PARTIAL_DAY);
  if (wholeDayCount < 1) return minWidth;
  const maxDayCount = wholeDayCount + 1 - MIN_PARTIAL_DAY;
  return availableWidth / Math.min(dayCount, maxDayCount);
}
