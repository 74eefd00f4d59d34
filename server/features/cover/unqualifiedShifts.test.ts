import { coverEndpoints } from '@rotaloom/core/contract/cover';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createJob, createLocation } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
const LATER_START = '2027-01-13T09:00:00.000Z';
let agency: Agency;
let manager: TestMember;
let worker: TestMember;
let assignment: Awaited<ReturnType<typeof createAcceptedAssignment>>;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager' });
  worker = await agency.addMember({ displayName: 'Ann Reid' });
  assignment = await createAcceptedAssignment(agency, worker);
});

function updateWorker(links: { jobIds?: string[]; locationIds?: string[] }) {
  return agency.admin.patch(`/members/${worker.id}`, links);
}

function releaseShifts() {
  return manager.call(coverEndpoints.releaseUnqualifiedShifts, {
    params: { id: worker.id },
  });
}

describe.each([
  { unqualifiedReason: 'job', links: { jobIds: [] } },
  { unqualifiedReason: 'location', links: { locationIds: [] } },
])(
  "removing a booked worker's $unqualifiedReason",
  ({ unqualifiedReason, links }) => {
    beforeEach(async () => {
      await updateWorker(links);
    });

    it('flags the assignment and keeps it accepted', async () => {
      expect(await getAssignment(agency, assignment)).toMatchObject({
        status: 'accepted',
        unqualifiedReason,
      });
    });

    it('lists the shift as at risk on the cover board', async () => {
      const { items } = await manager.call(coverEndpoints.list, {
        query: { issue: 'at_risk' },
      });
      expect(items).toMatchObject([
        { flaggedAssignments: [{ issue: 'at_risk', unqualifiedReason }] },
      ]);
    });

    it('lists the shift under the worker', async () => {
      const { items } = await agency.admin.call(
        coverEndpoints.listUnqualifiedShifts,
        {
          params: { id: worker.id },
        },
      );
      expect(items).toMatchObject([
        { id: assignment.shiftId, unqualifiedReason },
      ]);
    });

    it("notifies the location's manager once", async () => {
      await updateWorker({ jobIds: [], locationIds: [] });
      expect(await listNotificationTexts(manager, 'booking_at_risk')).toEqual([
        `Ann Reid is booked for Tue 12 Jan, 09:00–17:00 at Elm House but no longer has the ${unqualifiedReason}.`,
      ]);
    });
  },
);

describe('the flag', () => {
  async function getReason(flagged = assignment) {
    return (await getAssignment(agency, flagged))?.unqualifiedReason;
  }

  it('is cleared when the job is restored', async () => {
    await updateWorker({ jobIds: [] });
    await updateWorker({ jobIds: [agency.jobId] });
    expect(await getReason()).toBeNull();
  });

  it("is cleared when the shift changes to one of the worker's jobs", async () => {
    const nurse = await createJob(agency, {
      payRate: '20.00',
      payUnit: 'hour',
    });
    await updateWorker({ jobIds: [nurse.id] });
    await agency.admin.patch(`/shifts/${assignment.shiftId}`, {
      jobId: nurse.id,
    });
    expect(await getReason()).toBeNull();
  });

  it('is absent once the shift has ended', async () => {
    await updateWorker({ jobIds: [] });
    await server.setTime(assignment.shift.end);
    expect(await getReason()).toBeNull();
  });

  it("is absent for a descendant of the worker's job", async () => {
    const child = await createJob(agency, { parentId: agency.jobId });
    const childAssignment = await createAcceptedAssignment(agency, worker, {
      jobId: child.id,
      start: LATER_START,
    });
    await updateWorker({
      jobIds: [agency.jobId, (await createJob(agency)).id],
    });
    expect(await getReason(childAssignment)).toBeNull();
  });

  it("is set when the shift's job moves out of the worker's subtree", async () => {
    const child = await createJob(agency, {
      parentId: agency.jobId,
      payRate: '20.00',
      payUnit: 'hour',
    });
    const childAssignment = await createAcceptedAssignment(agency, worker, {
      jobId: child.id,
      start: LATER_START,
    });
    await agency.admin.patch(`/jobs/${child.id}`, { parentId: null });
    expect(await getReason(childAssignment)).toBe('job');
  });
});

describe('releasing unqualified shifts', () => {
  it('cancels a flagged assignment', async () => {
    await updateWorker({ jobIds: [] });
    expect(await releaseShifts()).toEqual({ releasedCount: 1 });
    expect((await getAssignment(agency, assignment))?.status).toBe('cancelled');
  });

  it('keeps an assignment that is not flagged', async () => {
    expect(await releaseShifts()).toEqual({ releasedCount: 0 });
  });

  it("keeps an assignment at another manager's location", async () => {
    const { id: locationId } = await createLocation(agency);
    await updateWorker({ locationIds: [agency.locationId, locationId] });
    const otherAssignment = await createAcceptedAssignment(agency, worker, {
      locationId,
      start: LATER_START,
    });
    await updateWorker({ jobIds: [] });
    await releaseShifts();
    expect((await getAssignment(agency, otherAssignment))?.status).toBe(
      'accepted',
    );
  });
});
