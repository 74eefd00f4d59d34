import { pipeline } from 'node:stream/promises';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../../platform/actions/context';
import { runInOrganisation } from '../../../platform/actions/organisationAction';
import { runTransaction } from '../../../platform/actions/transaction';
import {
  limitCursorCount,
  limitMemberDownloads,
} from '../../../platform/exportLimits';
import type { Download } from '../../../platform/http/route';
import { Spool } from '../../../platform/spool';
import { createCsvStream } from '../../../platform/spreadsheet/csvWriter';
import { createZipStream, type AddZipEntry } from '../../../platform/zip';
import { createAuditTable } from '../datasets/audit';
import { createComplianceTable } from '../datasets/compliance';
import { createMemberTable } from '../datasets/members';
import { createShiftTable } from '../datasets/shifts';
import { createJobTable, createLocationTable } from '../datasets/structure';
import { toSlug } from '../fileNames';
import { addDatabaseTables } from './databaseTables';
import { addUploadedFiles } from './uploadedFiles';

const README = `A full export from Rotaloom

locations.csv, jobs.csv, people.csv and shifts.csv can be imported again, in that order.
compliance.csv and audit-trail.csv are for reading.
tables/ holds every record, with the ids that link them. Times there are in UTC.
files/ holds every uploaded document, by person. Each name ends with its id in tables/uploads.csv.

This export holds personal data. Keep it somewhere safe.
`;

async function addRecords(
  context: MemberContext,
  addEntry: AddZipEntry,
): Promise<void> {
  await addEntry(
    'locations.csv',
    createCsvStream(createLocationTable(context)),
  );
  await addEntry('jobs.csv', createCsvStream(await createJobTable(context)));
  await addEntry(
    'people.csv',
    createCsvStream(await createMemberTable(context)),
  );
  await addEntry(
    'shifts.csv',
    createCsvStream(await createShiftTable(context, {})),
  );
  await addEntry(
    'compliance.csv',
    createCsvStream(createComplianceTable(context, {})),
  );
  await addEntry(
    'audit-trail.csv',
    createCsvStream(createAuditTable(context, {})),
  );
  await addDatabaseTables(context, addEntry);
}

/** Reads one snapshot, so that the tables agree. Its transaction ends without waiting for the client. */
async function addSnapshot(
  context: MemberContext,
  addEntry: AddZipEntry,
): Promise<void> {
  const queuedEntries: Promise<void>[] = [];
  const addSpooledEntry: AddZipEntry = (path, content) => {
    const spool = new Spool();
    const queuedEntry = addEntry(path, spool);
    // Awaited below. Until then, a rejection must not count as unhandled.
    queuedEntry.catch(() => {});
    queuedEntries.push(queuedEntry);
    return pipeline(content, spool);
  };
  await limitCursorCount(() =>
    context.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((db) => addRecords({ ...context, db }, addSpooledEntry)),
  );
  await Promise.all(queuedEntries);
}

/** A GET request has no transaction of its own. */
function recordExport({
  services,
  organisation,
  actor,
}: MemberContext): Promise<void> {
  return runTransaction(services, (transaction) =>
    runInOrganisation(
      transaction,
      { organisation, actor },
      [],
      async (context) => {
        context.recordAudit({ action: 'organisation.exported' });
      },
    ),
  );
}

export async function exportOrganisation(
  context: MemberContext,
): Promise<Download> {
  await recordExport(context);
  const body = createZipStream(async (addEntry) => {
    await addEntry('README.txt', README);
    await limitMemberDownloads(context.actor.id, () =>
      addSnapshot(context, addEntry),
    );
    await addUploadedFiles(context, addEntry, 'files');
  });
  return {
    fileName: `${toSlug(context.organisation.name)}-${getOrganisationDate(context)}.zip`,
    contentType: 'application/zip',
    body,
  };
}
