import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { createAgency, type Agency } from '@rotaloom/test/agency';
import {
  createComplianceType,
  grantDocument,
  requireComplianceType,
} from '@rotaloom/test/documents';
import { connectLiveClient } from '@rotaloom/test/live';
import { assignMember, createShift } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import {
  downloadFile,
  generatePeopleCsv,
  importFile,
  parseCsv,
  sendImport,
} from '@rotaloom/test/transfer';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { composeName } from './members/names';

const EMAIL = 'ann@example.test';

const server = await startTestServer();
let agency: Agency;
beforeEach(async () => {
  agency = await createAgency(server);
});

async function findMember(email = EMAIL) {
  const { items } = await agency.admin.call(memberEndpoints.list, {
    query: { q: email },
  });
  return items[0]!;
}

async function listDocuments(memberId: string) {
  const { items } = await agency.admin.call(documentEndpoints.list, {
    query: { memberId },
  });
  return items;
}

test('a row becomes an invited worker, whose phone and payroll id keep their zeros and plus sign', async () => {
  await importFile(agency, 'members', [
    'First Name,Last Name,Email,Mobile,Positions,Main Location,Payroll ID,Maximum hours per week',
    `Ann,Lee,${EMAIL},+44 7700 900123,carer,elm house,00417,37.5`,
  ]);
  expect(await findMember()).toMatchObject({
    displayName: 'Ann Lee',
    role: 'worker',
    status: 'invited',
    phone: '+44 7700 900123',
    payrollId: '00417',
    maxWeeklyHours: 37.5,
    jobIds: [agency.jobId],
    locationIds: [agency.locationId],
  });
});

test.each([
  [{ firstName: 'Robert', preferredName: 'Bob', lastName: 'Lee' }],
  [{ firstName: 'Robert', preferredName: 'Bob Lee', lastName: 'Lee' }],
  [{ displayName: 'Bob', lastName: 'Lee' }],
])('%j is named Bob Lee', (values) => {
  expect(composeName(values)).toEqual({ name: 'Bob Lee', isComplete: true });
});

test('a dry run reports the counts and writes nothing', async () => {
  const result = await importFile(
    agency,
    'members',
    ['Email', EMAIL, agency.admin.email],
    { dryRun: true },
  );
  expect(result).toMatchObject({
    created: 1,
    updated: 0,
    unchanged: 1,
    problems: [],
  });
  expect(await findMember()).toBeUndefined();
});

test('one problem stops the whole file', async () => {
  const { problems } = await importFile(agency, 'members', [
    'Email',
    EMAIL,
    'not an address',
  ]);
  expect(problems).toEqual([
    { row: 3, message: expect.stringContaining('“not an address”') },
  ]);
  expect(await findMember()).toBeUndefined();
});

test('a repeated address is a problem that names the first row', async () => {
  const { problems } = await importFile(agency, 'members', [
    'Email',
    EMAIL,
    EMAIL.toUpperCase(),
  ]);
  expect(problems).toEqual([
    { row: 3, message: expect.stringContaining('also on row 2') },
  ]);
});

test('the same file sent twice at once is applied once', async () => {
  await createComplianceType(agency, { name: 'DBS' });
  const lines = ['Name,Email,Jobs,DBS', `Ann,${EMAIL},Carer,2028-01-31`];
  const results = await Promise.all([
    importFile(agency, 'members', lines),
    importFile(agency, 'members', lines),
  ]);
  expect(
    results
      .map(({ created, updated, unchanged }) => [created, updated, unchanged])
      .sort(),
  ).toEqual([
    [0, 0, 1],
    [1, 0, 0],
  ]);
});

test('an empty cell and an absent column leave what is there', async () => {
  const { email } = await agency.addMember({
    displayName: 'Ann',
    phone: '0123',
    payrollId: 'P1',
  });
  await importFile(agency, 'members', [
    'Email,Name,Jobs,Phone',
    `${email},,,0456`,
  ]);
  expect(await findMember(email)).toMatchObject({
    displayName: 'Ann',
    phone: '0456',
    payrollId: 'P1',
    jobIds: [agency.jobId],
  });
});

test('a first name alone does not replace a stored name', async () => {
  const { email } = await agency.addMember({ displayName: 'Ann Lee' });
  await importFile(agency, 'members', [
    'Email,First Name,Last Name,Phone',
    `${email},Ann,,0123`,
  ]);
  expect(await findMember(email)).toMatchObject({
    displayName: 'Ann Lee',
    phone: '0123',
  });
});

test('an existing role never changes', async () => {
  const { email } = await agency.addMember({ displayName: 'Ann' });
  const { warnings } = await importFile(agency, 'members', [
    'Email,Role,Phone',
    `${email},Admin,0123`,
  ]);
  expect((await findMember(email)).role).toBe('worker');
  expect(warnings[0]?.message).toContain('Ann keeps the role Worker');
});

test('a removed member is neither restored nor edited', async () => {
  const { id, email } = await agency.addMember({ displayName: 'Ann' });
  await agency.admin.delete(`/members/${id}`);
  await importFile(agency, 'members', ['Email,Name', `${email},Anne`], {
    activate: true,
  });
  expect((await agency.admin.get(`/members/${id}`)).body).toMatchObject({
    status: 'removed',
    displayName: 'Ann',
  });
});

