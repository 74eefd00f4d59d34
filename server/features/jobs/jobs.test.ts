import { jobEndpoints, type Job } from '@rotaloom/core/contract/jobs';
import { createAgency, type Agency } from '@rotaloom/test/agency';
import { createComplianceType } from '@rotaloom/test/documents';
import { createJob, getMember, listAuditEntries } from '@rotaloom/test/people';
import { createShift } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();

function patchJob(agency: Agency, jobId: string, changes: object) {
  return agency.admin.patch(`/jobs/${jobId}`, changes);
}

async function getJob(agency: Agency, jobId: string): Promise<Job | undefined> {
  const { jobs } = await agency.admin.call(jobEndpoints.getTree);
  return jobs.find((job) => job.id === jobId);
}

/** Extends the agency's root job to depth 4. */
async function createDescendants(agency: Agency) {
  const second = await createJob(agency, { parentId: agency.jobId });
  const third = await createJob(agency, { parentId: second.id });
  const fourth = await createJob(agency, { parentId: third.id });
  return { second, third, fourth };
}

describe('rates', () => {
  test('a job inherits the rate and unit of its nearest ancestor that has one', async () => {
    const agency = await createAgency(server);
    const { second, fourth } = await createDescendants(agency);

    await patchJob(agency, second.id, { payRate: '90', payUnit: 'shift' });

    expect(await getJob(agency, fourth.id)).toMatchObject({
      payRate: null,
      effectiveRate: '90.00',
      effectiveUnit: 'shift',
      rateSource: { id: second.id },
    });
  });

  test('0.00 is a rate', async () => {
    const agency = await createAgency(server);

    const job = await createJob(agency, {
      parentId: agency.jobId,
      payRate: '0.00',
      payUnit: 'hour',
    });

    expect(job.effectiveRate).toBe('0.00');
  });

  test('a blank rate clears the unit and inherits', async () => {
    const agency = await createAgency(server);
    const job = await createJob(agency, {
      parentId: agency.jobId,
      payRate: '90.00',
      payUnit: 'shift',
    });

    const { body } = await patchJob(agency, job.id, { payRate: '' });

    expect(body).toMatchObject({
      payRate: null,
      payUnit: null,
      effectiveRate: '12.00',
      effectiveUnit: 'hour',
    });
  });

  test('a new rate keeps the unit', async () => {
    const agency = await createAgency(server);

    const { body } = await patchJob(agency, agency.jobId, { payRate: '13.00' });

    expect(body).toMatchObject({ payRate: '13.00', payUnit: 'hour' });
  });

  test.each([
    ['a negative rate', { payRate: '-1.00', payUnit: 'hour' }, 'payRate'],
    ['a rate without a unit', { payRate: '12.00' }, 'payUnit'],
    ['a unit without a rate', { payUnit: 'hour' }, 'payRate'],
    [
      'an upcoming rate without a date',
      { upcomingRate: '13.00' },
      'upcomingRateFrom',
    ],
    [
      'a date without an upcoming rate',
      { upcomingRateFrom: '2027-04-01' },
      'upcomingRate',
    ],
    [
      'an upcoming rate without a current one',
      { upcomingRate: '13.00', upcomingRateFrom: '2027-04-01' },
      'payRate',
    ],
  ])(
    '%s is rejected by its field',
    async (_description, fields, expectedField) => {
      const { admin } = await createAgency(server);

      const response = await admin.post('/jobs', {
        name: 'Cook',
        code: 'COOK',
        ...fields,
      });

      expect(response).toMatchObject({
        status: 400,
        body: { errors: { [expectedField]: expect.any(String) } },
      });
    },
  );

  test("an upcoming rate takes effect at the organisation's midnight", async () => {
    const agency = await createAgency(server);
    await patchJob(agency, agency.jobId, {
      upcomingRate: '13.00',
      upcomingRateFrom: '2027-04-01',
    });

    await server.setTime('2027-03-31T22:59Z');
    expect((await getJob(agency, agency.jobId))?.effectiveRate).toBe('12.00');
    await server.setTime('2027-03-31T23:00Z');
    expect((await getJob(agency, agency.jobId))?.effectiveRate).toBe('13.00');
  });

  test('a new rate replaces an upcoming rate that has begun', async () => {
    const agency = await createAgency(server);
    await patchJob(agency, agency.jobId, {
      upcomingRate: '13.00',
      upcomingRateFrom: '2027-04-01',
    });
    await server.setTime('2027-05-01T09:00Z');

    const { body } = await patchJob(agency, agency.jobId, { payRate: '14.00' });

    expect(body).toMatchObject({ effectiveRate: '14.00', upcomingRate: null });
  });

  test('the next upcoming rate keeps the one that has begun', async () => {
    const agency = await createAgency(server);
    const job = await createJob(agency, {
      parentId: agency.jobId,
      upcomingRate: '13.00',
      upcomingRateFrom: '2027-04-01',
    });
    await server.setTime('2027-05-01T09:00Z');

    const { body } = await patchJob(agency, job.id, {
      upcomingRate: '14.00',
      upcomingRateFrom: '2028-04-01',
    });

    expect(body).toMatchObject({
      payRate: '13.00',
      payUnit: 'hour',
      upcomingRate: '14.00',
    });
  });

  test('a rate change is audited with both values', async () => {
    const agency = await createAgency(server);

    await patchJob(agency, agency.jobId, { payRate: '13.00' });

    expect(
      await listAuditEntries(server, agency, 'job.rate_changed'),
    ).toMatchObject([
      {
        jobId: agency.jobId,
        details: { from: '12.00 per hour', to: '13.00 per hour' },
      },
    ]);
  });

  test('a worker receives no rates', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();

    const { body } = await worker.get('/jobs');

    expect(body).toMatchObject({ items: [{ name: 'Carer' }] });
    expect(JSON.stringify(body)).not.toMatch(/rate|12\.00/i);
  });

  test("a rate that a descendant's future shift depends on cannot be cleared", async () => {
    const agency = await createAgency(server);
    const child = await createJob(agency, { parentId: agency.jobId });
    await createShift(agency, { jobId: child.id });

    const response = await patchJob(agency, agency.jobId, { payRate: null });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'job_has_no_rate' },
    });
  });

  test('a job with a future shift cannot move away from its rate', async () => {
    const agency = await createAgency(server);
    const child = await createJob(agency, { parentId: agency.jobId });
    await createShift(agency, { jobId: child.id });

    const response = await patchJob(agency, child.id, { parentId: null });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'job_has_no_rate' },
    });
  });

  test('a rate can be cleared once its shifts have ended', async () => {
    const agency = await createAgency(server);
    const shift = await createShift(agency);
    await server.setTime(shift.end);

    const { body } = await patchJob(agency, agency.jobId, { payRate: null });

    expect(body).toMatchObject({ effectiveRate: null });
  });
});

