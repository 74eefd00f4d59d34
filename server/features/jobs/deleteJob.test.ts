import { templateEndpoints } from '@rotaloom/core/contract/templates';
import { createAgency, type Agency } from '@rotaloom/test/agency';
import { createComplianceType } from '@rotaloom/test/documents';
import { createJob, listAuditEntries } from '@rotaloom/test/people';
import { createShift } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;

beforeEach(async () => {
  agency = await createAgency(server);
});

function createTemplate() {
  const { admin, locationId, jobId } = agency;
  const slot = {
    weekday: 1,
    start: '09:00',
    end: '17:00',
    jobId,
    headcount: 1,
  };
  return admin.call(templateEndpoints.create, {
    body: { locationId, name: 'Standard week', slots: [slot] },
  });
}

function createUplift() {
  return agency.admin.post('/uplifts', {
    name: 'Sundays',
    multiplier: '1.5',
    weekdays: [7],
    jobId: agency.jobId,
  });
}

test('an unused job is deleted', async () => {
  await agency.admin.delete(`/jobs/${agency.jobId}`);

  expect((await agency.admin.get('/jobs')).body).toMatchObject({ items: [] });
});

test("the audit entry keeps the deleted job's name", async () => {
  await agency.admin.delete(`/jobs/${agency.jobId}`);

  expect(await listAuditEntries(server, agency, 'job.deleted')).toMatchObject([
    { details: { name: 'Carer' } },
  ]);
});

test("a deleted job's types are no longer asked of its parent's workers", async () => {
  const worker = await agency.addMember();
  const type = await createComplianceType(agency);
  const job = await createJob(agency, {
    parentId: agency.jobId,
    requiredComplianceTypeIds: [type.id],
  });

  await agency.admin.delete(`/jobs/${job.id}`);

  expect((await worker.get('/documents')).body).toMatchObject({ items: [] });
});

test.each([
  { usage: 'shifts', createUsage: () => createShift(agency) },
  { usage: 'people', createUsage: () => agency.addMember() },
  {
    usage: 'jobs under it',
    createUsage: () => createJob(agency, { parentId: agency.jobId }),
  },
  { usage: 'templates', createUsage: createTemplate },
  { usage: 'uplifts', createUsage: createUplift },
])('a job with $usage cannot be deleted', async ({ usage, createUsage }) => {
  await createUsage();

  expect(await agency.admin.delete(`/jobs/${agency.jobId}`)).toMatchObject({
    status: 409,
    body: {
      code: 'job_in_use',
      detail: `Carer has ${usage}. Archive it instead.`,
    },
  });
});
