import { createAgency, generateEmail } from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  createJob,
  createLocation,
  getMember,
  listAuditEntries,
} from '@rotaloom/test/people';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();

/** The Manager and the worker share Elm House. The other worker has only the other location. */
async function createTeam() {
  const agency = await createAgency(server);
  const { id: otherLocationId } = await createLocation(agency);
  return {
    agency,
    otherLocationId,
    manager: await agency.addMember({ role: 'manager', displayName: 'Mo' }),
    worker: await agency.addMember(),
    otherWorker: await agency.addMember({
      displayName: 'Cy',
      locationIds: [otherLocationId],
    }),
  };
}

describe.each(['worker', 'manager'] as const)("a %s's own record", (role) => {
  test('name, phone and availability can be edited', async () => {
    const agency = await createAgency(server);
    const member = await agency.addMember({ role });
    const changes = {
      displayName: 'Amara',
      phone: '+44 7700 900123',
      unavailable: [{ weekday: 3, start: '18:00', end: '06:00' }],
    };

    const { body } = await member.patch(`/members/${member.id}`, changes);

    expect(body).toMatchObject(changes);
  });

  test.each([
    { role: 'admin' },
    { email: 'moved@example.test' },
    { jobIds: [] },
    { locationIds: [] },
    { payrollId: '007' },
    { maxWeeklyHours: 60 },
    { optedOut: true },
  ])('%j is forbidden', async (changes) => {
    const agency = await createAgency(server);
    const member = await agency.addMember({ role });

    const { status } = await member.patch(`/members/${member.id}`, changes);

    expect(status).toBe(403);
  });

  test('fields sent back unchanged need no permission', async () => {
    const agency = await createAgency(server);
    const member = await agency.addMember({ role });
    const record = await getMember(agency, member);

    const { body } = await member.patch(`/members/${member.id}`, {
      ...record,
      phone: '07700 900123',
    });

    expect(body).toMatchObject({ phone: '07700 900123' });
  });
});

test('a worker cannot read a colleague', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const colleague = await agency.addMember();

  expect((await worker.get(`/members/${colleague.id}`)).status).toBe(403);
  expect((await worker.patch(`/members/${colleague.id}`, {})).status).toBe(403);
});

describe('a Manager', () => {
  test("edits a worker's jobs and hours", async () => {
    const { manager, worker } = await createTeam();
    const changes = { jobIds: [], maxWeeklyHours: 20, optedOut: true };

    const { body } = await manager.patch(`/members/${worker.id}`, changes);

    expect(body).toMatchObject(changes);
  });

  test.each([{ role: 'manager' }, { email: generateEmail() }])(
    "cannot change a worker's role or address (%#)",
    async (changes) => {
      const { manager, worker } = await createTeam();

      expect(
        (await manager.patch(`/members/${worker.id}`, changes)).status,
      ).toBe(403);
    },
  );

  test('cannot edit another Manager', async () => {
    const { agency, manager } = await createTeam();
    const colleague = await agency.addMember({ role: 'manager' });

    expect(
      (await manager.patch(`/members/${colleague.id}`, { phone: '1' })).status,
    ).toBe(403);
  });

  test('cannot read a worker of another location', async () => {
    const { manager, otherWorker } = await createTeam();

    expect((await manager.get(`/members/${otherWorker.id}`)).status).toBe(403);
  });

  test('cannot add a location that they do not manage', async () => {
    const { agency, manager, worker, otherLocationId } = await createTeam();

    const { status } = await manager.patch(`/members/${worker.id}`, {
      locationIds: [agency.locationId, otherLocationId],
    });

    expect(status).toBe(403);
  });

  test('cannot remove a location that they do not manage', async () => {
    const { agency, manager, otherLocationId } = await createTeam();
    const worker = await agency.addMember({
      locationIds: [agency.locationId, otherLocationId],
    });

    const { status } = await manager.patch(`/members/${worker.id}`, {
      locationIds: [agency.locationId],
    });

    expect(status).toBe(403);
  });
});

describe('adding to many', () => {
  test('existing jobs and locations are kept', async () => {
    const { agency, worker, otherWorker, otherLocationId } = await createTeam();
    const job = await createJob(agency, { name: 'Nurse' });

    await agency.admin.post('/members/add-to-many', {
      memberIds: [worker.id, otherWorker.id],
      jobIds: [job.id],
      locationIds: [otherLocationId],
    });

    expect(await getMember(agency, worker)).toMatchObject({
      jobs: [{ name: 'Carer' }, { name: 'Nurse' }],
      locations: [{ name: 'Elm House' }, { name: 'Oak Lodge' }],
    });
  });

  test('one person outside the Manager’s locations rejects the whole request', async () => {
    const { agency, manager, worker, otherWorker } = await createTeam();
    const job = await createJob(agency);

    const { status } = await manager.post('/members/add-to-many', {
      memberIds: [worker.id, otherWorker.id],
      jobIds: [job.id],
    });

    expect(status).toBe(403);
    expect((await getMember(agency, worker)).jobIds).toEqual([agency.jobId]);
  });
});

describe('borrowing', () => {
  test("it adds the Manager's location to a worker from elsewhere", async () => {
    const { agency, manager, otherWorker } = await createTeam();

    const { body } = await manager.post(`/members/${otherWorker.id}/borrow`, {
      locationId: agency.locationId,
    });

    expect(body).toMatchObject({
      locations: [{ name: 'Elm House' }, { name: 'Oak Lodge' }],
    });
  });

  test('it is audited and the Admins are notified', async () => {
    const { agency, manager, otherWorker } = await createTeam();

    await manager.post(`/members/${otherWorker.id}/borrow`, {
      locationId: agency.locationId,
    });

    expect(
      await listNotificationTexts(agency.admin, 'member_borrowed'),
    ).toEqual(['Mo borrowed Cy for Elm House.']);
    expect(
      await listAuditEntries(server, agency, 'member.borrowed'),
    ).toMatchObject([{ actorId: manager.id, memberId: otherWorker.id }]);
  });

  test('a Manager cannot borrow for another location', async () => {
    const { manager, worker, otherLocationId } = await createTeam();

    expect(
      (
        await manager.post(`/members/${worker.id}/borrow`, {
          locationId: otherLocationId,
        })
      ).status,
    ).toBe(403);
  });

  test('a Manager cannot borrow another Manager', async () => {
    const { agency, manager, otherLocationId } = await createTeam();
    const colleague = await agency.addMember({
      role: 'manager',
      locationIds: [otherLocationId],
    });

    expect(
      (
        await manager.post(`/members/${colleague.id}/borrow`, {
          locationId: agency.locationId,
        })
      ).status,
    ).toBe(403);
  });
});
