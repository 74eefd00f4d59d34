import { indexById } from '@rotaloom/core/collections';
import {
  listChargeLines,
  listDueLines,
  listPayLines,
  type DueLine,
  type RunKind,
} from '@rotaloom/core/rules/settlement';
import type { DateRange } from '@rotaloom/core/rules/time';
import type { OrganisationContext } from '../../platform/actions/context';
import { generateBatches } from '../../platform/database/batchCursor';
import { toPricedWork } from '../timesheets/rows';
import { selectLedgerRows, type LedgerRow } from './ledgerRows';

const DEFAULT_BATCH_SIZE = 1000;

export interface Settlement {
  /** Holds the timesheet of every line. */
  rowsById: Map<string, LedgerRow>;
  lines: DueLine[];
}

function settleRows(kind: RunKind, rows: readonly LedgerRow[]): Settlement {
  const listLines = kind === 'pay' ? listPayLines : listChargeLines;
  const expected = listLines(
    rows.filter((row) => !row.noShow).map(toPricedWork),
  );
  const settled = rows.flatMap((row) => row.settledLines ?? []);
  return { rowsById: indexById(rows), lines: listDueLines(expected, settled) };
}

/** The index at which the last worker's week starts. */
function findLastWeekIndex(rows: readonly LedgerRow[]): number {
  const lastRow = rows.at(-1);
  return rows.findIndex(
    ({ memberId, weekStart }) =>
      memberId === lastRow?.memberId && weekStart === lastRow.weekStart,
  );
}

/** What a run of `period` owes, oldest week first, one batch at a time. It needs a transaction. */
export async function* generateSettlements(
  { db, orgId }: Pick<OrganisationContext, 'db' | 'orgId'>,
  kind: RunKind,
  period: DateRange,
  batchSize = DEFAULT_BATCH_SIZE,
): AsyncGenerator<Settlement> {
  const query = selectLedgerRows(orgId, kind, period);
  let carriedRows: LedgerRow[] = [];
  for await (const batch of generateBatches(db, query, batchSize)) {
    const rows = [...carriedRows, ...batch];
    // Overtime depends on a worker's whole week, which may continue in the next batch.
    carriedRows = rows.splice(findLastWeekIndex(rows));
    yield settleRows(kind, rows);
  }
  yield settleRows(kind, carriedRows);
}
