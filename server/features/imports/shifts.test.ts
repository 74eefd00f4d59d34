import { MAX_HEADCOUNT } from '@rotaloom/core/contract/shifts';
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
import { beforeEach, describe, expect, test } from 'vitest';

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

describe('a time that a clock change skips', () => {
  const note =
    'The clocks go forward on 28 March 2027, so 01:30 becomes 02:30.';

  test.each([
    ['start', '2027-03-28,01:30,09:00'],
    ['end', '2027-03-27,20:00,01:30'],
  ])('moves the %s forward and says so', async (field, row) => {
    expect((await importShifts(row)).warnings).toEqual([
      { row: 2, message: note },
    ]);
    expect(await listShifts('2027-03-22')).toMatchObject([
      { [field]: '2027-03-28T01:30:00.000Z' },
    ]);
  });

  test.each([
    ['with', ',Places'],
    ['without', ''],
  ])(
    'is a problem if it makes two rows equal, %s a Places column',
    async (_name, header) => {
      const { problems } = await importFile(agency, 'shifts', [
        `Location,Job,Date,Start,End${header}`,
        'Elm House,Carer,2027-03-28,01:30,09:00',
        'Elm House,Carer,2027-03-28,02:30,09:00',
      ]);
      expect(problems).toEqual([
        {
          row: 3,
          message: `${note} That makes this the same shift as row 2. Correct the time on one of the two rows.`,
        },
      ]);
    },
  );

  test('is a problem if it moves the start past the end', async () => {
    expect((await importShifts('2027-03-28,01:30,02:15')).problems).toEqual([
      { row: 2, message: `${note} The end must be after the start.` },
    ]);
  });

  test('changes nothing the second time', async () => {
    await importShifts('2027-03-28,01:30,09:00');
    expect(await importShifts('2027-03-28,01:30,09:00')).toMatchObject({
      created: 0,
      unchanged: 1,
    });
  });
});

test('a time that a clock change repeats takes the first and says so', async () => {
  expect((await importShifts('2027-10-31,01:30,09:00')).warnings).toEqual([
    { row: 2, message: expect.stringContaining('01:30 happens twice') },
  ]);
  expect(await listShifts('2027-10-25')).toMatchObject([
    { start: '2027-10-31T00:30:00.000Z' },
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

describe('one row for each person, and no Places column', () => {
  function importPeopleRows(rowCount: number) {
    return importFile(agency, 'shifts', [
      'Location,Area,Team Member,Start Date,Start Time,End Time',
      ...Array.from(
        { length: rowCount },
        (_, index) => `Elm House,Carer,Worker ${index},2027-01-12,09:00,17:00`,
      ),
    ]);
  }

  test('the rows give the headcount', async () => {
    await importPeopleRows(2);
    expect(await listShifts('2027-01-11')).toMatchObject([{ headcount: 2 }]);
  });

  test.each([
    [3, 3],
    [1, 2],
  ])(
    '%i rows leave a stored shift of 2 places with %i',
    async (rowCount, headcount) => {
      await createShift(agency, { headcount: 2 });
      await importPeopleRows(rowCount);
      expect(await listShifts('2027-01-11')).toMatchObject([{ headcount }]);
    },
  );

  test('more rows than a shift can have places is a problem', async () => {
    expect((await importPeopleRows(MAX_HEADCOUNT + 1)).problems).toEqual([
      {
        row: 2,
        message: expect.stringContaining(`at most ${MAX_HEADCOUNT} places`),
      },
    ]);
  });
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
