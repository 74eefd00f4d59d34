import type {
  FillCounts,
  LocationWeek,
} from '@rotaloom/core/contract/weekOverview';

export function countFilledSlots({
  draftCount,
  offeredCount,
  acceptedCount,
}: FillCounts): number {
  return draftCount + offeredCount + acceptedCount;
}

export function needsPublishing({ status, draftCount }: LocationWeek): boolean {
  return status === 'draft' || draftCount > 0;
}

export function listLocationIds(weeks: readonly LocationWeek[]): string[] {
  return weeks.map((week) => week.locationId);
}
