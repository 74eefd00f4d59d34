import type { NotificationKind } from '@rotaloom/core/contract/notificationKinds';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import type { Assignment } from '@rotaloom/core/contract/shiftRecords';
import { MINUTE_MS } from '@rotaloom/core/rules/time';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  assignDocument,
  grantDocument,
  requireComplianceType,
  submitUpload,
} from '@rotaloom/test/documents';
import { createTimesheet } from '@rotaloom/test/pay';
import {
  acceptAssignment,
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createPublishedShift,
  createShift,
  publishRota,
} from '@rotaloom/test/scheduling';
import {
  acceptSwap,
  approveSwap,
  claimShift,
  createAgreedSwap,
  offerSwap,
  proposeTrade,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { approveTimeOff, createTimeOff } from '@rotaloom/test/timeOff';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_TRACKED_SHIFTS } from '../openShifts/announcements';

const server = await startTestServer();
const LATER_START = '2027-01-13T09:00:00.000Z';
const RESOLVED = { before: [false], after: [true] };
const UNRESOLVED = { before: [false], after: [false] };
let agency: Agency;
let manager: TestMember;
let worker: TestMember;
let colleague: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager' });
  worker = await agency.addMember();
  colleague = await agency.addMember();
});

/** The `read` values of `member`'s notifications of `kind`, before and after `action`. */
async function trackReadValues(
  member: TestMember,
  kind: NotificationKind,
  action: () => Promise<unknown>,
) {
  async function listReadValues() {
    const { items } = await member.call(notificationEndpoints.list);
    return items.filter((item) => item.kind === kind).map(({ read }) => read);
  }
  const before = await listReadValues();
  server.clock.advanceTime(MINUTE_MS);
  await action();
  return { before, after: await listReadValues() };
}

function updateWorker(changes: object) {
  return agency.admin.patch(`/members/${worker.id}`, changes);
}

function cancelAssignment({ id }: Assignment) {
  return agency.admin.post(`/assignments/${id}/cancel`);
}

describe('a notification becomes read when', () => {
  it('its offer is accepted', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    expect(
      await trackReadValues(worker, 'shift_offered', () =>
        acceptAssignment(worker, offer),
      ),
    ).toEqual(RESOLVED);
  });

  it('its nudged offer is declined', async () => {
    const { id } = await createOfferedAssignment(agency, worker);
    await manager.post(`/assignments/${id}/nudge`);
    expect(
      await trackReadValues(worker, 'offer_reminder', () =>
        worker.post(`/assignments/${id}/decline`),
      ),
    ).toEqual(RESOLVED);
  });

  it('its changed shift is confirmed', async () => {
    const assignment = await createAcceptedAssignment(agency, worker);
    await manager.patch(`/shifts/${assignment.shiftId}`, {
      start: '2027-01-12T10:00:00.000Z',
    });
    expect(
      await trackReadValues(worker, 'shift_changed', () =>
        acceptAssignment(worker, assignment),
      ),
    ).toEqual(RESOLVED);
  });

  it('its vacancy is filled', async () => {
    const { id, shift } = await createOfferedAssignment(agency, worker);
    await worker.post(`/assignments/${id}/decline`);
    expect(
      await trackReadValues(manager, 'shift_declined', () =>
        assignMember(agency, shift, colleague),
      ),
    ).toEqual(RESOLVED);
  });

  it('its vacancy from time off is filled', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    await approveTimeOff(
      agency.admin,
      await createTimeOff(worker, { from: shift.date }),
    );
    expect(
      await trackReadValues(manager, 'shift_declined', () =>
        assignMember(agency, shift, colleague),
      ),
    ).toEqual(RESOLVED);
  });

  it('its claim is decided', async () => {
    const shift = await createPublishedShift(agency, { open: 'manager_picks' });
    const { id } = await claimShift(worker, shift);
    expect(
      await trackReadValues(manager, 'shift_claimed', () =>
        agency.admin.post(`/claims/${id}/approve`),
      ),
    ).toEqual(RESOLVED);
  });

  it('its board swap is taken by someone else', async () => {
    const swap = await offerSwap(
      worker,
      await createAcceptedAssignment(agency, worker),
    );
    expect(
      await trackReadValues(colleague, 'swap_posted', () =>
        acceptSwap(manager, swap),
      ),
    ).toEqual(RESOLVED);
  });

  it('its swap is answered with a trade', async () => {
    const swap = await offerSwap(
      worker,
      await createAcceptedAssignment(agency, worker),
      colleague,
    );
    const returnAssignment = await createAcceptedAssignment(agency, colleague, {
      start: LATER_START,
    });
    expect(
      await trackReadValues(colleague, 'swap_offered', () =>
        proposeTrade(colleague, swap, returnAssignment),
      ),
    ).toEqual(RESOLVED);
  });

  it('its swap is approved by another manager', async () => {
    const swap = await createAgreedSwap(
      worker,
      await createAcceptedAssignment(agency, worker),
      colleague,
    );
    expect(
      await trackReadValues(manager, 'swap_pending_approval', () =>
        approveSwap(agency.admin, swap),
      ),
    ).toEqual(RESOLVED);
  });

  it('its requested document is uploaded', async () => {
    const { id } = await assignDocument(agency, worker);
    expect(
      await trackReadValues(worker, 'document_requested', () =>
        submitUpload(worker, id),
      ),
    ).toEqual(RESOLVED);
  });

  it('its rejected document is replaced', async () => {
    const { id } = await assignDocument(agency, worker);
    const upload = await submitUpload(worker, id);
    await manager.post(`/uploads/${upload.id}/reject`, { reason: 'Blurred' });
    expect(
      await trackReadValues(worker, 'document_rejected', () =>
        submitUpload(worker, id),
      ),
    ).toEqual(RESOLVED);
  });

  it('its upload is reviewed', async () => {
    const document = await assignDocument(agency, worker);
    const { id } = await submitUpload(worker, document.id);
    expect(
      await trackReadValues(manager, 'document_submitted', () =>
        agency.admin.post(`/uploads/${id}/approve`),
      ),
    ).toEqual(RESOLVED);
  });

  it('its time off is decided', async () => {
    const timeOff = await createTimeOff(worker);
    expect(
      await trackReadValues(manager, 'time_off_requested', () =>
        approveTimeOff(agency.admin, timeOff),
      ),
    ).toEqual(RESOLVED);
  });

  it('its queried timesheet is approved', async () => {
    const { id } = await createTimesheet(agency, worker);
    await worker.post(`/timesheets/${id}/query`, { reason: 'I stayed late' });
    expect(
      await trackReadValues(manager, 'timesheet_queried', () =>
        agency.admin.post(`/timesheets/${id}/approve`),
      ),
    ).toEqual(RESOLVED);
  });
});

