import type { Readable } from 'node:stream';
import {
  createAgency,
  createUser,
  type Agency,
  type TestMember,
  type TestUser,
} from '@rotaloom/test/agency';
import {
  assignDocument,
  createPdfBuffer,
  submitUpload,
} from '@rotaloom/test/documents';
import {
  assignMember,
  createAcceptedAssignment,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { downloadFile, parseCsv } from '@rotaloom/test/transfer';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createOrganisationReadContext } from '../../platform/actions/organisationAction';
import { getFileKey } from '../documents/storage';
import { exportOrganisation } from './archive/organisationArchive';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;
beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember({ displayName: '../Zoë Lam' });
});

async function downloadArchive(
  user: TestUser,
  path: string,
): Promise<Record<string, string>> {
  const entries = Object.entries(unzipSync(await downloadFile(user, path)));
  return Object.fromEntries(
    entries.map(([name, content]) => [name, strFromU8(content)]),
  );
}

async function uploadDocument(member: TestMember) {
  const document = await assignDocument(agency, member, {
    name: `Check ${member.displayName}`,
  });
  return submitUpload(member, document.id);
}

/** Bypasses HTTP, whose socket buffers would take the whole archive. */
async function startUnreadExport(): Promise<void> {
  const { id, admin } = await createAgency(server);
  await server.services.pool.query(
    `insert into locations (org_id, name, address_text)
     select $1, gen_random_uuid(), gen_random_uuid() from generate_series(1, 5000)`,
    [id],
  );
  const organisation = await server.db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const { body } = await exportOrganisation(
    createOrganisationReadContext(server.services, {
      organisation,
      actor: { id: admin.id, role: 'admin', displayName: '', locationIds: [] },
    }),
  );
  onTestFinished(() => void (body as Readable).destroy());
}

describe('the full export', () => {
  const downloadFullExport = () =>
    downloadArchive(agency.admin, '/exports/organisation');

  test("four that nobody reads do not block another agency's export", async () => {
    for (let count = 0; count < 4; count++) await startUnreadExport();
    expect(await downloadFullExport()).toHaveProperty(['people.csv']);
  });

  test('omits only the tables of accounts, secrets and work in progress', async () => {
    const archive = await downloadFullExport();
    const tables = await server.db.withoutPlugins().introspection.getTables();
    const omittedTables = tables.filter(
      ({ schema, name }) =>
        schema === 'public' && !(`tables/${name}.csv` in archive),
    );
    expect(omittedTables.map((table) => table.name).sort()).toEqual([
      'calendar_feeds',
      'idempotency_keys',
      'mail_outbox',
      'orphan_files',
      'rate_limit_events',
      'sessions',
      'sign_in_codes',
      'socket_io_attachments',
      'users',
    ]);
  });

  test('has no column that holds a token, hash or secret', async () => {
    const headers = Object.values(await downloadFullExport()).map(
      (text) => text.split('\n')[0],
    );
    expect(headers.join()).not.toMatch(/token|hash|secret/i);
  });

  test("holds the organisation's records and no other's", async () => {
    const otherAgency = await createAgency(server);
    const { id } = await createAcceptedAssignment(agency, worker);
    const archive = await downloadFullExport();
    expect(
      parseCsv(Buffer.from(archive['tables/assignments.csv']!)),
    ).toMatchObject([{ id, member_id: worker.id, rate_snapshot: '12.00' }]);
    expect(Object.values(archive).join()).not.toContain(otherAgency.id);
  });

  test('holds each uploaded file under a safe path', async () => {
    const upload = await uploadDocument(worker);
    const path = `files/zoë-lam-${worker.id.slice(0, 8)}/check-zoë-lam-${upload.id}.pdf`;
    expect((await downloadFullExport())[path]).toBe(
      createPdfBuffer().toString(),
    );
  });

  test('lists a file that the store has lost', async () => {
    const upload = await uploadDocument(worker);
    await server.services.files.delete(getFileKey(agency.id, upload.fileId!));
    expect((await downloadFullExport())['files/MISSING.txt']).toContain(
      upload.id,
    );
  });

  test('still works after more downloads are aborted than can run at once', async () => {
    for (let attempt = 0; attempt < 5; attempt++) {
      const response = await fetch(`${server.url}/exports/organisation`, {
        headers: agency.admin.getHeaders(),
      });
      await response.body?.cancel();
    }
    expect(Object.keys(await downloadFullExport())).toContain('people.csv');
  });

  test('is recorded in the audit trail', async () => {
    expect((await downloadFullExport())['audit-trail.csv']).toContain(
      'Ada Admin downloaded a full export',
    );
  });
});

describe('personal data', () => {
  async function downloadRecords() {
    const archive = await downloadArchive(worker, '/me/data');
    return JSON.parse(
      archive[`harbour-care-${agency.id.slice(0, 8)}/records.json`]!,
    );
  }

  test("holds one's accepted shifts but no draft", async () => {
    await createAcceptedAssignment(agency, worker);
    await assignMember(
      agency,
      await createShift(agency, { start: '2027-02-02T09:00:00.000Z' }),
      worker,
    );
    expect((await downloadRecords()).shifts).toMatchObject([
      { job: 'Carer', status: 'accepted', rate: '12.00' },
    ]);
  });

  test("holds one's own files but no colleague's", async () => {
    const upload = await uploadDocument(worker);
    await uploadDocument(await agency.addMember());
    const paths = Object.keys(await downloadArchive(worker, '/me/data'));
    expect(paths.filter((path) => path.endsWith('.pdf'))).toEqual([
      expect.stringContaining(upload.id),
    ]);
  });

  test('holds only the profile after removal', async () => {
    await uploadDocument(worker);
    await agency.admin.delete(`/members/${worker.id}`);
    expect(Object.keys(await downloadArchive(worker, '/me/data'))).toEqual([
      'account.json',
    ]);
  });

  test('is available to someone with no organisation', async () => {
    const user = await createUser(server);
    const archive = await downloadArchive(user, '/me/data');
    expect(JSON.parse(archive['account.json']!)).toMatchObject({
      email: user.email,
      memberships: [],
    });
  });
});
