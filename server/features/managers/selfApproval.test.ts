import { dashboardEndpoints } from '@rotaloom/core/contract/dashboard';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { assignDocument, submitUpload } from '@rotaloom/test/documents';
import { createLocation } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  createPublishedShift,
} from '@rotaloom/test/scheduling';
import {
  acceptSwap,
  claimShift,
  createAgreedSwap,
  offerSwap,
  proposeTrade,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { createTimeOff } from '@rotaloom/test/timeOff';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
const QUEUES = {
  swaps: { path: '/swaps', query: '?view=approvals' },
  documents: { path: '/uploads', query: '?status=submitted' },
  timeOff: { path: '/time-off', query: '?view=approvals' },
  requests: { path: '/claims', query: '' },
};
const APPROVABLE = { listedCount: 1, dashboardCount: 1, approvalStatus: 200 };
const HIDDEN = { listedCount: 0, dashboardCount: 0, approvalStatus: 403 };
let agency: Agency;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember();
  await agency.admin.patch(`/members/${agency.admin.id}`, {
    jobIds: [agency.jobId],
    locationIds: [agency.locationId],
  });
});

/** Reads the queue's list and count as `approver`, then tries to approve the record. */
async function attemptApproval(
  approver: TestMember,
  queue: keyof typeof QUEUES,
  { id }: { id: string },
) {
  const { path, query } = QUEUES[queue];
  const list = await approver.get(`${path}${query}`);
  const { approvalCounts } = await approver.call(dashboardEndpoints.get);
  const approval = await approver.post(`${path}/${id}/approve`);
  return {
    listedCount: list.body.total,
    dashboardCount: approvalCounts[queue],
    approvalStatus: approval.status,
  };
}

async function createSwap(initiator: TestMember, target: TestMember) {
  const assignment = await createAcceptedAssignment(agency, initiator);
  return createAgreedSwap(initiator, assignment, target);
}

const LOCATION_REQUESTS = [
  {
    name: 'swap as initiator',
    queue: 'swaps',
    createRequest: (member: TestMember) => createSwap(member, worker),
  },
  {
    name: 'swap as target',
    queue: 'swaps',
    createRequest: (member: TestMember) => createSwap(worker, member),
  },
  {
    name: 'claim',
    queue: 'requests',
    createRequest: async (member: TestMember) =>
      claimShift(
        member,
        await createPublishedShift(agency, { open: 'manager_picks' }),
      ),
  },
] as const;

const MEMBER_REQUESTS = [
  { name: 'time off', queue: 'timeOff', createRequest: createTimeOff },
  {
    name: 'upload',
    queue: 'documents',
    createRequest: async (member: TestMember) =>
      submitUpload(member, (await assignDocument(agency, member)).id),
  },
] as const;

describe.each([...LOCATION_REQUESTS, ...MEMBER_REQUESTS])(
  "an Admin's own $name",
  ({ queue, createRequest }) => {
    it('is approvable by the only Admin', async () => {
      const request = await createRequest(agency.admin);
      expect(await attemptApproval(agency.admin, queue, request)).toEqual(
        APPROVABLE,
      );
    });

    it('is hidden from them when there is another Admin', async () => {
      await agency.addMember({ role: 'admin' });
      const request = await createRequest(agency.admin);
      expect(await attemptApproval(agency.admin, queue, request)).toEqual(
        HIDDEN,
      );
    });

    it('is approvable by another Admin', async () => {
      const otherAdmin = await agency.addMember({ role: 'admin' });
      const request = await createRequest(agency.admin);
      expect(await attemptApproval(otherAdmin, queue, request)).toEqual(
        APPROVABLE,
      );
    });
  },
);

describe('with one Admin and one Manager', () => {
  let manager: TestMember;

  beforeEach(async () => {
    manager = await agency.addMember({ role: 'manager' });
  });

  it.each(LOCATION_REQUESTS)(
    "the Admin's own $name is left to the Manager",
    async ({ queue, createRequest }) => {
      const request = await createRequest(agency.admin);
      expect(await attemptApproval(agency.admin, queue, request)).toEqual(
        HIDDEN,
      );
    },
  );

  it.each(MEMBER_REQUESTS)(
    "the Admin's own $name stays with the Admin",
    async ({ queue, createRequest }) => {
      const request = await createRequest(agency.admin);
      expect(await attemptApproval(agency.admin, queue, request)).toEqual(
        APPROVABLE,
      );
    },
  );

  it.each([...LOCATION_REQUESTS, ...MEMBER_REQUESTS])(
    "the Manager's own $name is left to the Admin",
    async ({ queue, createRequest }) => {
      const request = await createRequest(manager);
      expect(await attemptApproval(manager, queue, request)).toEqual(HIDDEN);
    },
  );

  it('a swap between the two is approvable by a party', async () => {
    const swap = await createSwap(manager, agency.admin);
    expect(await attemptApproval(manager, 'swaps', swap)).toEqual(APPROVABLE);
  });

  it("the Admin's own trade with an unmanaged location stays with the Admin", async () => {
    const { admin } = agency;
    const { id: locationId } = await createLocation(agency);
    const locationIds = [agency.locationId, locationId];
    await admin.patch(`/members/${admin.id}`, { locationIds });
    await admin.patch(`/members/${worker.id}`, { locationIds });
    const swap = await offerSwap(
      admin,
      await createAcceptedAssignment(agency, admin),
      worker,
    );
    await proposeTrade(
      worker,
      swap,
      await createAcceptedAssignment(agency, worker, {
        locationId,
        start: '2027-01-13T09:00:00.000Z',
      }),
    );
    await acceptSwap(admin, swap);
    expect(await attemptApproval(admin, 'swaps', swap)).toEqual(APPROVABLE);
  });
});