describe('a notification stays unread while', () => {
  it('its document is uploaded but another is still rejected', async () => {
    const first = await assignDocument(agency, worker, { name: 'DBS' });
    const second = await assignDocument(agency, worker, { name: 'First aid' });
    const upload = await submitUpload(worker, second.id);
    await manager.post(`/uploads/${upload.id}/reject`, { reason: 'Blurred' });
    const { after } = await trackReadValues(worker, 'document_requested', () =>
      submitUpload(worker, first.id),
    );
    expect(after).toEqual([false, false]);
  });

  it('one of its offers is unanswered', async () => {
    const shift = await createShift(agency);
    const offer = await assignMember(agency, shift, worker);
    await assignMember(
      agency,
      await createShift(agency, { start: LATER_START }),
      worker,
    );
    await publishRota(agency, shift.rotaId);
    expect(
      await trackReadValues(worker, 'rota_published', () =>
        acceptAssignment(worker, offer),
      ),
    ).toEqual(UNRESOLVED);
  });

  it('it only reports a first-come claim', async () => {
    await claimShift(
      worker,
      await createPublishedShift(agency, { open: 'first_come' }),
    );
    expect(
      await trackReadValues(manager, 'shift_claimed', server.runNightlyJob),
    ).toEqual(UNRESOLVED);
  });

  it('it is pending during the nightly job', async () => {
    await createOfferedAssignment(agency, worker);
    expect(
      await trackReadValues(worker, 'shift_offered', server.runNightlyJob),
    ).toEqual(UNRESOLVED);
  });
});

describe('an "Open shifts" notification', () => {
  function trackOpenShifts(action: () => Promise<unknown>) {
    return trackReadValues(worker, 'shifts_opened', action);
  }

  it.each(['first_come', 'manager_picks'] as const)(
    'becomes read when its recipient claims a %s shift',
    async (open) => {
      const shift = await createPublishedShift(agency, { open, headcount: 2 });
      expect(await trackOpenShifts(() => claimShift(worker, shift))).toEqual(
        RESOLVED,
      );
    },
  );

  it('becomes read when its shift is filled', async () => {
    const shift = await createPublishedShift(agency, { open: 'first_come' });
    expect(await trackOpenShifts(() => claimShift(colleague, shift))).toEqual(
      RESOLVED,
    );
  });

  it('becomes read when its shift leaves the board', async () => {
    const { id } = await createPublishedShift(agency, { open: 'first_come' });
    expect(
      await trackOpenShifts(() =>
        manager.patch(`/shifts/${id}`, { open: 'no' }),
      ),
    ).toEqual(RESOLVED);
  });

  it('stays unread while one of its shifts is open', async () => {
    const shift = await createShift(agency, { open: 'first_come' });
    await createShift(agency, { open: 'first_come', start: LATER_START });
    await publishRota(agency, shift.rotaId);
    expect(await trackOpenShifts(() => claimShift(colleague, shift))).toEqual(
      UNRESOLVED,
    );
  });

  it('stays unread if it has too many shifts to track', async () => {
    const shift = await createShift(agency, { open: 'first_come' });
    const { rotaId, jobId, start, end, headcount, open } = shift;
    await agency.admin.post(`/rotas/${rotaId}/add-shifts`, {
      shifts: Array(MAX_TRACKED_SHIFTS).fill({
        jobId,
        start,
        end,
        headcount,
        open,
      }),
    });
    await publishRota(agency, rotaId);
    expect(await trackOpenShifts(() => claimShift(worker, shift))).toEqual(
      UNRESOLVED,
    );
  });
});

