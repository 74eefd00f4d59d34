import { randomUUID } from 'node:crypto';
import type { Upload } from '@rotaloom/core/contract/uploads';
import {
  createAgency,
  generateEmail,
  type Agency,
} from '@rotaloom/test/agency';
import {
  assignDocument,
  submitApprovedUpload,
  submitUpload,
} from '@rotaloom/test/documents';
import { getMember, inviteMember } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { runNightlyJobAt, startTestServer } from '@rotaloom/test/testServer';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { deleteOrphanFiles, getFileKey } from '../documents/storage';

const server = await startTestServer();

/** Searches every column of every table, so that a new table cannot escape erasure unnoticed. */
async function listTablesContaining(text: string): Promise<string[]> {
  const tables = await server.db.introspection.getTables();
  const tableNames = [];
  for (const { name } of tables.filter(({ schema }) => schema === 'public')) {
    const { rows } =
      await sql`select 1 from ${sql.table(name)} as record where strpos(record::text, ${text}) > 0`.execute(
        server.db,
      );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

function hasFile(agency: Agency, upload: Upload): Promise<boolean> {
  return server.services.files.exists(getFileKey(agency.id, upload.fileId!));
}

/** A worker with a worked shift, documents, notifications, unsent mail and a stored idempotent response. */
async function createWorkerWithHistory() {
  const agency = await createAgency(server);
  await agency.addMember({ role: 'manager' });
  const details = {
    displayName: `Amara ${randomUUID()}`,
    phone: randomUUID(),
    payrollId: randomUUID(),
  };
  const worker = await agency.addMember(details);
  await agency.admin.post(
    `/members/${worker.id}/send-invitation`,
    {},
    { 'Idempotency-Key': 'resend' },
  );
  const assignment = await createAcceptedAssignment(agency, worker);
  const document = await assignDocument(agency, worker);
  const approvedUpload = await submitApprovedUpload(agency, document.id);
  const pendingUpload = await submitUpload(worker, document.id);
  await server.setTime('2027-02-01T09:00Z');
  return { agency, worker, details, assignment, approvedUpload, pendingUpload };
}

describe('deleting an account', () => {
  test('its sessions end', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();

    expect((await worker.delete('/me')).status).toBe(204);
    expect((await worker.get('/me/organisations')).status).toBe(401);
  });

  test('the person is removed from every organisation', async () => {
    const first = await createAgency(server);
    const second = await createAgency(server);
    const firstMember = await first.addMember();
    const secondMember = await second.addMember({ email: firstMember.email });

    await firstMember.delete('/me');

    expect((await getMember(first, firstMember)).status).toBe('removed');
    expect((await getMember(second, secondMember)).status).toBe('removed');
  });

  test('being the last Admin of one organisation leaves the other memberships intact', async () => {
    const first = await createAgency(server);
    const second = await createAgency(server);
    const worker = await second.addMember({ email: first.admin.email });

    await worker.delete('/me');

    expect(await getMember(second, worker)).toMatchObject({
      status: 'active',
      email: worker.email,
    });
  });

  test('the last Admin can do so after closing the organisation', async () => {
    const { admin } = await createAgency(server);
    await admin.post('/organisation/close', { name: 'Harbour Care' });

    expect((await admin.delete('/me')).status).toBe(204);
  });

  test('no table keeps the e-mail address or phone number', async () => {
    const { worker, details } = await createWorkerWithHistory();

    await worker.delete('/me');

    expect(await listTablesContaining(worker.email)).toEqual([]);
    expect(await listTablesContaining(details.phone)).toEqual([]);
  });

  test('only approved files are kept', async () => {
    const { agency, worker, approvedUpload, pendingUpload } =
      await createWorkerWithHistory();

    await worker.delete('/me');
    await deleteOrphanFiles(server.services);

    expect(await hasFile(agency, approvedUpload)).toBe(true);
    expect(await hasFile(agency, pendingUpload)).toBe(false);
  });

  test('a stalled file store does not delay the response', async () => {
    const { worker } = await createWorkerWithHistory();
    const deleteFile = vi
      .spyOn(server.services.files, 'delete')
      .mockReturnValue(new Promise(() => {}));
    onTestFinished(() => deleteFile.mockRestore());

    expect((await worker.delete('/me')).status).toBe(204);
  });
});

describe('the nightly job', () => {
  test('approved files are erased 2 years after removal', async () => {
    const { agency, worker, approvedUpload } = await createWorkerWithHistory();
    await agency.admin.delete(`/members/${worker.id}`);

    await runNightlyJobAt(server, '2029-02-01T08:59Z');
    expect(await hasFile(agency, approvedUpload)).toBe(true);
    await runNightlyJobAt(server, '2029-02-01T09:00Z');
    expect(await hasFile(agency, approvedUpload)).toBe(false);
  });

  test('the name and payroll id are kept for 6 years', async () => {
    const { agency, worker, details } = await createWorkerWithHistory();
    await worker.delete('/me');

    await runNightlyJobAt(server, '2033-02-01T08:59Z');

    expect(await getMember(agency, worker)).toMatchObject({
      ...details,
      phone: null,
    });
  });

  test('after 6 years no table identifies a removed person', async () => {
    const { agency, worker, details } = await createWorkerWithHistory();
    await agency.admin.delete(`/members/${worker.id}`);

    await runNightlyJobAt(server, '2033-02-01T09:00Z');

    for (const text of Object.values(details))
      expect(await listTablesContaining(text)).toEqual([]);
  });

  test('a shorter retention setting also reaches recent notifications and stored responses', async () => {
    const { agency, worker, details } = await createWorkerWithHistory();
    await agency.admin.patch('/organisation', { nameRetentionYears: 0 });
    await agency.admin.delete(`/members/${worker.id}`);
    expect(await listTablesContaining(details.displayName)).toEqual([
      'idempotency_keys',
      'members',
      'notifications',
    ]);

    await server.runNightlyJob();

    expect(await listTablesContaining(details.displayName)).toEqual([]);
  });

  test('after 6 years no table keeps a reason given about the person', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    const assignment = await createAcceptedAssignment(agency, worker);
    const reason = `Unwell ${randomUUID()}`;
    await worker.post(`/assignments/${assignment.id}/decline`, { reason });
    await agency.admin.delete(`/members/${worker.id}`);
    expect(await listTablesContaining(reason)).toContain('assignments');

    await runNightlyJobAt(server, '2033-02-01T09:00Z');

    expect(await listTablesContaining(reason)).toEqual([]);
  });

  test('worked shifts remain under an anonymous name', async () => {
    const { agency, worker, assignment } = await createWorkerWithHistory();
    await worker.delete('/me');

    await runNightlyJobAt(server, '2033-02-01T09:00Z');

    expect(await getAssignment(agency, assignment)).toMatchObject({
      status: 'accepted',
      displayName: 'Former member',
      rateSnapshot: '12.00',
    });
  });

  test('a person who was invited again is not erased', async () => {
    const { agency, worker, approvedUpload } = await createWorkerWithHistory();
    await agency.admin.delete(`/members/${worker.id}`);
    await inviteMember(agency, { email: worker.email });

    await runNightlyJobAt(server, '2034-01-01T09:00Z');

    expect(await hasFile(agency, approvedUpload)).toBe(true);
  });

  test('a closed organisation is erased with its files after 30 days', async () => {
    const { agency, approvedUpload } = await createWorkerWithHistory();
    await agency.admin.post('/organisation/close', { name: 'Harbour Care' });

    await runNightlyJobAt(server, '2027-03-03T09:00Z');

    expect(await listTablesContaining(agency.id)).toEqual([]);
    expect(await hasFile(agency, approvedUpload)).toBe(false);
  });

  test('the address of an invitee who never signed in is erased with the organisation', async () => {
    const agency = await createAgency(server);
    const email = generateEmail();
    await inviteMember(agency, { email });
    await agency.admin.post('/organisation/close', { name: 'Harbour Care' });

    await runNightlyJobAt(server, '2027-03-01T09:00Z');

    expect(await listTablesContaining(email)).toEqual([]);
  });
});
