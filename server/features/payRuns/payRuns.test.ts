import { earningsEndpoints } from '@rotaloom/core/contract/earnings';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import {
  chargeRunEndpoints,
  payRunEndpoints,
} from '@rotaloom/core/contract/payRuns';
import { sumMoney } from '@rotaloom/core/rules/money';
import { addDays } from '@rotaloom/core/rules/time';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  createApprovedTimesheet,
  createClient,
  createTimesheet,
  PAST_WEEK,
} from '@rotaloom/test/pay';
import { createOfferedAssignment } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { parseCsv } from '@rotaloom/test/transfer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let admin: TestMember;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  admin = agency.admin;
  worker = await agency.addMember({ displayName: 'Ann Ash', payrollId: 'P1' });
});

const NEXT_WEEK = { from: '2027-01-04', to: '2027-01-10' };

function createPayRun(body = PAST_WEEK) {
  return admin.call(payRunEndpoints.create, { body });
}

function createChargeRun() {
  return admin.call(chargeRunEndpoints.create, { body: PAST_WEEK });
}

async function downloadRecords(path: string) {
  return parseCsv((await admin.get(path)).body);
}

/** Five approved 9-hour shifts, Monday to Friday, with overtime at 1.5. */
async function approveLongWeek() {
  await admin.patch(`/jobs/${agency.jobId}`, { overtimeMultiplier: '1.5' });
  const timesheets = [];
  for (const dayIndex of [0, 1, 2, 3, 4]) {
    const date = addDays(PAST_WEEK.from, dayIndex);
    timesheets.push(
      await createApprovedTimesheet(agency, worker, {
        start: `${date}T09:00:00.000Z`,
        end: `${date}T18:00:00.000Z`,
      }),
    );
  }
  return timesheets;
}

function addBreak(timesheetId: string | undefined) {
  return admin.patch(`/timesheets/${timesheetId}`, {
    breakMinutes: 60,
    reason: 'Took lunch',
  });
}

