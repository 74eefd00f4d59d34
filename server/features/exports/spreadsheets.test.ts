import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { createAgency, type Agency } from '@rotaloom/test/agency';
import { createComplianceType, grantDocument } from '@rotaloom/test/documents';
import { createLocation } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { downloadFile, importFile, parseCsv } from '@rotaloom/test/transfer';
import { beforeEach, describe, expect, test } from 'vitest';

const SHIFTS_PATH = '/exports/shifts?from=2027-01-12&to=2027-10-31';

const server = await startTestServer();
let agency: Agency;
beforeEach(async () => {
  agency = await createAgency(server);
});

describe.each(['csv', 'xlsx'])('as %s', (format) => {
  test('an export of people imports again unchanged', async () => {
    const location = await createLocation(agency, {
      name: '@Home; North, East',
    });
    const namesake = await agency.admin.call(jobEndpoints.create, {
      body: { name: 'Carer', code: '007' },
    });
    const type = await createComplianceType(agency, { name: '=DBS' });
    const { id } = await agency.addMember({
      displayName: '=SUM(1,2) "Łukasz"\nNowak',
      phone: '+44 7700 900123',
      payrollId: '-0042',
      maxWeeklyHours: 37.5,
      jobIds: [agency.jobId, namesake.id],
      locationIds: [agency.locationId, location.id],
    });
    await grantDocument(server, agency, {
      memberId: id,
      typeId: type.id,
      expiresOn: '2028-02-03',
    });
    await agency.admin.patch(`/locations/${location.id}`, { archived: true });

    const result = await importFile(
      agency,
      'members',
      await downloadFile(agency.admin, `/exports/members?format=${format}`),
    );
    expect(result).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
      problems: [],
      warnings: [],
    });
    expect(result.columns.filter((column) => !column.field)).toMatchObject([
      { header: 'Status' },
    ]);
  });

  test.each([
    ['shifts', `${SHIFTS_PATH}&format=${format}`],
    ['locations', `/exports/locations?format=${format}`],
  ] as const)(
    'an export of %s imports again unchanged when two locations share a name',
    async (kind, path) => {
      const namesake = await createLocation(agency, { name: 'Elm House' });
      await createShift(agency);
      await createShift(agency, { locationId: namesake.id });
      expect(
        await importFile(agency, kind, await downloadFile(agency.admin, path)),
      ).toMatchObject({ created: 0, updated: 0, unchanged: 2, problems: [] });
    },
  );

  test('an export of shifts imports again unchanged', async () => {
    await createShift(agency, {
      notes: '-bring ID\n=and gloves',
      breakMinutes: 30,
    });
    await createShift(agency, { headcount: 4 });
    // The second 01:30 of the night on which the clocks go back.
    await createShift(agency, { start: '2027-10-31T01:30:00.000Z' });

    const result = await importFile(
      agency,
      'shifts',
      await downloadFile(agency.admin, `${SHIFTS_PATH}&format=${format}`),
    );
    expect(result).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 3,
      problems: [],
    });
  });
});

test('an export of jobs recreates the tree in another organisation', async () => {
  await agency.admin.post('/jobs', {
    name: 'Senior',
    code: 'SR',
    parentId: agency.jobId,
    overtimeMultiplier: '1.5',
  });
  const file = await downloadFile(agency.admin, '/exports/jobs');
  const otherAgency = await createAgency(server);
  await importFile(otherAgency, 'jobs', file);
  expect(await downloadFile(otherAgency.admin, '/exports/jobs')).toEqual(file);
});

test('the rota export holds the shifts of the range in local time, with who accepted them', async () => {
  await createShift(agency, { start: '2027-01-11T23:00:00.000Z' });
  await createAcceptedAssignment(
    agency,
    await agency.addMember({ displayName: 'Ann' }),
    { start: '2027-06-01T23:30:00.000Z', headcount: 3 },
  );
  expect(parseCsv(await downloadFile(agency.admin, SHIFTS_PATH))).toMatchObject(
    [
      {
        Date: '2027-06-02',
        Start: '00:30',
        End: '08:30',
        'Accepted by': 'Ann',
        'Open places': '2',
      },
    ],
  );
});

test('the audit export holds an import as a sentence', async () => {
  await importFile(agency, 'locations', ['Name', 'Oak Lodge']);
  expect(
    parseCsv(await downloadFile(agency.admin, '/exports/audit')).at(-1),
  ).toMatchObject({
    Date: '2027-01-04',
    'What happened':
      'Ada Admin imported locations from a spreadsheet: 1 new and 0 changed',
  });
});

describe('a Manager', () => {
  test('exports only the people of their locations', async () => {
    const manager = await agency.addMember({
      role: 'manager',
      displayName: 'Mo',
    });
    await agency.addMember({ displayName: 'Ann' });
    await agency.addMember({
      locationIds: [(await createLocation(agency)).id],
    });
    expect(
      parseCsv(await downloadFile(manager, '/exports/members')).map(
        (row) => row.Name,
      ),
    ).toEqual(['Ann', 'Mo']);
  });

  test("exports no other Manager's document dates", async () => {
    const manager = await agency.addMember({ role: 'manager' });
    const otherManager = await agency.addMember({ role: 'manager' });
    const type = await createComplianceType(agency);
    await grantDocument(server, agency, {
      memberId: otherManager.id,
      typeId: type.id,
      expiresOn: '2028-02-03',
    });
    expect(
      String(await downloadFile(manager, '/exports/members')),
    ).not.toContain('2028-02-03');
  });

  test('exports no shift of another location', async () => {
    const manager = await agency.addMember({ role: 'manager' });
    await createShift(agency, {
      locationId: (await createLocation(agency)).id,
    });
    expect(parseCsv(await downloadFile(manager, SHIFTS_PATH))).toEqual([]);
  });
});
