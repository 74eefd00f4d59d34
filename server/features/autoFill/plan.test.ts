import { autoFillEndpoints } from '@rotaloom/core/contract/autoFills';
import { createAgency, type Agency } from '@rotaloom/test/agency';
import { createPlan, getAutoFill } from '@rotaloom/test/autoFill';
import { grantDocument, requireComplianceType } from '@rotaloom/test/documents';
import { createJob, createLocation } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { createTimeOff } from '@rotaloom/test/timeOff';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
let agency: Agency;

beforeEach(async () => {
  agency = await createAgency(server);
});

async function listUnfilledShifts() {
  const { id } = await createPlan(server, agency.admin);
  return (
    await agency.admin.call(autoFillEndpoints.listUnfilledShifts, {
      params: { id },
    })
  ).items;
}

/** One shift a day from Monday to Friday, starting at 08:00. */
async function createWeekdayShifts(endTime: string): Promise<void> {
  for (const day of [11, 12, 13, 14, 15])
    await createShift(agency, {
      start: `2027-01-${day}T08:00:00.000Z`,
      end: `2027-01-${day}T${endTime}:00.000Z`,
    });
}

describe('a plan', () => {
  it('fills only the headcount that existing assignments leave', async () => {
    const assignee = await agency.addMember();
    const { id: memberId } = await agency.addMember();
    const shift = await createShift(agency, { headcount: 2 });
    await assignMember(agency, shift, assignee);
    expect(await createPlan(server, agency.admin)).toMatchObject({
      status: 'ready',
      progress: 1,
      proposals: [{ shiftId: shift.id, memberId }],
      totals: {
        headcount: 2,
        assignedCount: 1,
        proposalCount: 1,
        unfilledCount: 0,
        requiredMinutes: 960,
        assignedMinutes: 480,
      },
    });
  });

  it("covers only the manager's own locations by default", async () => {
    const { id: locationId } = await createLocation(agency);
    await agency.addMember({ locationIds: [agency.locationId, locationId] });
    const manager = await agency.addMember({ role: 'manager', jobIds: [] });
    const { id: shiftId } = await createShift(agency);
    await createShift(agency, {
      locationId,
      start: '2027-01-14T09:00:00.000Z',
    });
    expect((await createPlan(server, manager)).proposals).toMatchObject([
      { shiftId },
    ]);
  });

  it('keeps the 48-hour average of a later week that is already booked', async () => {
    await server.setTime('2027-01-11T00:00:00Z');
    const member = await agency.addMember();
    for (const day of [18, 19, 20, 21, 22]) {
      const laterShift = await createShift(agency, {
        start: `2027-01-${day}T08:00:00.000Z`,
        end: `2027-01-${day}T20:00:00.000Z`,
      });
      await assignMember(agency, laterShift, member);
    }
    await createWeekdayShifts('20:00');
    expect((await createPlan(server, agency.admin)).proposals).toHaveLength(3);
  });

  it('leaves out a shift that has started', async () => {
    await agency.addMember();
    await createShift(agency);
    await server.setTime('2027-01-12T09:00:00Z');
    expect(await createPlan(server, agency.admin)).toMatchObject({
      status: 'ready',
      proposals: [],
      totals: { headcount: 0, cost: '0.00' },
    });
  });

  it('prefers the member who has worked at the location recently', async () => {
    await agency.addMember();
    const regular = await agency.addMember();
    await agency.addMember();
    await createAcceptedAssignment(agency, regular, {
      start: '2027-01-05T09:00:00.000Z',
    });
    await createShift(agency);
    expect((await createPlan(server, agency.admin)).proposals).toMatchObject([
      { memberId: regular.id },
    ]);
  });
});