describe.each([
  {
    kind: 'booking_at_risk',
    cause: 'a lost job',
    async createRisk() {
      await updateWorker({ jobIds: [] });
      return () => updateWorker({ jobIds: [agency.jobId] });
    },
  },
  {
    kind: 'booking_at_risk',
    cause: 'a revoked document',
    async createRisk() {
      const { id: typeId } = await requireComplianceType(server, agency);
      const { documentId, uploadId } = await grantDocument(server, agency, {
        memberId: worker.id,
        typeId,
      });
      await agency.admin.post(`/uploads/${uploadId}/revoke`, {
        reason: 'Withdrawn',
      });
      return async () => {
        const { id } = await submitUpload(worker, documentId);
        return agency.admin.post(`/uploads/${id}/approve`);
      };
    },
  },
  {
    kind: 'hours_exceeded',
    cause: 'a lowered cap',
    async createRisk() {
      await updateWorker({ maxWeeklyHours: 4 });
      return () => updateWorker({ maxWeeklyHours: 16 });
    },
  },
] as const)('an alert of $cause', ({ kind, createRisk }) => {
  let firstAssignment: Assignment;
  let secondAssignment: Assignment;
  let removeCause: () => Promise<unknown>;

  beforeEach(async () => {
    firstAssignment = await createAcceptedAssignment(agency, worker);
    secondAssignment = await createAcceptedAssignment(agency, worker, {
      start: LATER_START,
    });
    removeCause = await createRisk();
  });

  it('becomes read when the cause is removed', async () => {
    expect(await trackReadValues(manager, kind, removeCause)).toEqual(RESOLVED);
  });

  it('stays unread while one of its assignments remains', async () => {
    expect(
      await trackReadValues(manager, kind, () =>
        cancelAssignment(firstAssignment),
      ),
    ).toEqual(UNRESOLVED);
  });

  it('becomes read when its last assignment is cancelled', async () => {
    await cancelAssignment(firstAssignment);
    expect(
      await trackReadValues(manager, kind, () =>
        cancelAssignment(secondAssignment),
      ),
    ).toEqual(RESOLVED);
  });
});

describe('notifications created at the same instant', () => {
  it('resolve separately for two offers', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    await createOfferedAssignment(agency, worker, { start: LATER_START });
    const { after } = await trackReadValues(worker, 'shift_offered', () =>
      acceptAssignment(worker, offer),
    );
    expect(after).toEqual([false, true]);
  });

  it('resolve separately for two vacancies', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    const laterOffer = await createOfferedAssignment(agency, worker, {
      start: LATER_START,
    });
    await worker.post(`/assignments/${offer.id}/decline`);
    await worker.post(`/assignments/${laterOffer.id}/decline`);
    const { after } = await trackReadValues(manager, 'shift_declined', () =>
      assignMember(agency, offer.shift, colleague),
    );
    expect(after).toEqual([false, true]);
  });
});

describe('a resolved notification', () => {
  let assignment: Assignment;

  beforeEach(async () => {
    assignment = await createAcceptedAssignment(agency, worker);
  });

  it('stays read when its shift is offered again', async () => {
    const { after } = await trackReadValues(worker, 'shift_offered', () =>
      manager.patch(`/shifts/${assignment.shiftId}`, {
        start: '2027-01-12T10:00:00.000Z',
      }),
    );
    expect(after).toEqual([true]);
  });

  it('leaves the unread count', async () => {
    expect(await worker.call(notificationEndpoints.countUnread)).toEqual({
      unreadCount: 0,
    });
  });

  it('is stored as read by the nightly job', async () => {
    await server.runNightlyJob();
    const rows = await server.services.db
      .selectFrom('notifications')
      .select('read')
      .where('memberId', '=', worker.id)
      .execute();
    expect(rows).toEqual([{ read: true }]);
  });
});