describe('a pay run', () => {
  test('takes only the approved hours of its period', async () => {
    await createApprovedTimesheet(agency, worker);
    await createTimesheet(agency, worker, {
      start: '2026-12-30T09:00:00.000Z',
    });
    await createApprovedTimesheet(agency, worker, {
      start: '2026-12-27T22:00:00.000Z',
    });
    expect(await admin.post('/pay-runs', PAST_WEEK)).toMatchObject({
      status: 201,
      body: { total: '96.00', number: 1 },
    });
  });

  test('finds nothing to pay the second time', async () => {
    await createApprovedTimesheet(agency, worker);
    await createPayRun();
    expect((await admin.post('/pay-runs', PAST_WEEK)).body).toMatchObject({
      status: 409,
      code: 'nothing_to_pay',
    });
  });

  test('is made once when two Admins press at once', async () => {
    const otherAdmin = await agency.addMember({ role: 'admin' });
    await createApprovedTimesheet(agency, worker);
    const responses = await Promise.all(
      [admin, otherAdmin, admin, otherAdmin].map((member) =>
        member.post('/pay-runs', PAST_WEEK),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      201, 409, 409, 409,
    ]);
  });

  test('loses no correction that races with it', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    await Promise.all([createPayRun(), addBreak(id)]);
    await admin.post('/pay-runs', NEXT_WEEK);
    const { items } = await admin.call(payRunEndpoints.list);
    expect(sumMoney(items.map((run) => run.total))).toBe('84.00');
  });

  test('adds the overtime premium for hours past 40', async () => {
    await approveLongWeek();
    expect(await createPayRun()).toMatchObject({
      total: '570.00',
      overtime: '30.00',
      paidMinutes: 2700,
    });
  });

  test('counts the hours of earlier runs toward overtime', async () => {
    await approveLongWeek();
    await createPayRun({ from: '2026-12-28', to: '2026-12-31' });
    expect(await createPayRun()).toMatchObject({
      total: '138.00',
      overtime: '30.00',
    });
  });

  test("pays the same overtime when the week's first day is paid last", async () => {
    await approveLongWeek();
    await createPayRun({ from: '2026-12-29', to: '2027-01-03' });
    expect((await createPayRun()).total).toBe('138.00');
  });

  test('does not carry hours from one week into the next', async () => {
    await approveLongWeek();
    await createApprovedTimesheet(agency, worker, {
      start: '2026-12-27T09:00:00.000Z',
    });
    expect(
      await createPayRun({ from: '2026-12-21', to: '2027-01-03' }),
    ).toMatchObject({ total: '666.00', overtime: '30.00' });
  });

  test("adds holiday pay on the worker's whole pay", async () => {
    await admin.patch('/organisation', { holidayPayPercent: '12.07' });
    await approveLongWeek();
    expect(await createPayRun()).toMatchObject({
      total: '638.80',
      holidayPay: '68.80',
    });
  });

  test("lists one worker's lines", async () => {
    await createApprovedTimesheet(agency, worker);
    await createApprovedTimesheet(agency, await agency.addMember(), {
      breakMinutes: 60,
    });
    const { items } = await admin.call(payRunEndpoints.listLines, {
      params: await createPayRun(),
      query: { memberId: worker.id },
    });
    expect(items).toMatchObject([
      { date: '2026-12-29', memberName: 'Ann Ash', amount: '96.00' },
    ]);
  });

  test.each([
    ['name', 'ash'],
    ['payroll id', 'P1'],
  ])('finds a worker by %s', async (_, q) => {
    await createApprovedTimesheet(agency, worker);
    await createApprovedTimesheet(agency, await agency.addMember());
    const { items } = await admin.call(payRunEndpoints.listAccounts, {
      params: await createPayRun(),
      query: { q },
    });
    expect(items).toMatchObject([{ id: worker.id }]);
  });

  test('still pays a worker who has been removed', async () => {
    await createApprovedTimesheet(agency, worker);
    await admin.delete(`/members/${worker.id}`);
    expect((await createPayRun()).total).toBe('96.00');
  });

  test('has a preview that locks nothing and counts unapproved hours', async () => {
    await createApprovedTimesheet(agency, worker);
    await createTimesheet(agency, await agency.addMember());
    const preview = await admin.call(payRunEndpoints.preview, {
      query: PAST_WEEK,
    });
    expect(preview).toMatchObject({
      total: (await createPayRun()).total,
      unapprovedCount: 1,
    });
  });

  test('has a preview that finds hours approved after their own run', async () => {
    await createApprovedTimesheet(agency, worker);
    await createPayRun();
    await createApprovedTimesheet(agency, worker, {
      start: '2026-12-30T09:00:00.000Z',
    });
    const { backlog } = await admin.call(payRunEndpoints.preview, {
      query: NEXT_WEEK,
    });
    expect(backlog).toEqual({ count: 1, from: '2026-12-30' });
  });

  test('has a preview that names the workers without a payroll id', async () => {
    await createApprovedTimesheet(agency, worker);
    for (const displayName of ['Cy Cole', 'Bo Birch'])
      await createApprovedTimesheet(
        agency,
        await agency.addMember({ displayName }),
      );
    expect(
      await admin.call(payRunEndpoints.preview, { query: PAST_WEEK }),
    ).toMatchObject({
      missingReferenceCount: 2,
      missingReferenceNames: ['Bo Birch', 'Cy Cole'],
    });
  });
});

describe('an adjustment', () => {
  test('carries a later correction into the next run, whatever its period', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    await createPayRun();
    await admin.patch(`/timesheets/${id}`, {
      end: '2026-12-29T18:00:00Z',
      reason: 'Stayed late',
    });
    expect(await createPayRun(NEXT_WEEK)).toMatchObject({
      total: '12.00',
      adjustments: '12.00',
    });
  });

  test('takes back the overtime that a correction removes from a later day', async () => {
    const [monday] = await approveLongWeek();
    await createPayRun();
    await addBreak(monday?.id);
    expect((await createPayRun(NEXT_WEEK)).total).toBe('-18.00');
  });

  test("is named in the worker's notification", async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    await createPayRun();
    await addBreak(id);
    await createPayRun(NEXT_WEEK);
    const { items } = await worker.call(notificationEndpoints.list);
    expect(items[0]?.text).toContain(
      'That includes -£12.00 for changes to earlier shifts.',
    );
  });

  test('reverses a paid no-show exactly once', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    await createPayRun();
    await admin.post(`/assignments/${id}/cancel`, { reason: 'Did not arrive' });
    expect((await createPayRun(NEXT_WEEK)).total).toBe('-96.00');
    expect((await admin.post('/pay-runs', PAST_WEEK)).status).toBe(409);
  });
});