test('imported people get no mail until the invitations are sent', async () => {
  const email = 'uninvited@example.test';
  await requireComplianceType(server, agency, { name: 'DBS' });
  await importFile(
    agency,
    'members',
    ['Email,Jobs,DBS', `${email},Carer,2027-01-10`],
    { activate: true },
  );
  await server.runNightlyJob();
  await server.runJobs();
  expect(server.mail.listMessagesTo(email)).toEqual([]);

  await agency.admin.call(memberEndpoints.sendInvitations);
  await server.runJobs();
  expect(server.mail.listMessagesTo(email)).toHaveLength(1);
});

test('a file over 10 MB is rejected with the limit', async () => {
  const { status, body } = await sendImport(
    agency,
    'members',
    Buffer.alloc(10 * 1024 * 1024 + 1, 'a'),
  );
  expect([status, body]).toMatchObject([
    413,
    { detail: expect.stringContaining('10 MB') },
  ]);
});

describe('jobs and locations', () => {
  test('an unknown name is a problem on each row and is listed once', async () => {
    const result = await importFile(agency, 'members', [
      'Email,Jobs',
      `${EMAIL},Chef`,
      'bo@example.test,chef',
    ]);
    expect(result).toMatchObject({
      problemCount: 2,
      unknownNames: [{ type: 'job', name: 'Chef', rowCount: 2 }],
    });
  });

  test('replacements substitute or omit unknown names', async () => {
    await importFile(
      agency,
      'members',
      ['Email,Jobs,Locations', `${EMAIL},HCA,Old Site`],
      {
        replacements: [
          { type: 'job', name: 'hca', id: agency.jobId },
          { type: 'location', name: 'Old Site', id: null },
        ],
      },
    );
    expect(await findMember()).toMatchObject({
      jobIds: [agency.jobId],
      locationIds: [],
    });
  });

  test("a replacement with another organisation's job is not found", async () => {
    const { jobId } = await createAgency(server);
    const { status } = await sendImport(
      agency,
      'members',
      ['Email,Jobs', `${EMAIL},HCA`],
      { replacements: [{ type: 'job', name: 'HCA', id: jobId }] },
    );
    expect(status).toBe(404);
  });

  test('a list keeps a name that holds a comma whole', async () => {
    await agency.admin.post('/locations', { name: 'Smith, Jones and Co' });
    await importFile(agency, 'members', [
      'Email,Locations',
      `${EMAIL},"Elm House, Smith, Jones and Co"`,
    ]);
    expect(
      (await findMember()).locations.map((location) => location.name),
    ).toEqual(['Elm House', 'Smith, Jones and Co']);
  });
});

describe('document dates', () => {
  let typeId: string;
  beforeEach(async () => {
    typeId = (
      await requireComplianceType(server, agency, {
        name: 'DBS',
        expiryRequired: true,
      })
    ).id;
  });

  test('a date records a check that the importer approved, with no file', async () => {
    await importFile(agency, 'members', [
      'Email,Jobs,DBS',
      `${EMAIL},Carer,31/01/2028`,
    ]);
    expect(
      parseCsv(await downloadFile(agency.admin, '/exports/compliance')),
    ).toMatchObject([
      {
        Document: 'DBS',
        Status: 'Compliant',
        Expires: '2028-01-31',
        'Approved by': 'Ada Admin',
        'Approved on': '2027-01-04',
        Evidence: 'No file held',
      },
    ]);
  });

  test('an activated worker with a date can be booked at once', async () => {
    await importFile(
      agency,
      'members',
      ['Email,Jobs,Locations,DBS', `${EMAIL},Carer,Elm House,2028-01-31`],
      { activate: true },
    );
    const assignment = await assignMember(
      agency,
      await createShift(agency),
      await findMember(),
    );
    expect(assignment.status).toBe('draft');
  });

  test('a past date imports as expired', async () => {
    await importFile(agency, 'members', ['Email,DBS', `${EMAIL},2027-01-03`]);
    expect(await listDocuments((await findMember()).id)).toMatchObject([
      { status: 'expired' },
    ]);
  });

  test('a date never overwrites a reviewed document', async () => {
    const { id, email } = await agency.addMember();
    await grantDocument(server, agency, {
      memberId: id,
      typeId,
      expiresOn: '2027-06-30',
    });
    await importFile(agency, 'members', ['Email,DBS', `${email},2030-01-31`]);
    expect(await listDocuments(id)).toMatchObject([
      { coveredUntil: '2027-06-30' },
    ]);
  });

  test("the importer's own date is left out", async () => {
    const { warnings } = await importFile(agency, 'members', [
      'Email,DBS',
      `${agency.admin.email},2030-01-31`,
    ]);
    expect(await listDocuments(agency.admin.id)).toEqual([]);
    expect(warnings[0]?.message).toContain('cannot approve your own DBS');
  });
});

test('the importer is notified of how many people are saved after each batch', async () => {
  const { socket } = await connectLiveClient(agency.admin);
  const handleProgress = vi.fn();
  socket.on('importProgress', handleProgress);
  await importFile(
    agency,
    'members',
    generatePeopleCsv(1001, {
      jobs: ['Carer'],
      locations: ['Elm House'],
      complianceTypes: [],
    }),
  );
  await expect
    .poll(() => handleProgress.mock.calls.flat())
    .toEqual([
      { savedCount: 1000, totalCount: 1001 },
      { savedCount: 1001, totalCount: 1001 },
    ]);
});
