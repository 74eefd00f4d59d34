import { coverEndpoints } from '@rotaloom/core/contract/cover';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import type { Assignment } from '@rotaloom/core/contract/shiftRecords';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createLocation } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createShift,
  getAssignment,
  getRota,
} from '@rotaloom/test/scheduling';
import { approveSwap, createAgreedSwap } from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let worker: TestMember;
let tuesday: Assignment;
let wednesday: Awaited<ReturnType<typeof createAcceptedAssignment>>;

// The worker has two shifts of 8 hours in the week of 11 January.
beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager' });
  worker = await agency.addMember({ displayName: 'Ann Reid' });
  tuesday = await createAcceptedAssignment(agency, worker);
  wednesday = await createAcceptedAssignment(agency, worker, {
    start: '2027-01-13T09:00:00.000Z',
  });
});

function setCap(maxWeeklyHours: number | null) {
  return agency.admin.call(memberEndpoints.update, {
    params: { id: worker.id },
    body: { maxWeeklyHours },
  });
}

async function getFlag(assignment: Assignment) {
  return (await getAssignment(agency, assignment)).unqualifiedReason;
}

describe('a cap below the booked hours', () => {
  beforeEach(async () => {
    await setCap(15);
  });

  it('flags only the shift that passes it, and cancels nothing', async () => {
    const { shifts } = await getRota(agency, wednesday.shift.rotaId);
    expect(shifts.flatMap((shift) => shift.assignments)).toMatchObject([
      { status: 'accepted', unqualifiedReason: null },
      { status: 'accepted', unqualifiedReason: 'hours' },
    ]);
  });

  it('lists that shift as at risk on the cover board', async () => {
    const { items } = await manager.call(coverEndpoints.list, {
      query: { issue: 'at_risk' },
    });
    expect(items).toMatchObject([
      {
        id: wednesday.shiftId,
        flaggedAssignments: [{ issue: 'at_risk', unqualifiedReason: 'hours' }],
      },
    ]);
  });

  it('lists that shift under the worker', async () => {
    const { items } = await manager.call(coverEndpoints.listUnqualifiedShifts, {
      params: { id: worker.id },
    });
    expect(items).toMatchObject([
      { id: wednesday.shiftId, unqualifiedReason: 'hours' },
    ]);
  });

  it('alerts the manager once for that shift', async () => {
    await setCap(14);
    expect(await listNotificationTexts(manager, 'hours_exceeded')).toEqual([
      'Ann Reid is booked for Wed 13 Jan, 09:00–17:00 at Elm House but is now over their weekly hours limit.',
    ]);
  });

  it.each([
    ['the cap is raised to the booked hours', () => setCap(16)],
    ['the cap is removed', () => setCap(null)],
    [
      'the earlier shift is declined',
      () =>
        worker.post(`/assignments/${tuesday.id}/decline`, { reason: 'Exam' }),
    ],
    [
      'the earlier shift is cancelled',
      () => manager.post(`/shifts/${tuesday.shiftId}/cancel`),
    ],
    [
      'the earlier shift is shortened',
      () =>
        manager.patch(`/shifts/${tuesday.shiftId}`, {
          end: '2027-01-12T16:00:00.000Z',
        }),
    ],
    [
      'the earlier shift is swapped',
      async () =>
        approveSwap(
          agency.admin,
          await createAgreedSwap(worker, tuesday, manager),
        ),
    ],
    [
      'the earlier shift is a no-show',
      () => {
        server.clock.setTime('2027-01-12T10:00:00.000Z');
        return manager.post(`/assignments/${tuesday.id}/cancel`, {
          reason: 'Absent',
        });
      },
    ],
  ])('stops flagging when %s', async (_name, action) => {
    await action();
    expect(await getFlag(wednesday)).toBeNull();
  });
});

describe('an earlier draft at another location', () => {
  let draft: Assignment;
  let rotaId: string;

  beforeEach(async () => {
    const { id: locationId } = await createLocation(agency);
    await agency.admin.patch(`/members/${worker.id}`, {
      locationIds: [agency.locationId, locationId],
    });
    const shift = await createShift(agency, {
      locationId,
      start: '2027-01-11T09:00:00.000Z',
    });
    rotaId = shift.rotaId;
    draft = await assignMember(agency, shift, worker);
    await setCap(16);
  });

  it('counts toward the cap', async () => {
    expect(await getFlag(wednesday)).toBe('hours');
  });

  it('stops counting when its shift is removed', async () => {
    await agency.admin.post(`/rotas/${rotaId}/remove-shifts`, {
      shiftIds: [draft.shiftId],
    });
    expect(await getFlag(wednesday)).toBeNull();
  });
});

it('counts hours already worked that week', async () => {
  server.clock.setTime('2027-01-12T18:00:00.000Z');
  await setCap(15);
  expect(await getFlag(wednesday)).toBe('hours');
});

it("counts the previous week's hours past Sunday midnight", async () => {
  await createAcceptedAssignment(agency, worker, {
    start: '2027-01-10T17:00:00.000Z',
  });
  await setCap(16);
  expect(await getFlag(wednesday)).toBe('hours');
});

it('flags only the offer when an accepted shift with the same start fits', async () => {
  const options = { start: '2027-01-14T09:00:00.000Z' };
  const offer = await createOfferedAssignment(agency, worker, options);
  const accepted = await createAcceptedAssignment(agency, worker, options);
  await setCap(24);
  expect([await getFlag(accepted), await getFlag(offer)]).toEqual([
    null,
    'hours',
  ]);
});

it('alerts nobody when the cap equals the booked hours', async () => {
  await setCap(16);
  expect(await listNotificationTexts(manager, 'hours_exceeded')).toEqual([]);
});