describe('an unfilled shift', () => {
  it('counts the qualified members by reason, and suggests a remedy', async () => {
    const cappedMembers = [
      await agency.addMember({ maxWeeklyHours: 7 }),
      await agency.addMember({ maxWeeklyHours: 7 }),
    ];
    const nonCompliantMember = await agency.addMember({
      displayName: 'Bo Costa',
    });
    const { id: typeId } = await requireComplianceType(server, agency);
    for (const { id: memberId } of cappedMembers)
      await grantDocument(server, agency, { memberId, typeId });
    await grantDocument(server, agency, {
      memberId: nonCompliantMember.id,
      typeId,
      expiresOn: '2027-01-11',
    });
    await createShift(agency);
    expect(await listUnfilledShifts()).toMatchObject([
      {
        unfilledCount: 1,
        explanation: '3 qualified: 2 at their cap, 1 with First aid expired',
        suggestion: 'Get Bo Costa’s documents up to date.',
      },
    ]);
  });

  it('is not given to a member on time off', async () => {
    await createTimeOff(agency.admin, {
      memberId: (await agency.addMember()).id,
    });
    await createShift(agency);
    expect(await listUnfilledShifts()).toMatchObject([
      { explanation: '1 qualified: 1 on time off' },
    ]);
  });

  it('is not given to an unavailable member', async () => {
    await agency.addMember({
      unavailable: [{ weekday: 2, start: '16:00', end: '18:00' }],
    });
    await createShift(agency);
    expect(await listUnfilledShifts()).toMatchObject([
      { explanation: '1 qualified: 1 unavailable' },
    ]);
  });

  it('is not given to a member who declined it', async () => {
    const worker = await agency.addMember();
    await worker.post(
      `/assignments/${(await createOfferedAssignment(agency, worker)).id}/decline`,
    );
    expect(await listUnfilledShifts()).toMatchObject([
      { explanation: '1 qualified: 1 turned it down' },
    ]);
  });

  it.each([
    ['previous', '2027-01-10T14:00:00.000Z', '2027-01-11T06:00:00.000Z'],
    ['next', '2027-01-18T06:00:00.000Z', '2027-01-17T14:00:00.000Z'],
  ])(
    'is not given to a member who needs rest from the %s week',
    async (_week, bookedStart, start) => {
      await createAcceptedAssignment(agency, await agency.addMember(), {
        start: bookedStart,
      });
      await createShift(agency, { start });
      expect(await listUnfilledShifts()).toMatchObject([
        { explanation: '1 qualified: 1 needing rest' },
      ]);
    },
  );

  it('is not given to a member whom the other proposals take to the 48-hour average', async () => {
    await server.setTime('2027-01-11T00:00:00Z');
    await agency.addMember();
    await createWeekdayShifts('20:00');
    expect(await listUnfilledShifts()).toMatchObject([
      { explanation: '1 qualified: 1 at the 48-hour average' },
    ]);
  });

  it('says so when nobody has the job', async () => {
    await agency.addMember();
    await createShift(agency, {
      jobId: (await createJob(agency, { payRate: '20.00', payUnit: 'hour' }))
        .id,
    });
    expect(await listUnfilledShifts()).toMatchObject([
      {
        explanation: 'Not enough people here have this job',
        suggestion: 'Add someone who can work as Nurse to Elm House.',
      },
    ]);
  });
});

describe('the preview of five 9-hour shifts for one member', () => {
  beforeEach(async () => {
    await agency.admin.patch(`/jobs/${agency.jobId}`, {
      overtimeMultiplier: '1.5',
    });
    await agency.addMember({ displayName: 'Ann Reid' });
    await createWeekdayShifts('17:00');
  });

  it('totals the cost and the overtime premium', async () => {
    const { totals } = await createPlan(server, agency.admin);
    expect(totals).toMatchObject({
      cost: '540.00',
      overtimeMinutes: 300,
      overtimeCost: '30.00',
    });
  });

  it("lists the member's minutes", async () => {
    const { id } = await createPlan(server, agency.admin);
    const { items } = await agency.admin.call(autoFillEndpoints.listWorkloads, {
      params: { id },
    });
    expect(items).toMatchObject([
      {
        displayName: 'Ann Reid',
        existingMinutes: 0,
        proposedMinutes: 2700,
        overtimeMinutes: 300,
      },
    ]);
  });

  it('leaves a dropped proposal out of the totals', async () => {
    const plan = await createPlan(server, agency.admin);
    await agency.admin.patch(`/auto-fills/${plan.id}/proposals`, {
      ...plan.proposals[0],
      dropped: true,
    });
    const { totals } = await getAutoFill(agency.admin, plan);
    expect(totals).toMatchObject({
      proposalCount: 4,
      cost: '432.00',
      overtimeMinutes: 0,
      overtimeCost: '0.00',
    });
  });
});
