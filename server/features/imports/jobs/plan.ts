import { randomUUID } from 'node:crypto';
import type { Job, NewJob } from '@rotaloom/core/contract/jobs';
import type { MemberContext } from '../../../platform/actions/context';
import { ConflictError } from '../../../platform/errors';
import { visitRows } from '../../../platform/visitRows';
import { planJobs, saveJobs } from '../../jobs/actions';
import { getJobTree } from '../../jobs/queries';
import {
  describeChange,
  describeDifferences,
  pickDifferences,
} from '../differences';
import { NameIndex, type NamedRecord } from '../nameIndex';
import type { ParsedRow } from '../parsing/field';
import { quoteText, toNameKey } from '../parsing/text';
import type { ImportPlan, PlanInput } from '../planner';
import type { ImportReport } from '../report';
import { JOB_FIELDS } from './fields';

type JobRow = ParsedRow<typeof JOB_FIELDS>;

/** A row with the id that its job has or will have, so that other rows can name it as their parent. */
interface IdentifiedRow extends JobRow, Required<NamedRecord> {
  storedJob: Job | undefined;
}

interface JobBatch {
  created: (NewJob & { id: string })[];
  updated: (Partial<NewJob> & { id: string })[];
}

/** Today's rate, unless the job inherits it. */
export function getOwnRate(job: Job): Pick<Job, 'payRate' | 'payUnit'> {
  return job.rateSource?.id === job.id
    ? { payRate: job.effectiveRate, payUnit: job.effectiveUnit }
    : { payRate: null, payUnit: null };
}

function resolveParent(
  { rowNumber, values }: JobRow,
  index: NameIndex,
  report: ImportReport,
): NamedRecord | undefined {
  if (!values.parent) return undefined;
  const matches = index.findMatches(values.parent);
  if (matches.length === 1) return matches[0];
  const cause =
    matches.length === 0
      ? 'No job has this code or name'
      : 'More than one job has this name. Use its code instead';
  report.addProblem(rowNumber, `Parent ${quoteText(values.parent)}: ${cause}.`);
  return undefined;
}

/** A rate and its unit are set together, so the one that the row omits is filled in. */
function resolveRate(
  { rowNumber, name, values, storedJob }: IdentifiedRow,
  report: ImportReport,
): Pick<NewJob, 'payRate' | 'payUnit'> {
  const payRate =
    values.payRate ?? (storedJob && getOwnRate(storedJob).payRate);
  if (!payRate) return {};
  const payUnit = values.payUnit ?? storedJob?.effectiveUnit;
  if (!payUnit)
    report.addWarning(
      rowNumber,
      `${name} has no pay unit, so its rate is per hour.`,
    );
  return { payRate, payUnit: payUnit ?? 'hour' };
}

function planRow(
  row: IdentifiedRow,
  index: NameIndex,
  batch: JobBatch,
  report: ImportReport,
): void {
  const { rowNumber, id, name, code, storedJob } = row;
  const { overtimeMultiplier } = row.values;
  const parent = resolveParent(row, index, report);
  const rate = resolveRate(row, report);

  if (!storedJob) {
    batch.created.push({
      id,
      name,
      code,
      parentId: parent?.id,
      ...rate,
      overtimeMultiplier,
    });
    report.addNewRecord(rowNumber, name, [
      [code, parent && `Under ${parent.name}`],
      [
        rate.payRate
          ? `${rate.payRate} per ${rate.payUnit}`
          : 'No rate of its own',
        overtimeMultiplier && `Overtime × ${overtimeMultiplier}`,
      ],
    ]);
    return;
  }

  const storedValues = {
    name: storedJob.name,
    ...getOwnRate(storedJob),
    // A stored "1.50" equals an imported "1.5".
    overtimeMultiplier:
      storedJob.overtimeMultiplier && Number(storedJob.overtimeMultiplier),
  };
  const differences = pickDifferences(storedValues, {
    name,
    ...rate,
    overtimeMultiplier,
  });
  const changes = describeDifferences(JOB_FIELDS, storedValues, differences);
  if (parent && parent.id !== storedJob.parentId) {
    const storedParentName =
      storedJob.parentId && index.recordsById.get(storedJob.parentId)?.name;
    changes.push(
      describeChange(JOB_FIELDS.parent.label, storedParentName, parent.name),
    );
  }
  report.addExistingRecord(rowNumber, storedJob.name, changes);
  const hasNewRate = 'payRate' in differences || 'payUnit' in differences;
  if (changes.length > 0)
    batch.updated.push({
      id,
      parentId: parent?.id,
      ...differences,
      ...(hasNewRate && rate),
    });
}

/** Reports a cycle, excess depth or an unrated future shift on the row of the job at fault. */
async function validateTree(
  context: MemberContext,
  batch: JobBatch,
  rows: IdentifiedRow[],
  report: ImportReport,
): Promise<void> {
  try {
    await planJobs(context, batch);
  } catch (error) {
    if (!(error instanceof ConflictError)) throw error;
    const row = rows.find(({ id }) => id === error.extensions.jobId) ?? rows[0];
    if (!row) throw error;
    report.addProblem(row.rowNumber, error.message);
  }
}

export async function planJobImport(
  context: MemberContext,
  { rows, report }: PlanInput<typeof JOB_FIELDS>,
): Promise<ImportPlan> {
  const { jobs: storedJobs } = await getJobTree(context);
  const storedIndex = new NameIndex(storedJobs);
  const identifiedRows: IdentifiedRow[] = [];
  await visitRows(rows, (row) => {
    const { code, name } = row.values;
    if (
      !code ||
      !name ||
      !report.registerUniqueKey(
        row.rowNumber,
        toNameKey(code),
        `The code ${code}`,
      )
    )
      return;
    const storedJob = storedIndex.findByCode(code);
    identifiedRows.push({
      ...row,
      id: storedJob?.id ?? randomUUID(),
      archived: storedJob?.archived ?? false,
      code,
      name,
      storedJob,
    });
  });

  const importedIds = new Set(identifiedRows.map((row) => row.id));
  const index = new NameIndex<NamedRecord>([
    ...identifiedRows,
    ...storedJobs.filter(({ id }) => !importedIds.has(id)),
  ]);
  const batch: JobBatch = { created: [], updated: [] };
  await visitRows(identifiedRows, (row) => planRow(row, index, batch, report));
  await validateTree(context, batch, identifiedRows, report);

  return { applyChanges: () => saveJobs(context, batch) };
}
