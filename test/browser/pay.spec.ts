import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { timesheetEndpoints } from '@rotaloom/core/contract/timesheets';
import { createAgency, type ServerHandle } from '../support/agency';
import { createClient, createTimesheet, PAST_WEEK } from '../support/pay';
import { parseCsv } from '../support/transfer';
import { openApp } from './appSession';
import { test } from './fixtures';

const TIMESHEETS_PATH = `/app/timesheets?weekStart=${PAST_WEEK.from}`;

/** A clock time on last week's Tuesday. */
function toShiftInstant(clockTime: string): string {
  return `2026-12-29T${clockTime}:00.000Z`;
}

/** Ann Ash is booked 09:00–17:00 on last week's Tuesday, paid 12.00 and charged at 20.00 an hour. */
async function createWorkedShift(server: ServerHandle) {
  const agency = await createAgency(server);
  await createClient(agency);
  const worker = await agency.addMember({
    displayName: 'Ann Ash',
    payrollId: 'P1',
  });
  const timesheet = await createTimesheet(agency, worker, {
    start: toShiftInstant('09:00'),
  });
  return { agency, admin: agency.admin, worker, timesheet };
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

async function downloadCsv(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  const download = page.waitForEvent('download');
  await pressButton(page, 'CSV');
  return parseCsv(await readFile(await (await download).path()));
}

test('clocked hours reach the payroll file and the client’s file', async ({
  page,
  server,
}) => {
  const { admin, worker, timesheet } = await createWorkedShift(server);
  await page.clock.setSystemTime(toShiftInstant('09:00'));
  await openApp(page, worker, `/app/shifts/${timesheet.shiftId}`);
  await pressButton(page, 'Clock in');
  await expect(page.getByText('Clocked in at 09:00')).toBeVisible();
  await page.clock.setSystemTime(toShiftInstant('17:30'));
  await expect(page.getByRole('timer')).toContainText('17:30');
  await pressButton(page, 'Clock out');
  await expect(page.getByText('£102.00 for 8 h 30 min')).toBeVisible();

  await page.clock.setSystemTime(server.services.clock.getNow());
  await openApp(page, admin, TIMESHEETS_PATH);
  await pressButton(page, 'Approve hours for Ann Ash');
  await expect(page.getByText('Hours approved')).toBeVisible();

  await page.goto('/app/pay-runs');
  await pressButton(page, 'New pay run');
  await pressButton(page, 'Lock hours');
  expect(await downloadCsv(page, 'Download for payroll')).toMatchObject([
    { 'Payroll ID': 'P1', Hours: '8.50', Amount: '102.00' },
  ]);

  await page.goto('/app/charges');
  await pressButton(page, 'New charge run');
  await pressButton(page, 'Lock hours');
  expect(await downloadCsv(page, 'Download for Elm Care Group')).toMatchObject([
    { Worker: 'Ann Ash', Hours: '8.50', Amount: '170.00' },
  ]);
});

test('times clocked offline are kept and sent on reconnecting', async ({
  page,
  context,
  server,
}) => {
  const { worker, timesheet } = await createWorkedShift(server);
  await page.clock.setSystemTime(toShiftInstant('08:50'));
  await openApp(page, worker, `/app/shifts/${timesheet.shiftId}`);
  await expect(page.getByRole('timer')).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Clock in');
  await page.clock.setSystemTime(toShiftInstant('17:10'));
  await expect(page.getByRole('timer')).toContainText('17:10');
  await pressButton(page, 'Clock out');
  await expect(
    page.getByText('Waiting to send', { exact: true }),
  ).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('£100.00 for 8 h 20 min')).toBeVisible();
  await expect(page.getByText('Clocked, sent late')).toBeVisible();
});

test('a manager resolves a query by correcting the hours', async ({
  page,
  server,
}) => {
  const { admin, worker, timesheet } = await createWorkedShift(server);
  await openApp(page, worker, `/app/timesheets/${timesheet.id}`);
  await pressButton(page, 'Query');
  await page.getByLabel('Reason').fill('I stayed until six');
  await pressButton(page, 'Send query');
  await expect(page.getByText('Queried')).toBeVisible();

  await openApp(page, admin, TIMESHEETS_PATH);
  await pressButton(page, /^Ann Ash/);
  await pressButton(page, 'Edit hours');
  await page.getByLabel('Finished').fill('18:00');
  await page.getByLabel('Reason').fill('Confirmed with the home');
  await pressButton(page, 'Save hours');
  await expect(page.getByText('Manager’s note')).toBeVisible();

  await openApp(page, worker, '/app/my-pay');
  await expect(page.getByText('9 h at £12.00')).toBeVisible();
});

test('a forgotten uplift is added and applied to an unpaid shift', async ({
  page,
  server,
}) => {
  const { admin, timesheet } = await createWorkedShift(server);
  await openApp(page, admin, '/app/uplifts');
  await pressButton(page, 'Add uplift');
  await page.getByLabel('Name').fill('Bank holiday');
  await page.getByLabel('Multiplier').fill('2');
  await pressButton(page, 'Add a date');
  await page.getByLabel('Date 1', { exact: true }).fill(timesheet.date);
  await pressButton(page, 'Save');
  await pressButton(page, 'Reprice');
  await expect(page.getByText('Pay £96.00 → £192.00')).toBeVisible();
  await pressButton(page, 'Reprice 1 shift');
  await page.getByLabel('Reason').fill('Bank holiday');
  await pressButton(page, /^Reprice$/);
  await expect(page.getByText('Nothing to reprice')).toBeVisible();

  const { pay } = await admin.call(timesheetEndpoints.get, {
    params: timesheet,
  });
  expect(pay).toBe('192.00');
});
