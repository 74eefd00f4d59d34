import type { ManagedShift } from '@rotaloom/core/contract/shiftRecords';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { applyPlan, createPlan } from '@rotaloom/test/autoFill';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  assignMember,
  createShift,
  getRota,
  publishRota,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { createTimeOff } from '@rotaloom/test/timeOff';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;
let firstShift: ManagedShift;
let secondShift: ManagedShift;
let plan: { id: string };

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember({ displayName: 'Ann Reid' });
  firstShift = await createShift(agency);
  secondShift = await createShift(agency, {
    start: '2027-01-14T09:00:00.000Z',
  });
  plan = await createPlan(server, agency.admin);
});

async function listAssignments() {
  const { shifts } = await getRota(agency, firstShift.rotaId);
  return shifts.flatMap((shift) => shift.assignments);
}

describe('applying a plan', () => {
  it('is what first changes the rota', async () => {
    expect(await listAssignments()).toEqual([]);
  });

  it('creates a draft for each proposal', async () => {
    expect(await applyPlan(agency.admin, plan)).toMatchObject({
      status: 'applied',
      appliedCount: 2,
      draftCount: 2,
      skipped: [],
    });
    expect(await listAssignments()).toMatchObject([
      { shiftId: firstShift.id, memberId: worker.id, status: 'draft' },
      { shiftId: secondShift.id, memberId: worker.id, status: 'draft' },
    ]);
  });

  it('sends one notification a member on a published rota', async () => {
    await publishRota(agency, firstShift.rotaId);
    await applyPlan(agency.admin, plan);
    expect(await listNotificationTexts(worker, 'shift_offered')).toEqual([
      expect.stringContaining('2 new shifts'),
    ]);
  });

  it('leaves out a dropped proposal', async () => {
    await agency.admin.patch(`/auto-fills/${plan.id}/proposals`, {
      shiftId: firstShift.id,
      memberId: worker.id,
      dropped: true,
    });
    await applyPlan(agency.admin, plan);
    expect(await listAssignments()).toMatchObject([
      { shiftId: secondShift.id },
    ]);
  });

  it('succeeds once when requested twice at the same time', async () => {
    const responses = await Promise.all(
      [1, 2].map(() => agency.admin.post(`/auto-fills/${plan.id}/apply`)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each<[string, string, () => Promise<unknown>]>([
    [
      'the shift has been filled',
      'shift_full',
      async () => assignMember(agency, firstShift, await agency.addMember()),
    ],
    [
      'the shift has been edited',
      'shift_changed',
      () =>
        agency.admin.patch(`/shifts/${firstShift.id}`, {
          end: '2027-01-12T18:00:00Z',
        }),
    ],
    [
      'the shift has been deleted',
      'not_found',
      () =>
        agency.admin.post(`/rotas/${firstShift.rotaId}/remove-shifts`, {
          shiftIds: [firstShift.id],
        }),
    ],
    [
      'the shift has started',
      'shift_started',
      () => server.setTime(firstShift.start),
    ],
    [
      'the member has time off',
      'not_eligible',
      () => createTimeOff(agency.admin, { memberId: worker.id }),
    ],
    [
      'the member has too little rest',
      'not_eligible',
      async () =>
        assignMember(
          agency,
          await createShift(agency, { start: '2027-01-11T16:00:00.000Z' }),
          worker,
        ),
    ],
    [
      'the member has declined the shift',
      'declined',
      async () => {
        await publishRota(agency, firstShift.rotaId);
        const offer = await assignMember(agency, firstShift, worker);
        await worker.post(`/assignments/${offer.id}/decline`);
      },
    ],
  ])(
    'reports a proposal as stale when %s',
    async (_change, code, makeStale) => {
      await makeStale();
      expect(await applyPlan(agency.admin, plan)).toMatchObject({
        appliedCount: 1,
        skipped: [
          {
            code,
            shiftId: firstShift.id,
            memberId: worker.id,
            label: 'Carer at Elm House, Tue 12 Jan, 09:00–17:00',
          },
        ],
      });
    },
  );
});

describe('undoing a plan', () => {
  it('cancels its own drafts and no others', async () => {
    await applyPlan(agency.admin, plan);
    await assignMember(
      agency,
      await createShift(agency, { start: '2027-01-16T09:00:00.000Z' }),
      worker,
    );
    await agency.admin.post(`/auto-fills/${plan.id}/undo`);
    expect((await listAssignments()).map(({ status }) => status)).toEqual([
      'cancelled',
      'cancelled',
      'draft',
    ]);
  });

  it('is rejected once the rota is published', async () => {
    await applyPlan(agency.admin, plan);
    await publishRota(agency, firstShift.rotaId);
    expect(
      await agency.admin.post(`/auto-fills/${plan.id}/undo`),
    ).toMatchObject({ status: 409, body: { code: 'nothing_to_undo' } });
  });
});
