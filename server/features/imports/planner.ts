import { setImmediate } from 'node:timers/promises';
import type { ImportOptions } from '@rotaloom/core/contract/imports';
import type { MemberContext } from '../../platform/actions/context';
import type { FieldSet, ParsedRow } from './parsing/field';
import type { ImportReport } from './report';

const MAX_BLOCKING_MS = 10;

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

/** Yields to the event loop at intervals, so that a large file does not delay other requests. */
export async function visitRows<Row>(
  rows: readonly Row[],
  visitRow: (row: Row) => void,
): Promise<void> {
  let lastYieldAt = performance.now();
  for (const row of rows) {
    visitRow(row);
    if (performance.now() - lastYieldAt < MAX_BLOCKING_MS) continue;
    await setImmediate();
    lastYieldAt = performance.now();
  }
}
