import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { MAX_JOB_DEPTH } from '@rotaloom/core/rules/jobTree';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { createComplianceType, submitUpload } from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember({ jobIds: [] });
});

/** The job requires a new type named `${name} check`. */
async function createJobWithType(name: string, parentId?: string) {
  const type = await createComplianceType(agency, { name: `${name} check` });
  const job = await agency.admin.call(jobEndpoints.create, {
    body: { name, code: name, parentId, requiredComplianceTypeIds: [type.id] },
  });
  return { id: job.id, typeId: type.id };
}

function setJobs(jobIds: string[]) {
  return agency.admin.patch(`/members/${worker.id}`, { jobIds });
}

async function listDocuments() {
  return (await worker.call(documentEndpoints.list)).items;
}

test('a worker is asked for the types of their job, its ancestors and its descendants, but not its siblings', async () => {
  const root = await createJobWithType('Root');
  const middle = await createJobWithType('Middle', root.id);
  await createJobWithType('Leaf', middle.id);
  await createJobWithType('Sibling', root.id);
  await setJobs([middle.id]);
  expect(await listDocuments()).toMatchObject([
    { typeName: 'Leaf check', status: 'missing', neededFor: ['Middle'] },
    { typeName: 'Middle check' },
    { typeName: 'Root check' },
  ]);
});

test('a job at the maximum depth inherits the type of every ancestor', async () => {
  let job = await createJobWithType('Level1');
  for (let depth = 2; depth <= MAX_JOB_DEPTH; depth++)
    job = await createJobWithType(`Level${depth}`, job.id);
  await setJobs([job.id]);
  expect(await listDocuments()).toHaveLength(MAX_JOB_DEPTH);
});

test('adding a type to a job asks the workers who already have that job', async () => {
  await setJobs([agency.jobId]);
  const type = await createComplianceType(agency);
  await agency.admin.patch(`/jobs/${agency.jobId}`, {
    requiredComplianceTypeIds: [type.id],
  });
  expect(await listDocuments()).toMatchObject([
    { typeId: type.id, neededFor: ['Carer'] },
  ]);
});

test('a concurrent job edit and member edit still assign the type', async () => {
  const type = await createComplianceType(agency);
  await Promise.all([
    setJobs([agency.jobId]),
    agency.admin.patch(`/jobs/${agency.jobId}`, {
      requiredComplianceTypeIds: [type.id],
    }),
  ]);
  expect(await listDocuments()).toMatchObject([{ typeId: type.id }]);
});

test('a type that is no longer required and was never uploaded stops being asked for', async () => {
  await setJobs([(await createJobWithType('Cook')).id]);
  await setJobs([]);
  expect(await listDocuments()).toEqual([]);
});

test('a type that is no longer required keeps its uploads as history', async () => {
  await setJobs([(await createJobWithType('Cook')).id]);
  const [document] = await listDocuments();
  await submitUpload(worker, document!.id);
  await setJobs([]);
  expect(await listDocuments()).toMatchObject([
    { status: 'submitted', required: false },
  ]);
});

test('a type that a manager assigned stays when the job goes', async () => {
  const job = await createJobWithType('Cook');
  await setJobs([job.id]);
  await agency.admin.post('/documents', {
    memberId: worker.id,
    typeId: job.typeId,
  });
  await setJobs([]);
  expect(await listDocuments()).toMatchObject([
    { typeId: job.typeId, required: true },
  ]);
});

test('a manager cannot stop asking for a type that a job requires', async () => {
  await setJobs([(await createJobWithType('Cook')).id]);
  const [document] = await listDocuments();
  expect(await agency.admin.delete(`/documents/${document!.id}`)).toMatchObject(
    {
      status: 409,
      body: {
        code: 'document_required',
        detail: 'Cook check is needed for Cook.',
      },
    },
  );
});

test("a job's new types are requested from its workers in one notification", async () => {
  await setJobs([agency.jobId]);
  const firstAid = await createComplianceType(agency);
  const dbs = await createComplianceType(agency, { name: 'DBS' });
  await agency.admin.patch(`/jobs/${agency.jobId}`, {
    requiredComplianceTypeIds: [firstAid.id, dbs.id],
  });
  expect(await listNotificationTexts(worker, 'document_requested')).toEqual([
    'Please upload your DBS and First aid.',
  ]);
});

test('a type that the worker has already uploaded is not requested again', async () => {
  const job = await createJobWithType('Nurse');
  await setJobs([job.id]);
  for (const { id } of await listDocuments()) await submitUpload(worker, id);
  await setJobs([]);
  await setJobs([job.id]);
  expect(await listNotificationTexts(worker, 'document_requested')).toEqual([
    'Please upload your Nurse check.',
  ]);
});
