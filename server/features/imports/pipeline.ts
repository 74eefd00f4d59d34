import {
  IMPORT_KIND_NAMES,
  type ImportKind,
  type ImportOptions,
  type ImportResult,
} from '@rotaloom/core/contract/imports';
import type { MemberContext } from '../../platform/actions/context';
import { acquireNamedLock } from '../../platform/database/locks';
import { resolveThreadUrl, runThread } from '../../platform/threads';
import type { FieldSets } from './fieldSets';
import { planJobImport } from './jobs/plan';
import { planLocationImport } from './locations/plan';
import { loadExpiryTypes } from './members/expiryTypes';
import { planMemberImport } from './members/plan';
import type { ParseRequest } from './parseImport.thread';
import { createUnreadableFileError } from './parsing/fileErrors';
import type { ParsedFile } from './parsing/parseFile';
import type { Planner } from './planner';
import { ImportReport } from './report';
import { planShiftImport } from './shifts/plan';
import { prepareForBulkWrite } from './statistics';

const PARSE_TIMEOUT_MS = 90_000;

const PLANNERS: { [Kind in ImportKind]: Planner<FieldSets[Kind]> } = {
  members: planMemberImport,
  locations: planLocationImport,
  jobs: planJobImport,
  shifts: planShiftImport,
};

/** Parses on a worker thread, before the transaction starts. */
export async function parseUpload<Kind extends ImportKind>(
  context: MemberContext,
  kind: Kind,
  filePath: string,
  options: ImportOptions,
): Promise<ParsedFile<FieldSets[Kind]>> {
  const request: ParseRequest = {
    kind,
    filePath,
    options,
    complianceTypes: await loadExpiryTypes(context, options.mapping),
  };
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  try {
    return await runThread(
      resolveThreadUrl('parseImport', import.meta.url),
      request,
      { signal },
    );
  } catch (error) {
    throw signal.aborted
      ? createUnreadableFileError('This file took too long to read.')
      : error;
  }
}

/** An import sends no mail. Those whose shifts it changes are still notified in the app. */
function suppressMail(context: MemberContext): MemberContext {
  return {
    ...context,
    notifyMember: (notification) =>
      context.notifyMember({ ...notification, mail: false }),
  };
}

/** Plans the import, and applies it unless `dryRun` is set or any row has a problem. */
export async function runImport<Kind extends ImportKind>(
  context: MemberContext,
  kind: Kind,
  file: ParsedFile<FieldSets[Kind]>,
  { dryRun, ...options }: ImportOptions & { dryRun: boolean },
): Promise<ImportResult> {
  // The same file sent twice at once must find its own rows the second time.
  if (!dryRun) await acquireNamedLock(context.db, `import ${context.orgId}`);
  const report = new ImportReport(file);
  const plan = await PLANNERS[kind](suppressMail(context), {
    rows: file.rows,
    options,
    report,
  });
  const result = report.toResult();
  const { created, updated, problemCount } = result;
  if (dryRun || problemCount > 0 || created + updated === 0) return result;

  await prepareForBulkWrite(context.db, created + updated);
  await plan.applyChanges();
  context.recordAudit({
    action: 'organisation.imported',
    details: { subject: IMPORT_KIND_NAMES[kind], created, updated },
  });
  return result;
}
