import type { AuditFilter } from '@rotaloom/core/contract/audit';
import { getLocalClockTime, getLocalDate } from '@rotaloom/core/rules/time';
import type { MemberContext } from '../../../platform/actions/context';
import type { Table } from '../../../platform/spreadsheet/table';
import { selectAuditEntries } from '../../audit/entryQuery';
import { toAuditEntry, type AuditRow } from '../../audit/sentences';
import { CURSOR_BATCH_SIZE } from './dataset';

export function createAuditTable(
  context: MemberContext,
  filter: AuditFilter,
): Table<AuditRow> {
  const { timeZone } = context.organisation;
  // Zone conversions are slow, and all the entries of one action share an instant.
  let latest = { instant: '', date: '', clockTime: '' };
  function getLocalTime({ createdAt: instant }: AuditRow): typeof latest {
    if (instant !== latest.instant)
      latest = {
        instant,
        date: getLocalDate(instant, timeZone),
        clockTime: getLocalClockTime(instant, timeZone),
      };
    return latest;
  }

  return {
    columns: [
      {
        header: 'Date',
        type: 'date',
        getValue: (row) => getLocalTime(row).date,
      },
      {
        header: 'Time',
        width: 8,
        getValue: (row) => getLocalTime(row).clockTime,
      },
      {
        header: 'Who',
        width: 24,
        getValue: (row) => (row.actorId ? row.actorName : 'Rotaloom'),
      },
      {
        header: 'What happened',
        width: 90,
        getValue: (row) => toAuditEntry(row).text,
      },
      { header: 'Reason', width: 40, getValue: (row) => row.reason },
      { header: 'Person', width: 24, getValue: (row) => row.memberName },
      {
        header: 'Location',
        width: 24,
        getValue: (row) => row.locationName ?? row.shift?.locationName,
      },
      {
        header: 'Exact time (UTC)',
        width: 26,
        getValue: (row) => row.createdAt,
      },
    ],
    rows: selectAuditEntries(context, filter)
      .orderBy('sequence')
      .stream(CURSOR_BATCH_SIZE),
  };
}
