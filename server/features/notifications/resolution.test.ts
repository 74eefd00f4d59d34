import type { NotificationKind } from '@rotaloom/core/contract/notificationKinds';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { MINUTE_MS } from '@rotaloom/core/rules/time';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { assignDocument, submitUpload } from '@rotaloom/test/documents';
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

  it('it is pending during the nightly job', async () => {
    await createOfferedAssignment(agency, worker);
    expect(
      await trackReadValues(worker, 'shift_offered', server.runNightlyJob),
    ).toEqual(UNRESOLVED);
  });
});

describe('a resolved notification', () => {
  beforeEach(async () => {
    await createAcceptedAssignment(agency, worker);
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
