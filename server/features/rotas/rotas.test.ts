import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { grantDocument, requireComplianceType } from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createLocation } from '@rotaloom/test/people';
import {
  acceptAssignment,
  assignMember,
  createAcceptedAssignment,
  createPublishedShift,
  createRota,
  createShift,
  getAssignment,
  getRota,
  publishRota,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember({ displayName: 'Wendy' });
});

describe('creating a rota', () => {
  const postRota = (weekStart: string) =>
    agency.admin.post('/rotas', { locationId: agency.locationId, weekStart });

  test('a week must start on a Monday', async () => {
    expect(await postRota('2027-01-12')).toMatchObject({
      status: 400,
      body: { errors: { weekStart: 'A week starts on a Monday' } },
    });
  });

  test('a location has one rota a week, even for simultaneous requests', async () => {
    const responses = await Promise.all([
      postRota('2027-01-11'),
      postRota('2027-01-11'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('an archived location takes no new rota', async () => {
    await agency.admin.patch(`/locations/${agency.locationId}`, {
      archived: true,
    });
    expect((await postRota('2027-01-11')).body.code).toBe('location_archived');
  });
});

describe('cost', () => {
  async function assignNineHourDays(days: number[], locationId?: string) {
    for (const day of days) {
      const shift = await createShift(agency, {
        locationId,
        start: `2027-01-${day}T08:00:00Z`,
        end: `2027-01-${day}T17:00:00Z`,
      });
      await assignMember(agency, shift, worker);
    }
    return createRota(agency, { locationId });
  }

  test('an accepted assignment keeps its rate while a vacancy takes the new one', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker, {
      headcount: 2,
    });
    await agency.admin.patch(`/jobs/${agency.jobId}`, { payRate: '13.00' });
    expect(await getRota(agency, shift.rotaId)).toMatchObject({
      cost: '200.00',
      shifts: [{ assignments: [{ rateSnapshot: '12.00' }] }],
    });
  });

  test('workers on one shift are each costed at the rate that they accepted', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker, {
      headcount: 3,
    });
    await agency.admin.patch(`/jobs/${agency.jobId}`, { payRate: '13.00' });
    for (const colleague of [
      await agency.addMember(),
      await agency.addMember(),
    ])
      await acceptAssignment(
        colleague,
        await assignMember(agency, shift, colleague),
      );
    await agency.admin.patch(`/jobs/${agency.jobId}`, { payRate: '20.00' });
    expect((await getRota(agency, shift.rotaId)).cost).toBe('304.00');
  });

  test('the rate of a worker who dropped out is ignored', async () => {
    const { id, shift } = await createAcceptedAssignment(agency, worker);
    await worker.post(`/assignments/${id}/decline`, { reason: 'Ill' });
    await agency.admin.patch(`/jobs/${agency.jobId}`, { payRate: '13.00' });
    expect((await getRota(agency, shift.rotaId)).cost).toBe('104.00');
  });

  test('five 9-hour shifts at a multiplier of 1.5 show 30.00 of overtime beside the cost', async () => {
    await agency.admin.patch(`/jobs/${agency.jobId}`, {
      overtimeMultiplier: '1.5',
    });
    const rota = await assignNineHourDays([11, 12, 13, 14, 15]);
    expect(await getRota(agency, rota.id)).toMatchObject({
      cost: '540.00',
      overtimeEstimate: '30.00',
    });
  });

  test('overtime counts every location and falls on the rota of the last hours', async () => {
    const oakLodge = await createLocation(agency);
    await agency.admin.patch(`/jobs/${agency.jobId}`, {
      overtimeMultiplier: '1.5',
    });
    await agency.admin.patch(`/members/${worker.id}`, {
      locationIds: [agency.locationId, oakLodge.id],
    });
    const lastRota = await assignNineHourDays([15], oakLodge.id);
    const firstRota = await assignNineHourDays([11, 12, 13, 14]);
    expect((await getRota(agency, firstRota.id)).overtimeEstimate).toBe('0.00');
    expect((await getRota(agency, lastRota.id)).overtimeEstimate).toBe('30.00');
  });

  test('a cancelled shift costs nothing', async () => {
    const shift = await createShift(agency);
    await agency.admin.post(`/shifts/${shift.id}/cancel`);
    expect((await getRota(agency, shift.rotaId)).cost).toBe('0.00');
  });
});

describe('publishing', () => {
  async function createTwoDrafts() {
    await assignMember(agency, await createShift(agency), worker);
    await assignMember(
      agency,
      await createShift(agency, { start: '2027-01-14T09:00:00Z' }),
      worker,
    );
    return createRota(agency);
  }

  test('it offers every draft', async () => {
    const { id } = await createTwoDrafts();
    const offeredShift = { assignments: [{ status: 'offered' }] };
    expect(await publishRota(agency, id)).toMatchObject({
      status: 'published',
      publishedAt: server.clock.getNow(),
      notifiedCount: 1,
      skipped: [],
      shifts: [offeredShift, offeredShift],
    });
  });

  test('a worker gets one notification, however many shifts and publishes', async () => {
    const { id } = await createTwoDrafts();
    await Promise.all([publishRota(agency, id), publishRota(agency, id)]);
    expect(await listNotificationTexts(worker, 'rota_published')).toEqual([
      'You have 2 new shifts to accept or decline:\nCarer at Elm House, Tue 12 Jan, 09:00–17:00\nCarer at Elm House, Thu 14 Jan, 09:00–17:00',
    ]);
  });

  test.each([
    [
      '2027-01-13T09:00:00Z',
      'You have a new shift to accept or decline: Carer at Elm House, Thu 14 Jan, 09:00–17:00.',
    ],
    [
      '2027-01-15T09:00:00Z',
      'You are on the rota for work that has already ended. If you did it, ask your manager to record it.',
    ],
  ])(
    'at %s a worker is not asked to accept a shift that has ended',
    async (time, expectedText) => {
      const { id } = await createTwoDrafts();
      await server.setTime(time);
      await publishRota(agency, id);
      expect(await listNotificationTexts(worker, 'rota_published')).toEqual([
        expectedText,
      ]);
    },
  );

  test('the draft of a worker who became ineligible stays a draft and is reported', async () => {
    const shift = await createShift(agency);
    await assignMember(agency, shift, worker);
    await requireComplianceType(server, agency);
    expect(await publishRota(agency, shift.rotaId)).toMatchObject({
      shifts: [{ assignments: [{ status: 'draft' }] }],
      skipped: [
        {
          memberId: worker.id,
          detail: 'Wendy cannot work this shift. No approved First aid.',
        },
      ],
    });
  });

  test('assignments made during a publish are all offered', async () => {
    const shift = await createShift(agency, { headcount: 8 });
    const members = await Promise.all(
      Array.from({ length: 8 }, () => agency.addMember()),
    );
    await Promise.all([
      publishRota(agency, shift.rotaId),
      ...members.map((member) => assignMember(agency, shift, member)),
    ]);
    const { shifts } = await getRota(agency, shift.rotaId);
    expect(shifts[0].assignments.map(({ status }) => status)).toEqual(
      Array(8).fill('offered'),
    );
  });
});

test('a booking is flagged when a required document will not be valid on its date', async () => {
  const assignment = await createAcceptedAssignment(agency, worker);
  const { id: typeId } = await requireComplianceType(server, agency);
  await grantDocument(server, agency, {
    memberId: worker.id,
    typeId,
    expiresOn: '2027-01-11',
  });
  expect(await getAssignment(agency, assignment)).toMatchObject({
    status: 'accepted',
    atRiskTypeNames: ['First aid'],
  });
});

describe('removing shifts', () => {
  const removeShift = ({ id, rotaId }: { id: string; rotaId: string }) =>
    agency.admin.post(`/rotas/${rotaId}/remove-shifts`, { shiftIds: [id] });

  test('a staffed shift of a draft rota is deleted', async () => {
    const shift = await createShift(agency);
    await assignMember(agency, shift, worker);
    expect((await removeShift(shift)).body.shifts).toEqual([]);
  });

  test('a shift of a published rota cannot be deleted', async () => {
    expect(
      (await removeShift(await createPublishedShift(agency))).body.code,
    ).toBe('rota_published');
  });
});