describe('payroll files', () => {
  test('the lines of the detailed file add up to the total', async () => {
    await admin.patch('/organisation', { holidayPayPercent: '12.07' });
    await admin.post('/uplifts', {
      name: 'New Year',
      multiplier: '2',
      dates: ['2027-01-01'],
    });
    await approveLongWeek();
    const run = await createPayRun();
    const records = await downloadRecords(
      `/pay-runs/${run.id}/export?format=csv`,
    );
    expect(records.slice(3)).toMatchObject([
      {
        'Payroll ID': 'P1',
        Name: 'Ann Ash',
        Description: 'Basic hours',
        Amount: '108.00',
      },
      {
        Description: 'New Year',
        Hours: '9.00',
        Multiplier: '2',
        Amount: '216.00',
      },
      {
        Description: 'Overtime',
        Hours: '5.00',
        Multiplier: '0.5',
        Amount: '30.00',
      },
      { Description: 'Holiday pay at 12.07%', Amount: '81.83' },
    ]);
    expect(sumMoney(records.map((record) => String(record.Amount)))).toBe(
      run.total,
    );
  });

  test.each(['csv', 'xlsx', 'sage'])(
    'the %s file is the same after names, codes and hours change',
    async (format) => {
      const { id } = await createApprovedTimesheet(agency, worker);
      const path = `/pay-runs/${(await createPayRun()).id}/export?format=${format}`;
      const original = await admin.get(path);
      await admin.patch(`/members/${worker.id}`, {
        displayName: 'Ann Birch',
        payrollId: 'P2',
      });
      await admin.patch(`/jobs/${agency.jobId}`, { name: 'Senior carer' });
      await admin.patch('/pay-codes', { basic: '101' });
      await addBreak(id);
      await createPayRun(NEXT_WEEK);
      expect(await admin.get(path)).toMatchObject({
        status: 200,
        body: original.body,
      });
    },
  );

  test('erasure removes the name from both files and keeps the amounts', async () => {
    await admin.patch('/organisation', {
      fileRetentionYears: 1,
      nameRetentionYears: 1,
    });
    await createClient(agency);
    await createApprovedTimesheet(agency, worker);
    const payRun = await createPayRun();
    const chargeRun = await createChargeRun();
    await admin.delete(`/members/${worker.id}`);
    await server.setTime('2028-02-01T09:00:00Z');
    await server.runNightlyJob();
    const records = [
      ...(await downloadRecords(`/pay-runs/${payRun.id}/export`)),
      ...(await downloadRecords(`/charge-runs/${chargeRun.id}/export`)),
    ];
    expect(records).toMatchObject([
      { 'Payroll ID': '', Amount: '96.00' },
      { Amount: '160.00' },
    ]);
    expect(JSON.stringify(records)).not.toContain('Ann Ash');
  });

  test('Sage gets quantity 1 where rounded hours × rate would miss the amount', async () => {
    await admin.patch('/pay-codes', { basic: '101' });
    await createApprovedTimesheet(agency, worker);
    await createApprovedTimesheet(agency, worker, {
      start: '2026-12-30T09:00:00.000Z',
      breakMinutes: 40,
    });
    const { body } = await admin.get(
      `/pay-runs/${(await createPayRun()).id}/export?format=sage`,
    );
    expect(String(body).trimEnd().split('\r\n')).toEqual([
      'Employee Reference,Payment Reference,Hours,Rate',
      'P1,101,8.00,12.00',
      'P1,101,1,88.00',
    ]);
  });
});