describe('the tree', () => {
  test('a fifth level is rejected', async () => {
    const agency = await createAgency(server);
    const { fourth } = await createDescendants(agency);

    const response = await agency.admin.post('/jobs', {
      name: 'Cook',
      code: 'COOK',
      parentId: fourth.id,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'job_too_deep' },
    });
  });

  test('a move that takes a descendant past depth 4 is rejected', async () => {
    const agency = await createAgency(server);
    await createDescendants(agency);
    const otherRoot = await createJob(agency);

    const response = await patchJob(agency, agency.jobId, {
      parentId: otherRoot.id,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'job_too_deep' },
    });
  });

  test('a move updates the depth of every descendant', async () => {
    const agency = await createAgency(server);
    const { third, fourth } = await createDescendants(agency);

    await patchJob(agency, third.id, { parentId: null });

    expect((await getJob(agency, fourth.id))?.depth).toBe(2);
  });

  test('a job cannot be its own parent', async () => {
    const agency = await createAgency(server);

    const response = await patchJob(agency, agency.jobId, {
      parentId: agency.jobId,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'job_cycle' },
    });
  });

  test('a job cannot move under its descendant', async () => {
    const agency = await createAgency(server);
    const { fourth } = await createDescendants(agency);

    const response = await patchJob(agency, agency.jobId, {
      parentId: fourth.id,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'job_cycle' },
    });
  });

  test('two simultaneous moves cannot form a cycle', async () => {
    const agency = await createAgency(server);
    const otherRoot = await createJob(agency);

    const responses = await Promise.all([
      patchJob(agency, agency.jobId, { parentId: otherRoot.id }),
      patchJob(agency, otherRoot.id, { parentId: agency.jobId }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a repeated code is rejected whatever its case', async () => {
    const { admin } = await createAgency(server);

    const response = await admin.post('/jobs', {
      name: 'Night carer',
      code: 'carer',
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'job_code_taken' },
    });
  });

  test('each job is followed by its descendants', async () => {
    const agency = await createAgency(server);
    await createJob(agency, { name: 'Cook' });
    await createJob(agency, { name: 'Senior carer', parentId: agency.jobId });

    const { jobs } = await agency.admin.call(jobEndpoints.getTree);

    expect(jobs.map((job) => job.name)).toEqual([
      'Carer',
      'Senior carer',
      'Cook',
    ]);
  });

  test('archiving a job archives its descendants', async () => {
    const agency = await createAgency(server);
    const { third } = await createDescendants(agency);

    await patchJob(agency, third.id, { archived: true });

    const { jobs } = await agency.admin.call(jobEndpoints.getTree);
    expect(jobs.map((job) => job.archived)).toEqual([false, false, true, true]);
  });

  test('a job cannot be added under an archived job', async () => {
    const agency = await createAgency(server);
    await patchJob(agency, agency.jobId, { archived: true });

    const response = await agency.admin.post('/jobs', {
      name: 'Cook',
      code: 'COOK',
      parentId: agency.jobId,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'job_archived' },
    });
  });

  test('restoring a job restores its ancestors', async () => {
    const agency = await createAgency(server);
    const { third } = await createDescendants(agency);
    await patchJob(agency, agency.jobId, { archived: true });

    await patchJob(agency, third.id, { archived: false });

    const { jobs } = await agency.admin.call(jobEndpoints.getTree);
    expect(jobs.map((job) => job.archived)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  test("a new required type is assigned to the job's workers", async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    const type = await createComplianceType(agency);

    await patchJob(agency, agency.jobId, {
      requiredComplianceTypeIds: [type.id],
    });

    expect((await getMember(agency, worker)).complianceStatus).toBe('missing');
  });
});
