import {
  chargeRunEndpoints,
  payRunEndpoints,
} from '@rotaloom/core/contract/payRuns';
import { repricingEndpoints } from '@rotaloom/core/contract/repricing';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  createApprovedTimesheet,
  createClient,
  PAST_WEEK,
} from '@rotaloom/test/pay';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';
import { generateSettlements } from './ledger';

const server = await startTestServer();
let agency: Agency;
let admin: TestMember;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  admin = agency.admin;
  worker = await agency.addMember();
});

const NEXT_WEEK = { from: '2027-01-04', to: '2027-01-10' };

/** Four approved 11-hour shifts, which include 4 hours of overtime at 1.5. */
async function approveLongWeek(member: TestMember, weekStart: PlainDate) {
  await admin.patch(`/jobs/${agency.jobId}`, { overtimeMultiplier: '1.5' });
  for (const dayIndex of [0, 1, 2, 3]) {
    const date = addDays(weekStart, dayIndex);
    await createApprovedTimesheet(agency, member, {
      start: `${date}T08:00:00.000Z`,
      end: `${date}T19:00:00.000Z`,
    });
  }
}

function markNoShow(assignmentId: string) {
  return admin.post(`/assignments/${assignmentId}/cancel`, {
    reason: 'Did not arrive',
  });
}

test('a week that spans two batches keeps its overtime', async () => {
  await approveLongWeek(worker, PAST_WEEK.from);
  await approveLongWeek(await agency.addMember(), PAST_WEEK.from);
  const overtimeMinutes: number[] = [];
  await server.services.db.transaction().execute(async (db) => {
    const settlements = generateSettlements(
      { db, orgId: agency.id },
      'pay',
      PAST_WEEK,
      3,
    );
    for await (const { lines } of settlements) {
      for (const line of lines)
        if (line.kind === 'overtime') overtimeMinutes.push(line.minutes);
    }
  });
  expect(overtimeMinutes).toEqual([240, 240]);
});

test('a run of two weeks pays the overtime of each', async () => {
  const from = addDays(PAST_WEEK.from, -7);
  await approveLongWeek(worker, from);
  await approveLongWeek(worker, PAST_WEEK.from);
  const run = await admin.call(payRunEndpoints.create, {
    body: { from, to: PAST_WEEK.to },
  });
  expect(run).toMatchObject({ total: '1104.00', overtime: '48.00' });
});

test('the reversal of a no-show counts as an adjustment', async () => {
  const { id } = await createApprovedTimesheet(agency, worker);
  await admin.call(payRunEndpoints.create, { body: PAST_WEEK });
  await markNoShow(id);
  const run = await admin.call(payRunEndpoints.create, { body: NEXT_WEEK });
  expect(run.adjustments).toBe('-96.00');
});

describe("a timesheet's adjustmentDue", () => {
  function correctBreak(id: string) {
    return admin.call(timesheetEndpoints.update, {
      params: { id },
      body: { breakMinutes: 30, reason: 'Took a break' },
    });
  }

  test('is false after a correction that precedes its first run', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    expect(await correctBreak(id)).toMatchObject({ adjustmentDue: false });
  });

  test('is true after a correction that follows a run', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    await admin.call(payRunEndpoints.create, { body: PAST_WEEK });
    expect(await correctBreak(id)).toMatchObject({ adjustmentDue: true });
  });

  test('is false once the next run has paid the difference', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    await admin.call(payRunEndpoints.create, { body: PAST_WEEK });
    await correctBreak(id);
    await admin.call(payRunEndpoints.create, { body: NEXT_WEEK });
    const timesheet = await worker.call(timesheetEndpoints.get, {
      params: { id },
    });
    expect(timesheet.adjustmentDue).toBe(false);
  });
});

describe("a preview's backlog", () => {
  async function getChargeBacklog() {
    const preview = await admin.call(chargeRunEndpoints.preview, {
      query: NEXT_WEEK,
    });
    return preview.backlog;
  }

  test('excludes a no-show', async () => {
    const { id } = await createApprovedTimesheet(agency, worker);
    await markNoShow(id);
    const preview = await admin.call(payRunEndpoints.preview, {
      query: NEXT_WEEK,
    });
    expect(preview.backlog).toEqual({ count: 0, from: null });
  });

  test('excludes hours with no charge rate from a charge run', async () => {
    await createApprovedTimesheet(agency, worker);
    expect(await getChargeBacklog()).toEqual({ count: 0, from: null });
  });

  test('includes hours that repricing gave a charge rate', async () => {
    await createApprovedTimesheet(agency, worker);
    await createClient(agency);
    await admin.call(repricingEndpoints.apply, {
      body: { ...PAST_WEEK, reason: 'A new client' },
    });
    expect(await getChargeBacklog()).toEqual({ count: 1, from: '2026-12-29' });
  });
});
