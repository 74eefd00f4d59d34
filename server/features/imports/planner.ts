import { setImmediate } from 'node:timers/promises';
import type { ImportOptions } from '@rotaloom/core/contract/imports';
import type { MemberContext } from '../../platform/actions/context';
import type { FieldSet, ParsedRow } from './parsing/field';
import type { ImportReport } from './report';

const ROWS_PER_TICK = 50;

export interface PlanInput<Fields extends FieldSet> {
  rows: ParsedRow<Fields>[];
  options: ImportOptions;
  report: ImportReport;
}

export interface ImportPlan {
  /** Writes the planned changes. It is called only if the report has no problem. */
  applyChanges(): Promise<void>;
}

/** Compares rows with the database and fills in the report, without writing. */
export type Planner<Fields extends FieldSet> = (
  context: MemberContext,
  input: PlanInput<Fields>,
) => Promise<ImportPlan>;

/** Yields to the event loop between batches, so that a large file does not delay other requests. */
export async function visitRows<Row>(
  rows: readonly Row[],
  visitRow: (row: Row) => void,
): Promise<void> {
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_TICK === 0) await setImmediate();
    visitRow(row);
  }
}
