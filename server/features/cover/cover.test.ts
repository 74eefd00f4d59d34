import { coverEndpoints, type CoverQuery } from '@rotaloom/core/contract/cover';
import { weekOverviewEndpoints } from '@rotaloom/core/contract/weekOverview';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { requireComplianceType } from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createJob, createLocation } from '@rotaloom/test/people';
import {
  acceptAssignment,
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createPublishedShift,
  createShift,
  DEFAULT_WEEK_START,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { createTimeOff } from '@rotaloom/test/timeOff';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;
let otherLocationId: string;

beforeEach(async () => {
  agency = await createAgency(server);
  otherLocationId = (await createLocation(agency)).id;
  worker = await agency.addMember({
    displayName: 'Ann Reid',
    locationIds: [agency.locationId, otherLocationId],
  });
});

async function listCoverShifts(query: CoverQuery = {}, viewer = agency.admin) {
  return (await viewer.call(coverEndpoints.list, { query })).items;
}

describe('the cover board', () => {
  it('lists vacancies across locations, soonest first', async () => {
    await createPublishedShift(agency, { headcount: 2 });
    await createPublishedShift(agency, {
      locationId: otherLocationId,
      start: '2027-01-11T09:00:00.000Z',
    });
    expect(await listCoverShifts()).toMatchObject([
      { locationName: 'Oak Lodge', vacancyCount: 1 },
      { locationName: 'Elm House', vacancyCount: 2 },
    ]);
  });

  it("excludes another manager's locations", async () => {
    await createPublishedShift(agency, { locationId: otherLocationId });
    expect(
      await listCoverShifts({}, await agency.addMember({ role: 'manager' })),
    ).toEqual([]);
  });

  it('excludes a cancelled shift', async () => {
    await agency.admin.post(
      `/shifts/${(await createPublishedShift(agency)).id}/cancel`,
    );
    expect(await listCoverShifts()).toEqual([]);
  });

  it("includes a draft's vacancies only within 7 days", async () => {
    await createShift(agency);
    const { id } = await createShift(agency, {
      start: '2027-01-11T08:00:00.000Z',
    });
    expect(await listCoverShifts()).toMatchObject([
      { id, rotaStatus: 'draft' },
    ]);
  });

  it.each([
    ['2027-01-12T16:59:00Z', 1],
    ['2027-01-12T17:00:00Z', 0],
  ])(
    'at %s lists %i vacant shifts that end at 17:00',
    async (time, expectedCount) => {
      await createPublishedShift(agency);
      await server.setTime(time);
      expect(await listCoverShifts()).toHaveLength(expectedCount);
    },
  );

  it('shows who dropped out and why', async () => {
    const { id } = await createAcceptedAssignment(agency, worker);
    await worker.post(`/assignments/${id}/decline`, { reason: 'Unwell' });
    expect(await listCoverShifts({ issue: 'dropout' })).toMatchObject([
      {
        vacancyCount: 1,
        flaggedAssignments: [
          { issue: 'dropout', displayName: 'Ann Reid', reason: 'Unwell' },
        ],
      },
    ]);
  });

  it('shows a member released by sick leave as a dropout', async () => {
    await createAcceptedAssignment(agency, worker);
    await createTimeOff(agency.admin, { memberId: worker.id, kind: 'sick' });
    expect(await listCoverShifts({ issue: 'dropout' })).toMatchObject([
      { flaggedAssignments: [{ displayName: 'Ann Reid', reason: 'Time off' }] },
    ]);
  });

  it('does not show a draft released by time off as a dropout', async () => {
    await assignMember(agency, await createShift(agency), worker);
    await createTimeOff(agency.admin, { memberId: worker.id });
    await server.setTime('2027-01-11T09:00:00Z');
    expect(await listCoverShifts()).toMatchObject([{ flaggedAssignments: [] }]);
  });

  it('excludes a dropout who has been replaced', async () => {
    const { id, shift } = await createAcceptedAssignment(agency, worker);
    await worker.post(`/assignments/${id}/decline`, { reason: 'Unwell' });
    await assignMember(agency, shift, await agency.addMember());
    expect(await listCoverShifts()).toEqual([]);
  });

  it.each([
    ['2027-01-11T08:59:00Z', []],
    ['2027-01-11T09:00:00Z', [{ flaggedAssignments: [{ issue: 'overdue' }] }]],
  ])(
    'at %s flags an offer only within 24 hours of its start',
    async (time, expectedShifts) => {
      await createOfferedAssignment(agency, worker);
      await server.setTime(time);
      expect(await listCoverShifts()).toMatchObject(expectedShifts);
    },
  );

  it('flags a booking whose member lacks a document', async () => {
    await createAcceptedAssignment(agency, worker);
    await requireComplianceType(server, agency);
    expect(await listCoverShifts()).toMatchObject([
      {
        vacancyCount: 0,
        flaggedAssignments: [
          { issue: 'at_risk', missingTypeNames: ['First aid'] },
        ],
      },
    ]);
  });

  it('filters by date', async () => {
    await createPublishedShift(agency);
    const { id } = await createPublishedShift(agency, {
      start: '2027-01-13T09:00:00.000Z',
    });
    await createPublishedShift(agency, { start: '2027-01-14T09:00:00.000Z' });
    expect(
      await listCoverShifts({ from: '2027-01-13', to: '2027-01-13' }),
    ).toMatchObject([{ id }]);
  });

  it('filters by location', async () => {
    await createPublishedShift(agency);
    const { id } = await createPublishedShift(agency, {
      locationId: otherLocationId,
    });
    expect(
      await listCoverShifts({ locationId: otherLocationId }),
    ).toMatchObject([{ id }]);
  });

  it('filters by a job and its descendants', async () => {
    const parent = await createJob(agency, {
      payRate: '20.00',
      payUnit: 'hour',
    });
    const child = await createJob(agency, { parentId: parent.id });
    await createPublishedShift(agency);
    const { id } = await createPublishedShift(agency, { jobId: child.id });
    expect(await listCoverShifts({ jobId: parent.id })).toMatchObject([{ id }]);
  });

  it('counts each issue', async () => {
    await createOfferedAssignment(agency, worker, {
      headcount: 3,
      start: '2027-01-05T08:00:00.000Z',
    });
    await requireComplianceType(server, agency);
    expect(await agency.admin.call(coverEndpoints.countIssues)).toEqual({
      vacancy: 2,
      dropout: 0,
      overdue: 1,
      at_risk: 1,
    });
  });
});

describe('a nudge', () => {
  it('asks for a response to an offer', async () => {
    const { id } = await createOfferedAssignment(agency, worker);
    await agency.admin.post(`/assignments/${id}/nudge`);
    expect(await listNotificationTexts(worker, 'offer_reminder')).toEqual([
      'Please accept or decline Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    ]);
  });

  it('asks for a missing document', async () => {
    const { id } = await createAcceptedAssignment(agency, worker);
    await requireComplianceType(server, agency);
    await agency.admin.post(`/assignments/${id}/nudge`);
    expect(await listNotificationTexts(worker, 'document_requested')).toContain(
      'Please upload your First aid before your shift: Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    );
  });

  it('shows on the board', async () => {
    const { id } = await createOfferedAssignment(agency, worker, {
      start: '2027-01-05T08:00:00.000Z',
    });
    await agency.admin.post(`/assignments/${id}/nudge`);
    expect(await listCoverShifts()).toMatchObject([
      { flaggedAssignments: [{ nudgedAt: server.clock.getNow() }] },
    ]);
  });

  it.each([
    ['2027-01-04T09:29:00Z', 429],
    ['2027-01-04T09:30:00Z', 200],
  ])(
    'sent at 09:00 and repeated at %s returns %i',
    async (time, expectedStatus) => {
      const { id } = await createOfferedAssignment(agency, worker);
      await agency.admin.post(`/assignments/${id}/nudge`);
      await server.setTime(time);
      expect((await agency.admin.post(`/assignments/${id}/nudge`)).status).toBe(
        expectedStatus,
      );
    },
  );

  it('is rejected for a draft', async () => {
    const { id } = await assignMember(
      agency,
      await createShift(agency),
      worker,
    );
    expect(await agency.admin.post(`/assignments/${id}/nudge`)).toMatchObject({
      status: 409,
      body: { code: 'nudge_not_needed' },
    });
  });
});

describe('the week overview', () => {
  async function listLocationWeeks(weekStart = DEFAULT_WEEK_START) {
    return (
      await agency.admin.call(weekOverviewEndpoints.list, {
        query: { weekStart },
      })
    ).items;
  }

  async function draftAtBothLocations(): Promise<string[]> {
    await assignMember(agency, await createShift(agency), worker);
    await assignMember(
      agency,
      await createShift(agency, {
        locationId: otherLocationId,
        start: '2027-01-14T09:00:00.000Z',
      }),
      worker,
    );
    return [agency.locationId, otherLocationId];
  }

  it('shows the fill of every location', async () => {
    const { shift } = await createOfferedAssignment(agency, worker, {
      headcount: 5,
    });
    const colleague = await agency.addMember();
    await acceptAssignment(
      colleague,
      await assignMember(agency, shift, colleague),
    );
    expect(await listLocationWeeks()).toMatchObject([
      {
        locationName: 'Elm House',
        status: 'published',
        headcount: 5,
        draftCount: 0,
        offeredCount: 1,
        acceptedCount: 1,
      },
      { locationName: 'Oak Lodge', status: null, headcount: 0 },
    ]);
  });

  it('totals each upcoming week that has shifts', async () => {
    await draftAtBothLocations();
    await createPublishedShift(agency, { start: '2027-01-04T08:00:00.000Z' });
    await createShift(agency, { start: '2027-01-25T09:00:00.000Z' });
    expect(
      (await agency.admin.call(weekOverviewEndpoints.listUpcoming)).weeks,
    ).toMatchObject([
      {
        weekStart: '2027-01-04',
        headcount: 1,
        upcomingVacancyCount: 0,
        draftRotaCount: 0,
      },
      {
        weekStart: '2027-01-11',
        headcount: 2,
        draftCount: 2,
        draftRotaCount: 2,
      },
    ]);
  });

  it('copies last week at several locations', async () => {
    const locationIds = await draftAtBothLocations();
    await agency.admin.call(weekOverviewEndpoints.copyLastWeek, {
      body: { weekStart: '2027-01-18', locationIds, withPeople: true },
    });
    const expectedWeek = {
      status: 'draft',
      headcount: 1,
      draftCount: 1,
      hasPreviousShifts: true,
    };
    expect(await listLocationWeeks('2027-01-18')).toMatchObject([
      expectedWeek,
      expectedWeek,
    ]);
  });

  it('publishes several locations with one notification a member', async () => {
    const locationIds = await draftAtBothLocations();
    const result = await agency.admin.call(weekOverviewEndpoints.publish, {
      body: { weekStart: DEFAULT_WEEK_START, locationIds },
    });
    expect(result).toEqual({ rotaCount: 2, notifiedCount: 1, skipped: [] });
    expect(await listNotificationTexts(worker, 'rota_published')).toHaveLength(
      1,
    );
  });

  it("rejects a list that includes another manager's location", async () => {
    const manager = await agency.addMember({ role: 'manager' });
    const response = await manager.post('/week-overview/publish', {
      weekStart: DEFAULT_WEEK_START,
      locationIds: await draftAtBothLocations(),
    });
    expect(response.status).toBe(403);
  });
});

describe('expired offers', () => {
  const SHIFT_END = '2027-01-12T17:00:00Z';

  async function listExpiredOfferNames(viewer = agency.admin) {
    const { items } = await viewer.call(coverEndpoints.listExpiredOffers, {
      query: { weekStart: DEFAULT_WEEK_START },
    });
    return items.flatMap((shift) => shift.displayNames);
  }

  it.each([
    ['2027-01-12T16:59:00Z', []],
    [SHIFT_END, ['Ann Reid']],
  ])(
    'at %s lists %j for a shift that ends at 17:00',
    async (time, expectedNames) => {
      await createOfferedAssignment(agency, worker);
      await server.setTime(time);
      expect(await listExpiredOfferNames()).toEqual(expectedNames);
    },
  );

  it('excludes an offer once the work is recorded', async () => {
    const { id } = await createOfferedAssignment(agency, worker);
    await server.setTime(SHIFT_END);
    await agency.admin.post(`/assignments/${id}/accept`, {
      reason: 'Signed in on paper',
    });
    expect(await listExpiredOfferNames()).toEqual([]);
  });

  it("excludes another manager's locations", async () => {
    const manager = await agency.addMember({
      role: 'manager',
      locationIds: [otherLocationId],
    });
    await createOfferedAssignment(agency, worker);
    await server.setTime(SHIFT_END);
    expect(await listExpiredOfferNames(manager)).toEqual([]);
  });
});
