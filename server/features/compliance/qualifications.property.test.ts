import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { MAX_JOB_DEPTH } from '@rotaloom/core/rules/jobTree';
import { createAgency } from '@rotaloom/test/agency';
import { createJob, createLocation } from '@rotaloom/test/people';
import {
  createOfferedAssignment,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await startTestServer();
const agency = await createAgency(server);
const locationIds = [agency.locationId, (await createLocation(agency)).id];
const jobIds = [agency.jobId];
while (jobIds.length < MAX_JOB_DEPTH)
  jobIds.push((await createJob(agency, { parentId: jobIds.at(-1) })).id);

// An assignee is not listed as a candidate, so a second member with the same links gives the eligibility reasons.
const assignee = await agency.addMember();
const candidate = await agency.addMember();
const offers = [];
for (const jobId of jobIds)
  offers.push(await createOfferedAssignment(agency, assignee, { jobId }));

async function listCandidateReasons(shiftId) {
  const { items } = await agency.admin.call(shiftEndpoints.listCandidates, {
    params: { id: shiftId },
  });
  return items.find(({ memberId }) => memberId === candidate.id).reasons;
}

const anyLinks = fc.record({
  jobIds: fc.subarray(jobIds, { maxLength: 2 }),
  locationIds: fc.subarray(locationIds, { minLength: 1 }),
});

test('unqualifiedReason agrees with evaluateEligibility', async () => {
  await fc.assert(
    fc.asyncProperty(anyLinks, async (links) => {
      for (const { id } of [assignee, candidate])
        await agency.admin.patch(`/members/${id}`, links);
      for (const offer of offers) {
        const reasons = await listCandidateReasons(offer.shiftId);
        const expected =
          ['location', 'job'].find((reason) => reasons.includes(reason)) ??
          null;
        expect((await getAssignment(agency, offer)).unqualifiedReason).toBe(
          expected,
        );
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});
