import { randomUUID } from 'node:crypto';
import { complianceEndpoints } from '@rotaloom/core/contract/compliance';
import { listMissingTypes } from '@rotaloom/core/rules/eligibility';
import { NO_EXPIRY_DATE } from '@rotaloom/core/rules/eligibilityFacts';
import { MAX_JOB_DEPTH } from '@rotaloom/core/rules/jobTree';
import { createAgency } from '@rotaloom/test/agency';
import { createComplianceType } from '@rotaloom/test/documents';
import { createJob, createLocation } from '@rotaloom/test/people';
import { createOfferedAssignment } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await startTestServer();
const agency = await createAgency(server);
const orgId = agency.id;

// The default shift is dated 12 January in London and 11 January in Honolulu.
const locationIds = [
  agency.locationId,
  (await createLocation(agency, { timeZone: 'Pacific/Honolulu' })).id,
];
const jobIds = [agency.jobId];
while (jobIds.length < MAX_JOB_DEPTH)
  jobIds.push((await createJob(agency, { parentId: jobIds.at(-1) })).id);
const types = [
  await createComplianceType(agency, { name: 'DBS', cannotBeOverridden: true }),
  await createComplianceType(agency, { name: 'First aid' }),
];
const worker = await agency.addMember({ locationIds });
const offers = [];
for (const [jobIndex, jobId] of jobIds.entries())
  for (const locationId of locationIds)
    offers.push({
      ...(await createOfferedAssignment(agency, worker, { jobId, locationId })),
      jobLineageIds: jobIds.slice(0, jobIndex + 1),
      locationId,
    });

/** For each type: what requires it, how long the worker is covered, and whether a manager overrode it. */
const anyTypeStates = fc.tuple(
  ...types.map((type) =>
    fc.record({
      type: fc.constant(type),
      jobIds: fc.subarray(jobIds, { maxLength: 2 }),
      locationIds: fc.subarray(locationIds, { maxLength: 1 }),
      coveredUntil: fc.constantFrom(
        undefined,
        '2027-01-10',
        '2027-01-11',
        '2027-01-12',
        NO_EXPIRY_DATE,
      ),
      isOverridden: fc.boolean(),
    }),
  ),
);

async function replaceRows(table, rows) {
  await server.db.deleteFrom(table).execute();
  for (const row of rows)
    await server.db
      .insertInto(table)
      .values({ orgId, ...row })
      .execute();
}

function listOverrideTypeIds(states) {
  return states
    .filter((state) => state.isOverridden)
    .map(({ type }) => type.id);
}

async function storeTypeStates(states) {
  await replaceRows(
    'jobComplianceTypes',
    states.flatMap((state) =>
      state.jobIds.map((jobId) => ({ jobId, typeId: state.type.id })),
    ),
  );
  await replaceRows(
    'locationComplianceTypes',
    states.flatMap((state) =>
      state.locationIds.map((locationId) => ({
        locationId,
        typeId: state.type.id,
      })),
    ),
  );
  await replaceRows(
    'documents',
    states.map(({ type, coveredUntil }) => ({
      memberId: worker.id,
      typeId: type.id,
      coveringUploadId: coveredUntil ? randomUUID() : null,
      coveredUntil: coveredUntil === NO_EXPIRY_DATE ? null : coveredUntil,
    })),
  );
  await server.db
    .updateTable('assignments')
    .set({ overrideTypeIds: listOverrideTypeIds(states) })
    .execute();
}

function listMissingTypeNames(states, { shift, jobLineageIds, locationId }) {
  const requiredTypes = states
    .filter(
      (state) =>
        state.locationIds.includes(locationId) ||
        state.jobIds.some((jobId) => jobLineageIds.includes(jobId)),
    )
    .map(({ type }) => type);
  return listMissingTypes(
    new Map(states.map(({ type, coveredUntil }) => [type.id, coveredUntil])),
    { requiredTypes, date: shift.date },
    listOverrideTypeIds(states),
  ).map(({ name }) => name);
}

test('the bookings at risk agree with listMissingTypes', async () => {
  await fc.assert(
    fc.asyncProperty(anyTypeStates, async (states) => {
      await storeTypeStates(states);
      const { items } = await agency.admin.call(
        complianceEndpoints.listBookingRisks,
      );
      const expectedEntries = offers
        .map((offer) => [offer.id, listMissingTypeNames(states, offer)])
        .filter(([, typeNames]) => typeNames.length > 0);
      expect(
        new Map(items.map((risk) => [risk.assignmentId, risk.typeNames])),
      ).toEqual(new Map(expectedEntries));
    }),
    { seed: 1, numRuns: 60 },
  );
});