describe('a charge run', () => {
  test('locks hours independently of pay runs', async () => {
    await createClient(agency);
    await createApprovedTimesheet(agency, worker);
    await createPayRun();
    expect((await createChargeRun()).total).toBe('160.00');
    expect((await admin.post('/charge-runs', PAST_WEEK)).body).toMatchObject({
      code: 'nothing_to_charge',
    });
  });

  test('credits a later correction', async () => {
    await createClient(agency);
    const { id } = await createApprovedTimesheet(agency, worker);
    await createChargeRun();
    await addBreak(id);
    expect((await createChargeRun()).total).toBe('-20.00');
  });

  test("gives a client a file with no pay and no other client's work", async () => {
    const client = await createClient(agency);
    const { id: locationId } = await admin.call(locationEndpoints.create, {
      body: { name: 'Oak Lodge' },
    });
    await createClient(agency, { name: 'Oak Homes', locationId });
    await createApprovedTimesheet(agency, worker);
    await createApprovedTimesheet(
      agency,
      await agency.addMember({ locationIds: [locationId] }),
      { locationId },
    );
    const run = await createChargeRun();
    expect(
      await downloadRecords(
        `/charge-runs/${run.id}/export?clientId=${client.id}`,
      ),
    ).toEqual([
      {
        'Account code': '',
        Client: 'Elm Care Group',
        Worker: 'Ann Ash',
        Date: '2026-12-29',
        Location: 'Elm House',
        Job: 'Carer',
        Description: 'Basic hours',
        Hours: '8.00',
        'Hourly rate': '20.00',
        Multiplier: '1',
        Amount: '160.00',
      },
    ]);
  });

  test('cannot be used to download a pay run', async () => {
    await createApprovedTimesheet(agency, worker);
    expect(
      (await admin.get(`/charge-runs/${(await createPayRun()).id}/export`))
        .status,
    ).toBe(404);
  });
});

describe('earnings', () => {
  async function listWeeks(member = worker) {
    return (await member.call(earningsEndpoints.get, { query: PAST_WEEK }))
      .weeks;
  }

  test('unapproved hours show as pending', async () => {
    await createTimesheet(agency, worker);
    expect(await listWeeks()).toMatchObject([
      { paidMinutes: 480, gross: '96.00', entries: [{ status: 'pending' }] },
    ]);
  });

  test("a paid week's gross equals what the run paid", async () => {
    await admin.patch('/organisation', { holidayPayPercent: '12.07' });
    await approveLongWeek();
    const run = await createPayRun();
    expect(await listWeeks()).toMatchObject([
      { gross: run.total, holidayPay: '68.80' },
    ]);
  });

  test('a correction after payment shows as its own line', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    await createPayRun();
    await addBreak(id);
    expect((await listWeeks())[0]?.entries[0]?.lines).toMatchObject([
      { amount: '96.00', adjustment: false },
      { amount: '-12.00', adjustment: true },
    ]);
  });

  test("a colleague's hours never show", async () => {
    await createApprovedTimesheet(agency, worker);
    expect(await listWeeks(await agency.addMember())).toEqual([]);
  });
});

describe('the preview of an unanswered offer that ends at 17:00 on 12 January', () => {
  test.each([
    { time: '16:59', date: '2027-01-12', expectedCount: 0 },
    { time: '17:00', date: '2027-01-12', expectedCount: 1 },
    { time: '17:00', date: '2027-01-11', expectedCount: 0 },
    { time: '17:00', date: '2027-01-13', expectedCount: 0 },
  ])(
    'counts $expectedCount expired at $time for a run of $date',
    async ({ time, date, expectedCount }) => {
      await createOfferedAssignment(agency, worker);
      await server.setTime(`2027-01-12T${time}:00Z`);
      const preview = await admin.call(payRunEndpoints.preview, {
        query: { from: date, to: date },
      });
      expect(preview.expiredOfferShiftCount).toBe(expectedCount);
    },
  );
});

describe("a charge run's preview of an unanswered offer and an unapproved timesheet", () => {
  async function previewChargeRun() {
    await createOfferedAssignment(agency, worker);
    await createTimesheet(agency, worker);
    await server.setTime('2027-01-13T00:00:00Z');
    return admin.call(chargeRunEndpoints.preview, {
      query: { from: PAST_WEEK.from, to: '2027-01-12' },
    });
  }

  test("counts both at a client's location", async () => {
    await createClient(agency);
    expect(await previewChargeRun()).toMatchObject({
      expiredOfferShiftCount: 1,
      unapprovedCount: 1,
    });
  });

  test('counts neither at a location with no client', async () => {
    expect(await previewChargeRun()).toMatchObject({
      expiredOfferShiftCount: 0,
      unapprovedCount: 0,
    });
  });
});
