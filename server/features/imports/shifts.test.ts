import { createAgency, type Agency } from '@rotaloom/test/agency';
import {
  assignMember,
  createAcceptedAssignment,
  createRota,
  createShift,
  getRota,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { importFile } from '@rotaloom/test/transfer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
beforeEach(async () => {
  agency = await createAgency(server);
});

/** Each row is a Carer shift at Elm House: date, start, end, places, break and notes. */
function importShifts(...rows: string[]) {
  return importFile(agency, 'shifts', [
    'Location,Job,Date,Start,End,Places,Break,Notes',
    ...rows.map((row) => `Elm House,Carer,${row}`),
  ]);
}

async function listShifts(weekStart: string) {
  const { id } = await createRota(agency, { weekStart });
  return (await getRota(agency, id)).shifts;
}

test('a night across the spring clock change lasts 7 hours, in the week that it starts', async () => {
  await importShifts('2027-03-27,22:00,06:00');
  expect(await listShifts('2027-03-22')).toMatchObject([
    {
      start: '2027-03-27T22:00:00.000Z',
      end: '2027-03-28T05:00:00.000Z',
      headcount: 1,
      cost: '84.00',
    },
  ]);
});

test("times are local to the shift's location", async () => {
  await agency.admin.patch(`/locations/${agency.locationId}`, {
    timeZone: 'Pacific/Auckland',
  });
  await importShifts('2028-01-03,00:30,8am');
  expect(await listShifts('2028-01-03')).toMatchObject([
    { start: '2028-01-02T11:30:00.000Z' },
  ]);
});

test('an end of 24:00 is the following midnight', async () => {
  await importShifts('2027-01-12,16:00,24:00');
  expect(await listShifts('2027-01-11')).toMatchObject([
    { end: '2027-01-13T00:00:00.000Z' },
  ]);
});

test('a row with the same location, job, start and end updates that shift', async () => {
  const { id } = await createShift(agency, { notes: 'Side door' });
  await importShifts(',2027-01-12 09:00,2027-01-12T17:00:00Z,3,30,');
  expect(await listShifts('2027-01-11')).toMatchObject([
    { id, headcount: 3, breakMinutes: 30, notes: 'Side door' },
  ]);
});

test('an edit notifies the assignee in the app and sends no mail', async () => {
  const worker = await agency.addMember();
  await createAcceptedAssignment(agency, worker);
  await server.runJobs();
  const mailCount = server.mail.messages.length;

  await importShifts('2027-01-12,09:00,17:00,,,Use the side door');
  await server.runJobs();
  expect((await worker.get('/notifications')).body).toHaveProperty(
    'items.0.kind',
    'shift_changed',
  );
  expect(server.mail.messages).toHaveLength(mailCount);
});

test.each([
  ['no date', [',09:00,17:00'], 'has no date'],
  ['25 hours', ['2027-10-30,09:00,09:00'], 'at most 24 hours'],
  [
    'a repeated row',
    ['2027-01-12,09:00,17:00', '2027-01-12,9am,5pm'],
    'also on row 2',
  ],
])('a shift with %s is a problem', async (_name, rows, message) => {
  expect((await importShifts(...rows)).problems).toMatchObject([
    { message: expect.stringContaining(message) },
  ]);
});

test('a job with no rate is a problem', async () => {
  await agency.admin.patch(`/jobs/${agency.jobId}`, { payRate: null });
  expect((await importShifts('2027-01-12,09:00,17:00')).problems).toEqual([
    { row: 2, message: 'Carer: Job has no pay rate.' },
  ]);
});

test('a headcount below the number of assignees is a problem', async () => {
  const shift = await createShift(agency, { headcount: 2 });
  await assignMember(agency, shift, await agency.addMember());
  await assignMember(agency, shift, await agency.addMember());
  const { problems } = await importShifts('2027-01-12,09:00,17:00,1');
  expect(problems).toEqual([
    { row: 2, message: expect.stringContaining('2 people are on this shift') },
  ]);
});

test('without a Places column, one row for each person gives the headcount', async () => {
  await importFile(agency, 'shifts', [
    'Location,Area,Team Member,Start Date,Start Time,End Time',
    'Elm House,Carer,Ann Lee,2027-01-12,09:00,17:00',
    'Elm House,Carer,Bo Reid,2027-01-12,09:00,17:00',
  ]);
  expect(await listShifts('2027-01-11')).toMatchObject([{ headcount: 2 }]);
});

test('the preview reports a break that would take an assignee past their cap', async () => {
  const worker = await agency.addMember({
    displayName: 'Ann Lee',
    maxWeeklyHours: 7,
  });
  await createAcceptedAssignment(agency, worker, { breakMinutes: 60 });
  const { problems } = await importFile(
    agency,
    'shifts',
    [
      'Location,Job,Date,Start,End,Break',
      'Elm House,Carer,2027-01-12,09:00,17:00,0',
    ],
    { dryRun: true },
  );
  expect(problems).toEqual([
    { row: 2, message: expect.stringContaining('Ann Lee') },
  ]);
});
