import type { ImportOptions } from '@rotaloom/core/contract/imports';
import type { MemberContext } from '../../platform/actions/context';
import type { FieldSet, ParsedRow } from './parsing/field';
import type { ImportReport } from './report';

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
