import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { runOverlapping } from '@rotaloom/test/concurrency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createJob, listAuditEntries } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
const NEW_TIMES = {
  start: '2027-01-14T09:00:00.000Z',
  end: '2027-01-14T17:00:00.000Z',
};
let agency: Agency;
let worker: TestMember;
let assignment: Awaited<ReturnType<typeof createAcceptedAssignment>>;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember();
  assignment = await createAcceptedAssignment(agency, worker);
});

function sendClockIn(at = assignment.shift.start) {
  return worker.post(`/assignments/${assignment.id}/clock-in`, { at });
}

function editShift(changes: object) {
  return agency.admin.patch(`/shifts/${assignment.shiftId}`, changes);
}

async function getClockInTime() {
  return (await getAssignment(agency, assignment))?.clockedInAt;
}

describe('a clock-in dated in the future', () => {
  beforeEach(async () => {
    await sendClockIn();
  });

  test.each([true, false])(
    'is deleted when its shift moves with reconfirm %s',
    async (reconfirm) => {
      await editShift({ ...NEW_TIMES, reconfirm });
      expect(await getClockInTime()).toBeNull();
    },
  );

  test('is deleted when its shift gets another job', async () => {
    const job = await createJob(agency, { parentId: agency.jobId });
    await editShift({ jobId: job.id });
    expect(await getClockInTime()).toBeNull();
  });

  test('is deleted when its location gets another time zone', async () => {
    await agency.admin.patch(`/locations/${agency.locationId}`, {
      timeZone: 'America/New_York',
    });
    expect(await getClockInTime()).toBeNull();
  });

  test('is kept when its shift gets new notes', async () => {
    await editShift({ notes: 'Use the side door' });
    expect(await getClockInTime()).toBe(assignment.shift.start);
  });

  test('does not prevent a clock-in at the new start', async () => {
    await editShift({ ...NEW_TIMES, reconfirm: false });
    await server.setTime(NEW_TIMES.start);
    expect((await sendClockIn(NEW_TIMES.start)).body).toMatchObject({
      ...NEW_TIMES,
      clockAhead: false,
    });
  });

  test('has its deletion audited', async () => {
    await editShift(NEW_TIMES);
    expect(
      await listAuditEntries(server, agency, 'timesheet.cleared'),
    ).toMatchObject([{ memberId: worker.id, shiftId: assignment.shiftId }]);
  });

  test('has its deletion notified to the worker', async () => {
    await editShift(NEW_TIMES);
    expect(await listNotificationTexts(worker, 'shift_changed')).toContainEqual(
      expect.stringContaining('Clock in again'),
    );
  });
});

test('a clock-in dated in the future is deleted by a concurrent move', async () => {
  await runOverlapping(server, sendClockIn, () => editShift(NEW_TIMES));
  expect(await getClockInTime()).toBeNull();
});
