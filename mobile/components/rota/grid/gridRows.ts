import { groupByKey, sumBy } from '@rotaloom/core/collections';
import type { Job } from '@rotaloom/core/contract/jobs';
import type {
  ManagedAssignment,
  ManagedShift,
} from '@rotaloom/core/contract/shiftRecords';
import { isActiveAssignment } from '@rotaloom/core/rules/assignments';
import { getPaidMinutes } from '@rotaloom/core/rules/pricing';
import { listWeekDates, type PlainDate } from '@rotaloom/core/rules/time';
import { formatHours, formatRate } from '@/utils/format';
import { countVacancies } from '../shiftStatus';

/** Unused jobs fill the grid up to this many, so that a new week has cells to tap. */
const MIN_JOB_COUNT = 5;
/** A longer stack continues in the next row, which keeps every row cheap to render. */
const MAX_ENTRIES_PER_CELL = 4;

/** A shift under its job, its vacancies, or one person's assignment to it. */
export type GridEntry =
  | { kind: 'shift' | 'vacancy'; shift: ManagedShift }
  | { kind: 'assignment'; shift: ManagedShift; assignment: ManagedAssignment };

interface GridGroup {
  title: string;
  caption: string;
  jobId?: string;
  memberId?: string;
  entries: GridEntry[];
}

export interface GridCell {
  group: GridGroup;
  date: PlainDate;
  entries: GridEntry[];
}

export interface GridRow {
  key: string;
  group: GridGroup;
  isFirstInGroup: boolean;
  cells: GridCell[];
}

function describeJobRate(
  job: Job,
  shifts: readonly ManagedShift[],
  currency: string,
): string {
  const amount = shifts[0]?.jobRate?.amount ?? job.effectiveRate;
  const unit = shifts[0]?.jobRate?.unit ?? job.effectiveUnit;
  return amount && unit ? formatRate(amount, unit, currency) : 'No pay rate';
}

export function groupByJob(
  shifts: readonly ManagedShift[],
  jobs: readonly Job[],
  currency: string,
): GridGroup[] {
  const shiftsByJobId = groupByKey(shifts, (shift) => shift.jobId);
  const unusedJobs = jobs.filter(
    (job) => !job.archived && !shiftsByJobId.has(job.id),
  );
  const paddingJobs = unusedJobs
    .filter((job) => job.effectiveRate !== null)
    .slice(0, Math.max(0, MIN_JOB_COUNT - shiftsByJobId.size));

  const groups = jobs
    .filter((job) => shiftsByJobId.has(job.id) || paddingJobs.includes(job))
    .map((job): GridGroup => {
      const jobShifts = shiftsByJobId.get(job.id) ?? [];
      return {
        title: job.name,
        caption: describeJobRate(job, jobShifts, currency),
        jobId: job.id,
        entries: jobShifts.map((shift) => ({ kind: 'shift', shift })),
      };
    });
  return unusedJobs.length > paddingJobs.length
    ? [...groups, { title: 'Another job', caption: '', entries: [] }]
    : groups;
}

export function groupByMember(shifts: readonly ManagedShift[]): GridGroup[] {
  const entries = shifts.flatMap((shift) =>
    shift.assignments.filter(isActiveAssignment).map((assignment) => ({
      kind: 'assignment' as const,
      shift,
      assignment,
    })),
  );
  const memberGroups = [
    ...groupByKey(entries, (entry) => entry.assignment.memberId),
  ]
    .map(([memberId, memberEntries]) => ({
      title: memberEntries[0]?.assignment.displayName ?? '',
      caption: `${formatHours(sumBy(memberEntries, ({ shift }) => getPaidMinutes(shift)) / 60)} here`,
      memberId,
      entries: memberEntries,
    }))
    .sort((first, second) => first.title.localeCompare(second.title));

  const vacancyGroup: GridGroup = {
    title: 'Open places',
    caption: `${sumBy(shifts, countVacancies)} to fill`,
    entries: shifts
      .filter((shift) => countVacancies(shift) > 0)
      .map((shift) => ({ kind: 'vacancy', shift })),
  };
  return [vacancyGroup, ...memberGroups];
}

export function buildGridRows(
  groups: readonly GridGroup[],
  weekStart: PlainDate,
): GridRow[] {
  const dates = listWeekDates(weekStart);
  return groups.flatMap((group) => {
    const entriesByDate = groupByKey(
      group.entries,
      (entry) => entry.shift.date,
    );
    const maxEntryCount = Math.max(
      1,
      ...[...entriesByDate.values()].map((entries) => entries.length),
    );
    const rowCount = Math.ceil(maxEntryCount / MAX_ENTRIES_PER_CELL);

    return Array.from({ length: rowCount }, (_, rowIndex) => {
      const offset = rowIndex * MAX_ENTRIES_PER_CELL;
      return {
        key: `${group.jobId ?? group.memberId ?? group.title} ${rowIndex}`,
        group,
        isFirstInGroup: rowIndex === 0,
        cells: dates.map((date) => ({
          group,
          date,
          entries:
            entriesByDate
              .get(date)
              ?.slice(offset, offset + MAX_ENTRIES_PER_CELL) ?? [],
        })),
      };
    });
  });
}
