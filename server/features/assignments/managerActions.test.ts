import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { requireComplianceType } from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { inviteMember, listAuditEntries } from '@rotaloom/test/people';
import {
  acceptAssignment,
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createPublishedShift,
  createShift,
  getRota,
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

function postAssignment(
  shift: { id: string },
  fields: object = {},
  manager = agency.admin,
) {
  return manager.post('/assignments', {
    shiftId: shift.id,
    memberId: worker.id,
    ...fields,
  });
}

describe('assigning', () => {
  test('on a published rota it is offered at once', async () => {
    expect(
      (await postAssignment(await createPublishedShift(agency))).body.status,
    ).toBe('offered');
    expect(await listNotificationTexts(worker, 'shift_offered')).toEqual([
      'You have a new shift to accept or decline: Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    ]);
  });

  test('50 simultaneous assigns to one vacancy leave one assignee', async () => {
    const shift = await createShift(agency);
    const members = await Promise.all(
      Array.from({ length: 50 }, () => agency.addMember()),
    );
    const responses = await Promise.all(
      members.map(({ id }) => postAssignment(shift, { memberId: id })),
    );
    expect(
      responses.filter(({ body }) => body.code === 'shift_full'),
    ).toHaveLength(49);
    expect(
      (await getRota(agency, shift.rotaId)).shifts[0].assignments,
    ).toHaveLength(1);
  });

  test('a member is on a shift at most once', async () => {
    const { shift } = await createOfferedAssignment(agency, worker, {
      headcount: 2,
    });
    expect((await postAssignment(shift)).body.code).toBe('already_assigned');
  });

  test('a declined assignment does not count toward headcount', async () => {
    const { id, shift } = await createOfferedAssignment(agency, worker);
    await worker.post(`/assignments/${id}/decline`);
    expect((await postAssignment(shift)).status).toBe(201);
  });

  test('an ineligible member is rejected with every reason', async () => {
    const { id: memberId } = await inviteMember(agency);
    expect(
      (await postAssignment(await createShift(agency), { memberId })).body,
    ).toMatchObject({
      code: 'not_eligible',
      reasons: ['inactive', 'job', 'location'],
    });
  });

  test('a cancelled shift takes nobody', async () => {
    const shift = await createShift(agency);
    await agency.admin.post(`/shifts/${shift.id}/cancel`);
    expect((await postAssignment(shift)).body.code).toBe('shift_cancelled');
  });
});

describe('overriding', () => {
  const OVERRIDE = { overrideReason: 'Certificate seen' };

  async function createOverriddenOffer() {
    await requireComplianceType(server, agency);
    return (await postAssignment(await createPublishedShift(agency), OVERRIDE))
      .body;
  }

  test('it is audited with who, why and which types', async () => {
    await createOverriddenOffer();
    expect(
      await listAuditEntries(server, agency, 'assignment.overridden'),
    ).toMatchObject([
      {
        actorId: agency.admin.id,
        memberId: worker.id,
        reason: 'Certificate seen',
        details: { typeNames: 'First aid' },
      },
    ]);
  });

  test('it lets the worker accept', async () => {
    expect(
      (await acceptAssignment(worker, await createOverriddenOffer())).status,
    ).toBe('accepted');
  });

  test('it does not cover a type that is required later', async () => {
    const { id } = await createOverriddenOffer();
    await requireComplianceType(server, agency, { name: 'DBS' });
    expect((await worker.post(`/assignments/${id}/accept`)).body.detail).toBe(
      'You cannot work this shift. No approved DBS.',
    );
  });

  test('it is rejected for a type that cannot be overridden', async () => {
    await requireComplianceType(server, agency, { cannotBeOverridden: true });
    expect(
      (await postAssignment(await createShift(agency), OVERRIDE)).body.reasons,
    ).toEqual(['compliance']);
  });

  test('a Manager cannot override for themselves while an Admin could', async () => {
    const manager = await agency.addMember({ role: 'manager' });
    await requireComplianceType(server, agency);
    expect(
      (
        await postAssignment(
          await createShift(agency),
          { ...OVERRIDE, memberId: manager.id },
          manager,
        )
      ).body.code,
    ).toBe('own_approval');
  });
});

describe('accepting for a worker', () => {
  const PAST_SHIFT = { start: '2027-01-02T09:00:00Z' };

  test('it is audited and the worker is notified', async () => {
    await acceptAssignment(
      agency.admin,
      await createOfferedAssignment(agency, worker),
    );
    expect(
      await listAuditEntries(server, agency, 'assignment.accepted_by_manager'),
    ).toMatchObject([{ memberId: worker.id }]);
    expect(await listNotificationTexts(worker, 'shift_booked')).toEqual([
      'Your manager has booked you as Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
    ]);
  });

  test('it needs a published rota', async () => {
    expect(
      (await postAssignment(await createShift(agency), { accept: true })).body
        .code,
    ).toBe('rota_not_published');
  });

  test('a past shift needs a reason', async () => {
    expect(
      (
        await postAssignment(await createPublishedShift(agency, PAST_SHIFT), {
          accept: true,
        })
      ).body.errors,
    ).toHaveProperty('reason');
  });

  test('with a reason it records who worked a past shift', async () => {
    const shift = await createPublishedShift(agency, PAST_SHIFT);
    expect(
      (
        await postAssignment(shift, {
          accept: true,
          reason: 'Covered on the day',
        })
      ).body,
    ).toMatchObject({ status: 'accepted', rateSnapshot: '12.00' });
  });
});

describe('cancelling', () => {
  test('a cancelled draft stays hidden from its worker', async () => {
    const { id } = await assignMember(
      agency,
      await createShift(agency),
      worker,
    );
    await agency.admin.post(`/assignments/${id}/cancel`);
    expect((await worker.get('/assignments')).body.items).toEqual([]);
    expect((await worker.get('/notifications')).body.items).toEqual([]);
  });

  test('started work cannot be cancelled without a reason', async () => {
    const { id, shift } = await createAcceptedAssignment(agency, worker);
    await server.setTime(shift.start);
    expect(
      (await agency.admin.post(`/assignments/${id}/cancel`)).body.code,
    ).toBe('shift_started');
  });

  test('cancelling started work with a reason marks a no-show', async () => {
    const { id, shift } = await createAcceptedAssignment(agency, worker);
    await server.setTime(shift.end);
    expect(
      (
        await agency.admin.post(`/assignments/${id}/cancel`, {
          reason: 'Did not arrive',
        })
      ).body,
    ).toMatchObject({ status: 'cancelled', noShow: true });
  });
});
