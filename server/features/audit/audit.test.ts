import {
  auditEndpoints,
  type AuditFilter,
} from '@rotaloom/core/contract/audit';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { assignDocument, submitUpload } from '@rotaloom/test/documents';
import {
  createAcceptedAssignment,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({
    role: 'manager',
    displayName: 'Max Manager',
  });
  worker = await agency.addMember({ displayName: 'Wen Worker' });
  const upload = await submitUpload(
    worker,
    (await assignDocument(agency, worker)).id,
  );
  await manager.post(`/uploads/${upload.id}/reject`, { reason: 'Blurred' });
});

async function listTexts(query: AuditFilter = {}) {
  const { items } = await agency.admin.call(auditEndpoints.list, { query });
  return items.map((entry) => entry.text);
}

test('the trail is in plain sentences, newest first', async () => {
  expect(await listTexts({ category: 'documents' })).toEqual([
    'Max Manager rejected First aid for Wen Worker',
    'Wen Worker uploaded First aid',
    'Ada Admin asked Wen Worker for First aid',
    'Ada Admin added the compliance type First aid',
  ]);
});

test('an entry records who, when and why', async () => {
  const { items } = await agency.admin.call(auditEndpoints.list);
  expect(items[0]).toMatchObject({
    actorId: manager.id,
    createdAt: expect.stringMatching(/^2027-01-04T09:00/),
    reason: 'Blurred',
  });
});

test('names are joined on reading, and are never read as placeholders', async () => {
  await worker.patch(`/members/${worker.id}`, {
    displayName: 'Wen {member} $&',
  });
  expect(await listTexts()).toContain('Wen {member} $& uploaded First aid');
});

test('a shift is named by its job, location and local time', async () => {
  await createShift(agency, { start: '2027-07-06T08:00:00.000Z' });
  expect(await listTexts()).toContain(
    'Ada Admin added the Carer shift at Elm House (Tue 6 Jul, 09:00–17:00)',
  );
});

describe('filters', () => {
  test('by actor', async () => {
    expect(await listTexts({ actorId: worker.id })).toEqual([
      'Wen Worker uploaded First aid',
      'Wen Worker joined',
    ]);
  });

  test('by the person concerned', async () => {
    expect(await listTexts({ memberId: manager.id })).toEqual([
      'Max Manager joined',
      'Ada Admin invited Max Manager as Manager',
    ]);
  });

  test('by category', async () => {
    await createShift(agency);
    expect(await listTexts({ category: 'documents' })).toHaveLength(4);
  });

  test('by location', async () => {
    await manager.post(`/locations/${agency.locationId}/bars`, {
      memberId: worker.id,
      reason: 'Late',
    });
    expect(await listTexts({ locationId: agency.locationId })).toEqual([
      'Max Manager barred Wen Worker from Elm House',
      'Ada Admin added the location Elm House',
    ]);
  });

  test("by date in the organisation's zone", async () => {
    await server.setTime('2027-06-30T23:30:00Z');
    await agency.admin.post('/compliance-types', { name: 'DBS' });
    expect(await listTexts({ from: '2027-07-01', to: '2027-07-01' })).toEqual([
      'Ada Admin added the compliance type DBS',
    ]);
  });
});

describe('history', () => {
  test("a shift's history holds its own entries only", async () => {
    const { shiftId } = await createAcceptedAssignment(agency, worker);
    expect(
      (await manager.get(`/shifts/${shiftId}/history`)).body,
    ).toMatchObject({
      items: [
        { text: 'Wen Worker accepted this shift' },
        { text: 'Ada Admin offered this shift to Wen Worker' },
        { text: 'Ada Admin added this shift' },
      ],
    });
  });

  test("a person's history hides other locations from a Manager", async () => {
    const location = await agency.admin.call(locationEndpoints.create, {
      body: { name: 'Oak Lodge' },
    });
    await agency.admin.post(`/locations/${location.id}/bars`, {
      memberId: worker.id,
      reason: 'Late',
    });
    expect(
      (await agency.admin.get(`/members/${worker.id}/history`)).body,
    ).toMatchObject({ total: 6 });
    expect(
      (await manager.get(`/members/${worker.id}/history`)).body,
    ).toMatchObject({ total: 5 });
  });

  test('a Manager of other locations reads neither', async () => {
    const otherManager = await agency.addMember({
      role: 'manager',
      locationIds: [],
    });
    const shift = await createShift(agency);
    expect((await otherManager.get(`/shifts/${shift.id}/history`)).status).toBe(
      403,
    );
    expect(
      (await otherManager.get(`/members/${worker.id}/history`)).status,
    ).toBe(403);
  });
});

describe('the database', () => {
  test.each([
    "update audit_entries set reason = 'Edited'",
    'update audit_entries set actor_id = null, reason = null',
    "update audit_entries set created_at = '2020-01-01'",
    'delete from audit_entries',
    'truncate audit_entries',
  ])('rejects %s', async (statement) => {
    await expect(sql.raw(statement).execute(server.db)).rejects.toThrow(
      /audit/i,
    );
  });

  test('lets erasure blank a reason', async () => {
    await server.db
      .updateTable('auditEntries')
      .set({ reason: null })
      .where('orgId', '=', agency.id)
      .execute();
    expect(
      (await agency.admin.call(auditEndpoints.list)).items[0],
    ).toMatchObject({ action: 'document.rejected', reason: null });
  });
});
