import { siteRuleEndpoints } from '@rotaloom/core/contract/siteRules';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { createComplianceType } from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createLocation } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  createOfferedAssignment,
  createShift,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const REASON = 'Client complaint';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager' });
  worker = await agency.addMember();
});

async function assignShift(overrideReason?: string) {
  const shift = await createShift(agency);
  return manager.post('/assignments', {
    shiftId: shift.id,
    memberId: worker.id,
    overrideReason,
  });
}

describe("a location's extra type", () => {
  function setRequiredTypes(
    member: TestMember,
    requiredComplianceTypeIds: string[],
  ) {
    return member.patch(`/locations/${agency.locationId}/rules`, {
      requiredComplianceTypeIds,
    });
  }

  beforeEach(async () => {
    const type = await createComplianceType(agency, { name: 'Site induction' });
    await setRequiredTypes(agency.admin, [type.id]);
  });

  test('is asked of its workers', async () => {
    expect((await worker.get('/documents')).body).toMatchObject({
      items: [{ typeName: 'Site induction', neededFor: ['Elm House'] }],
    });
  });

  test('is not asked of a Manager who has no job', async () => {
    const officeManager = await agency.addMember({
      role: 'manager',
      jobIds: [],
    });
    expect((await officeManager.get('/documents')).body).toMatchObject({
      items: [],
    });
  });

  test('stops being asked of a member with no job who becomes a Manager', async () => {
    const member = await agency.addMember({ jobIds: [] });
    await agency.admin.patch(`/members/${member.id}`, { role: 'manager' });
    expect((await member.get('/documents')).body).toMatchObject({ items: [] });
  });

  test('is needed for its shifts', async () => {
    expect(await assignShift()).toMatchObject({
      status: 409,
      body: { reasons: ['compliance'] },
    });
  });

  test('stops being asked for once it is taken off', async () => {
    await setRequiredTypes(agency.admin, []);
    expect((await worker.get('/documents')).body).toMatchObject({ items: [] });
  });

  test('cannot be taken off by a Manager', async () => {
    expect((await setRequiredTypes(manager, [])).status).toBe(403);
  });
});

describe('a bar', () => {
  function createBar(actor = manager, memberId = worker.id) {
    return actor.call(siteRuleEndpoints.createBar, {
      params: { id: agency.locationId },
      body: { memberId, reason: REASON },
    });
  }

  test('makes the worker ineligible, even with an override', async () => {
    await createBar();
    expect(await assignShift('Nobody else is free')).toMatchObject({
      status: 409,
      body: { code: 'not_eligible' },
    });
  });

  test('stops an earlier offer being accepted, without showing the reason', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    await createBar();
    const response = await worker.post(`/assignments/${offer.id}/accept`);
    expect(response.status).toBe(409);
    expect(
      JSON.stringify([
        response.body,
        (await worker.get('/notifications')).body,
      ]),
    ).not.toContain(REASON);
  });

  test('cancels an upcoming assignment at the location', async () => {
    const assignment = await createAcceptedAssignment(agency, worker);
    await createBar();
    expect((await getAssignment(agency, assignment))?.status).toBe('cancelled');
  });

  test('notifies the worker of a cancellation without its cause', async () => {
    await createAcceptedAssignment(agency, worker);
    await createBar();
    expect(await listNotificationTexts(worker, 'shift_cancelled')).toEqual([
      'Your shift has been cancelled: Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    ]);
  });

  test('keeps work that has started', async () => {
    const assignment = await createAcceptedAssignment(agency, worker);
    await server.setTime(assignment.shift.start);
    await createBar();
    expect((await getAssignment(agency, assignment))?.status).toBe('accepted');
  });

  test('keeps an assignment at another location', async () => {
    const { id: locationId } = await createLocation(agency);
    await agency.admin.patch(`/members/${worker.id}`, {
      locationIds: [agency.locationId, locationId],
    });
    const assignment = await createAcceptedAssignment(agency, worker, {
      locationId,
    });
    await createBar();
    expect((await getAssignment(agency, assignment))?.status).toBe('accepted');
  });

  test('shows managers the reason', async () => {
    await createBar();
    expect(
      (await manager.get(`/locations/${agency.locationId}/bars`)).body,
    ).toMatchObject({
      items: [{ memberId: worker.id, reason: REASON }],
    });
  });

  test('cannot be added twice', async () => {
    await createBar();
    await expect(createBar()).rejects.toThrow('already_barred');
  });

  test('cannot be added by a Manager of other locations', async () => {
    await expect(
      createBar(await agency.addMember({ role: 'manager', locationIds: [] })),
    ).rejects.toThrow('403');
  });

  test('can be lifted', async () => {
    await manager.delete(`/bars/${(await createBar()).id}`);
    expect((await assignShift()).status).toBe(201);
  });

  test('on a Manager cannot be lifted by that Manager', async () => {
    const bar = await createBar(agency.admin, manager.id);
    expect((await manager.delete(`/bars/${bar.id}`)).status).toBe(403);
  });
});
