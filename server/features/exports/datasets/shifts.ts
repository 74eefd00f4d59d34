import { memoize } from '@rotaloom/core/memoize';
import {
  getLocalClockTime,
  getWeekStart,
  resolveLocalInterval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { matchManagedLocation } from '../../../platform/actions/authorisation';
import type { MemberContext } from '../../../platform/actions/context';
import type { AssignmentStatus } from '../../../platform/database/schema.generated';
import type { Column, Table } from '../../../platform/spreadsheet/table';
import { loadNameIndexes } from '../../imports/nameIndex';
import { SHIFT_FIELDS } from '../../imports/shifts/fields';
import { selectStaffedShifts, type StaffedShift } from '../staffedShifts';
import { CURSOR_BATCH_SIZE, LIST_SEPARATOR } from './dataset';

interface ShiftFilter {
  from?: PlainDate;
  to?: PlainDate;
  locationId?: string;
}

interface TimeCells {
  start: string;
  end: string;
}

/** Clock times, unless they would import as other instants, as in the hour that a clock change repeats. */
function formatTimes({ date, start, end, timeZone }: StaffedShift): TimeCells {
  const clockTimes = {
    start: getLocalClockTime(start, timeZone),
    end: getLocalClockTime(end, timeZone),
  };
  const resolved = resolveLocalInterval(date, clockTimes, timeZone);
  return resolved.start === start && resolved.end === end
    ? clockTimes
    : { start, end };
}

function createAssigneeColumn(
  header: string,
  status: AssignmentStatus,
): Column<StaffedShift> {
  return {
    header,
    width: 32,
    getValue: ({ assignees }) =>
      assignees
        .filter((assignee) => assignee.status === status)
        .map((assignee) => assignee.name)
        .join(LIST_SEPARATOR),
  };
}

export async function createShiftTable(
  context: MemberContext,
  { from, to, locationId }: ShiftFilter,
): Promise<Table<StaffedShift>> {
  const indexes = await loadNameIndexes(context);
  let query = selectStaffedShifts(context).where(
    matchManagedLocation(context, 'shifts.locationId'),
  );
  if (from)
    query = query
      .where('rotas.weekStart', '>=', getWeekStart(from))
      .where('shifts.date', '>=', from);
  if (to)
    query = query
      .where('rotas.weekStart', '<=', to)
      .where('shifts.date', '<=', to);
  if (locationId) query = query.where('rotas.locationId', '=', locationId);

  // Zone conversions are slow, and a rota repeats few distinct times.
  const getTimes = memoize(
    (shift: StaffedShift) => formatTimes(shift),
    ({ start, end, timeZone }) => `${start} ${end} ${timeZone}`,
  );

  return {
    columns: [
      {
        header: SHIFT_FIELDS.location.label,
        width: 24,
        getValue: (shift) =>
          indexes.location.findReference(shift.locationId) ??
          shift.locationName,
      },
      {
        header: SHIFT_FIELDS.job.label,
        width: 24,
        getValue: (shift) =>
          indexes.job.findReference(shift.jobId) ?? shift.jobName,
      },
      {
        header: SHIFT_FIELDS.date.label,
        type: 'date',
        getValue: (shift) => shift.date,
      },
      {
        header: SHIFT_FIELDS.start.label,
        width: 8,
        getValue: (shift) => getTimes(shift).start,
      },
      {
        header: SHIFT_FIELDS.end.label,
        width: 8,
        getValue: (shift) => getTimes(shift).end,
      },
      {
        header: SHIFT_FIELDS.breakMinutes.label,
        type: 'number',
        getValue: (shift) => shift.breakMinutes,
      },
      {
        header: SHIFT_FIELDS.headcount.label,
        type: 'number',
        getValue: (shift) => shift.headcount,
      },
      {
        header: 'Open places',
        type: 'number',
        getValue: (shift) => shift.headcount - shift.assignees.length,
      },
      createAssigneeColumn('Accepted by', 'accepted'),
      createAssigneeColumn('Offered to', 'offered'),
      createAssigneeColumn('In draft', 'draft'),
      {
        header: 'Rota',
        getValue: (shift) =>
          shift.rotaStatus === 'draft' ? 'Draft' : 'Published',
      },
      {
        header: SHIFT_FIELDS.notes.label,
        width: 40,
        getValue: (shift) => shift.notes,
      },
    ],
    rows: query.stream(CURSOR_BATCH_SIZE),
  };
}
