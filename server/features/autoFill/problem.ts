import type {
  AutoFillProblem,
  AutoFillWorker,
  MinuteInterval,
} from '@rotaloom/core/autoFill/problem';
import { getRequired, removeDuplicates } from '@rotaloom/core/collections';
import type { MemberFacts } from '@rotaloom/core/rules/eligibilityFacts';
import { OVERTIME_THRESHOLD_MINUTES } from '@rotaloom/core/rules/overtime';
import { MINUTE_MS } from '@rotaloom/core/rules/time';
import {
  getWeekIndex,
  sumCappedMinutes,
  sumPaidMinutes,
  type BookedPeriod,
} from '@rotaloom/core/rules/workingTime';
import { isCandidate } from './exclusions';
import type { WeekSnapshot } from './weekSnapshot';

const SEARCH_SEED = 1;

function toMinuteInterval({ startMs, endMs }: BookedPeriod): MinuteInterval {
  return {
    startMinute: Math.floor(startMs / MINUTE_MS),
    endMinute: Math.ceil(endMs / MINUTE_MS),
  };
}

function toIndexMap(ids: readonly string[]): Map<string, number> {
  return new Map(ids.map((id, index) => [id, index]));
}

function toWorker(
  { bookings, maxWeeklyMinutes, averageLimitMinutes }: MemberFacts,
  weekIndex: number,
  recentLocationIndexes: number[],
): AutoFillWorker {
  const existingMinutes = sumPaidMinutes(bookings, weekIndex);
  return {
    existingMinutes,
    remainingMinutes: Math.min(
      maxWeeklyMinutes - sumCappedMinutes(bookings, weekIndex),
      averageLimitMinutes - existingMinutes,
    ),
    remainingNextWeekMinutes:
      maxWeeklyMinutes - sumCappedMinutes(bookings, weekIndex + 1),
    busyIntervals: bookings.map(toMinuteInterval),
    recentLocationIndexes,
  };
}

/** The problem's shifts and workers have the same indexes as the snapshot's shifts and members. */
export function buildProblem(snapshot: WeekSnapshot): AutoFillProblem {
  const { shifts, members, minRestMinutes, recentLocationIdsByMemberId } =
    snapshot;
  const weekIndex = getWeekIndex(snapshot.weekStart);
  const memberIndexes = toIndexMap(members.map((member) => member.id));
  // The search sorts by location index, so it follows the shifts' stable order.
  const locationIndexes = toIndexMap(
    removeDuplicates(shifts.map((shift) => shift.facts.locationId)),
  );
  return {
    seed: SEARCH_SEED,
    minRestMinutes,
    overtimeThresholdMinutes: OVERTIME_THRESHOLD_MINUTES,
    workers: members.map((member) =>
      toWorker(
        member,
        weekIndex,
        getRequired(recentLocationIdsByMemberId, member.id).flatMap(
          (locationId) => locationIndexes.get(locationId) ?? [],
        ),
      ),
    ),
    shifts: shifts.map((shift) => ({
      ...toMinuteInterval(shift.facts),
      countedMinutes: shift.facts.paidMinutes,
      nextWeekMinutes: shift.facts.nextWeekMinutes,
      vacancyCount: shift.vacancyCount,
      locationIndex: getRequired(locationIndexes, shift.facts.locationId),
      candidateIndexes: shift.qualifiedMembers
        .filter(
          (member) => shift.vacancyCount > 0 && isCandidate(member, shift),
        )
        .map((member) => getRequired(memberIndexes, member.id)),
    })),
  };
}
