import { documentEndpoints } from '@rotaloom/core/contract/documents';
import type { ImportOptions } from '@rotaloom/core/contract/imports';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { createAgency, type Agency } from '@rotaloom/test/agency';
import { startTestServer } from '@rotaloom/test/testServer';
import { importFile } from '@rotaloom/test/transfer';
import { beforeEach, expect, test } from 'vitest';

const PEOPLE_FILE = [
  'Email,Jobs,Locations,DBS',
  'ann@example.test,Cook,Oak Lodge,2028-01-31',
  'bo@example.test,cook,OAK LODGE,',
];
const OPTIONS: ImportOptions = {
  mapping: { DBS: 'expiry:new:DBS' },
  replacements: [
    { type: 'job', name: 'Cook', id: 'new' },
    { type: 'location', name: 'Oak Lodge', id: 'new' },
  ],
};
const INITIAL_NAMES = ['Carer', 'Elm House'];

const server = await startTestServer();
let agency: Agency;
beforeEach(async () => {
  agency = await createAgency(server);
});

/** The names of the agency's jobs, locations and compliance types, sorted. */
async function listRecordNames(): Promise<string[]> {
  const names: string[] = [];
  for (const table of ['jobs', 'locations', 'complianceTypes'] as const) {
    const records = await server.db
      .selectFrom(table)
      .select('name')
      .where('orgId', '=', agency.id)
      .execute();
    names.push(...records.map((record) => record.name));
  }
  return names.sort();
}

test('an import adds each new job, location and compliance type once', async () => {
  await importFile(agency, 'members', PEOPLE_FILE, OPTIONS);
  expect(await listRecordNames()).toEqual([
    'Carer',
    'Cook',
    'DBS',
    'Elm House',
    'Oak Lodge',
  ]);
});

test('a person is linked to the new records', async () => {
  await importFile(agency, 'members', PEOPLE_FILE, OPTIONS);
  const { items: members } = await agency.admin.call(memberEndpoints.list, {
    query: { q: 'ann@example.test' },
  });
  const { items: documents } = await agency.admin.call(documentEndpoints.list, {
    query: { memberId: members[0]?.id },
  });
  expect(members).toMatchObject([
    { jobs: [{ name: 'Cook' }], locations: [{ name: 'Oak Lodge' }] },
  ]);
  expect(documents).toMatchObject([
    { typeName: 'DBS', coveredUntil: '2028-01-31' },
  ]);
});

test('a preview accepts the new names and adds nothing', async () => {
  expect(
    await importFile(agency, 'members', PEOPLE_FILE, {
      ...OPTIONS,
      dryRun: true,
    }),
  ).toMatchObject({ created: 2, problemCount: 0, unknownNames: [] });
  expect(await listRecordNames()).toEqual(INITIAL_NAMES);
});

test('an import with a problem adds nothing', async () => {
  await importFile(agency, 'members', [...PEOPLE_FILE, 'no address'], OPTIONS);
  expect(await listRecordNames()).toEqual(INITIAL_NAMES);
});

test('a name that the file no longer holds is not added', async () => {
  await importFile(agency, 'members', ['Email', 'ann@example.test'], OPTIONS);
  expect(await listRecordNames()).toEqual(INITIAL_NAMES);
});

test('the same request twice changes nothing the second time', async () => {
  await importFile(agency, 'members', PEOPLE_FILE, OPTIONS);
  expect(
    await importFile(agency, 'members', PEOPLE_FILE, OPTIONS),
  ).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
});

test('new jobs whose long names start alike get different codes', async () => {
  const names = ['days', 'nights'].map(
    (period) => `Senior Registered Mental Health Nurse Practitioner ${period}`,
  );
  await importFile(
    agency,
    'members',
    ['Email,Jobs', `ann@example.test,${names.join('|')}`],
    {
      replacements: names.map((name) => ({ type: 'job', name, id: 'new' })),
    },
  );
  expect(await listRecordNames()).toEqual([...INITIAL_NAMES, ...names]);
});

test('a new name that is too long is a problem on its row', async () => {
  const name = 'x'.repeat(121);
  const { problems } = await importFile(
    agency,
    'members',
    ['Email,Jobs', `ann@example.test,${name}`],
    {
      replacements: [{ type: 'job', name, id: 'new' }],
    },
  );
  expect(problems).toEqual([
    { row: 2, message: expect.stringContaining('at most 120 characters') },
  ]);
});

test('an import of shifts adds a new location', async () => {
  const { created } = await importFile(
    agency,
    'shifts',
    ['Location,Job,Date,Start,End', 'Oak Lodge,Carer,2027-01-12,9am,5pm'],
    { replacements: OPTIONS.replacements },
  );
  expect(created).toBe(1);
  expect(await listRecordNames()).toEqual([...INITIAL_NAMES, 'Oak Lodge']);
});

test('a shift cannot use a new job, which has no rate', async () => {
  const { problems } = await importFile(
    agency,
    'shifts',
    ['Location,Job,Date,Start,End', 'Elm House,Cook,2027-01-12,9am,5pm'],
    { replacements: OPTIONS.replacements },
  );
  expect(problems).toEqual([{ row: 2, message: 'Cook: Job has no pay rate.' }]);
});
