import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { applyPlan, createPlan } from '@rotaloom/test/autoFill';
import { runOverlapping } from '@rotaloom/test/concurrency';
import { createJob } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createPublishedShift,
  createRota,
  createShift,
  getAssignment,
  publishRota,
} from '@rotaloom/test/scheduling';
import {
  acceptSwap,
  approveSwap,
  claimShift,
  createAgreedSwap,
  offerSwap,
} from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
const NEXT_WEEK_START = '2027-01-18';
let agency: Agency;
let admin: TestMember;
let worker: TestMember;
/** A child of the worker's only job. */
let jobId: string;

beforeEach(async () => {
  agency = await createAgency(server);
  admin = agency.admin;
  worker = await agency.addMember();
  ({ id: jobId } = await createJob(agency, {
    parentId: agency.jobId,
    payRate: '20.00',
    payUnit: 'hour',
  }));
});

function moveJob() {
  return admin.patch(`/jobs/${jobId}`, { parentId: null });
}

function removeWorkerJobs() {
  return admin.patch(`/members/${worker.id}`, { jobIds: [] });
}

function listWorkerFlags() {
  return server.db
    .selectFrom('assignments')
    .select('unqualifiedReason')
    .distinct()
    .where('memberId', '=', worker.id)
    .execute();
}

async function createColleagueAssignment() {
  const colleague = await agency.addMember();
  const assignment = await createAcceptedAssignment(agency, colleague, {
    jobId,
  });
  return { colleague, assignment };
}

/** Each prepares its data, and returns the request that gives the worker a shift of the job. */
const PREPARE_BY_PATH: Record<string, () => Promise<() => Promise<unknown>>> = {
  'an assignment': async () => {
    const shift = await createShift(agency, { jobId });
    return () => assignMember(agency, shift, worker);
  },
  'a first-come claim': async () => {
    const shift = await createPublishedShift(agency, {
      jobId,
      open: 'first_come',
    });
    return () => claimShift(worker, shift);
  },
  'an approved claim': async () => {
    const shift = await createPublishedShift(agency, {
      jobId,
      open: 'manager_picks',
    });
    const claim = await claimShift(worker, shift);
    return () => admin.post(`/claims/${claim.id}/approve`);
  },
  'an approved swap': async () => {
    const { colleague, assignment } = await createColleagueAssignment();
    const swap = await createAgreedSwap(colleague, assignment, worker);
    return () => approveSwap(admin, swap);
  },
  'a swap that needs no approval': async () => {
    await admin.patch('/organisation', { swapNeedsApproval: false });
    const { colleague, assignment } = await createColleagueAssignment();
    const swap = await offerSwap(colleague, assignment);
    return () => acceptSwap(worker, swap);
  },
  'an auto-fill': async () => {
    await createShift(agency, { jobId });
    const plan = await createPlan(server, admin);
    return () => applyPlan(admin, plan);
  },
  'a copy of a rota': async () => {
    await assignMember(agency, await createShift(agency, { jobId }), worker);
    const rota = await createRota(agency, { weekStart: NEXT_WEEK_START });
    return () =>
      admin.post(`/rotas/${rota.id}/copy-last-week`, { withPeople: true });
  },
  'a copy of a week': async () => {
    await assignMember(agency, await createShift(agency, { jobId }), worker);
    return () =>
      admin.post('/week-overview/copy-last-week', {
        weekStart: NEXT_WEEK_START,
        locationIds: [agency.locationId],
        withPeople: true,
      });
  },
  'a shift edit': async () => {
    const { shiftId } = await createAcceptedAssignment(agency, worker);
    return () => admin.patch(`/shifts/${shiftId}`, { jobId });
  },
};

describe.each(Object.entries(PREPARE_BY_PATH))(
  '%s',
  (_path, prepareRequest) => {
    test('is flagged by a concurrent move of its job', async () => {
      await runOverlapping(server, await prepareRequest(), moveJob);
      expect(await listWorkerFlags()).toEqual([{ unqualifiedReason: 'job' }]);
    });

    test("is flagged by a concurrent removal of the worker's job", async () => {
      await runOverlapping(server, await prepareRequest(), removeWorkerJobs);
      expect(await listWorkerFlags()).toEqual([{ unqualifiedReason: 'job' }]);
    });
  },
);

test('an assignment is rejected during a move of its job', async () => {
  const shift = await createShift(agency, { jobId });
  const [, { body }] = await runOverlapping(server, moveJob, () =>
    admin.post('/assignments', { shiftId: shift.id, memberId: worker.id }),
  );
  expect(body).toMatchObject({ code: 'not_eligible', reasons: ['job'] });
});

test('a draft is not offered during a move of its job', async () => {
  const shift = await createShift(agency, { jobId });
  const draft = await assignMember(agency, shift, worker);
  await runOverlapping(server, moveJob, () =>
    publishRota(agency, shift.rotaId),
  );
  expect((await getAssignment(agency, draft))?.status).toBe('draft');
});
