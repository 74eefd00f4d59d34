import { expect, type Page } from '@playwright/test';
import { createAgency, type Agency } from '../support/agency';
import { listNotificationTexts } from '../support/notifications';
import { createJob } from '../support/people';
import {
  createAcceptedAssignment,
  createShift,
  DEFAULT_WEEK_START,
  getRota,
} from '../support/scheduling';
import { openApp } from './appSession';
import { test } from './fixtures';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const MONDAY_MORNING = `${DEFAULT_WEEK_START}T09:00:00.000Z`;
let agency: Agency;

test.beforeEach(async ({ server }) => {
  agency = await createAgency(server);
});

function openRota(page: Page) {
  return openApp(
    page,
    agency.admin,
    `/app/rota?weekStart=${DEFAULT_WEEK_START}`,
  );
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function submitShiftForm(page: Page, jobName: string, days: string[]) {
  await getButton(page, 'Rota actions').click();
  await getButton(page, /^Add shift/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Job' }).click();
  await page.getByRole('radio', { name: jobName }).click();
  for (const day of days)
    await page.getByRole('checkbox', { name: day }).click();
  await page.getByLabel('Start', { exact: true }).fill('08:00');
  await page.getByLabel('End', { exact: true }).fill('16:00');
  await getButton(page, /^Add (\d )?shifts?$/).click();
}

async function dragMondayShiftTo(page: Page, day: string) {
  await getButton(page, /^09:00–17:00.*Monday/).hover();
  await page.mouse.down();
  await getButton(page, new RegExp(`^Add a shift: Carer, ${day}`)).hover();
  await expect(page.getByText(/^(Move|Copy) 09:00–17:00/)).toBeVisible();
  await page.mouse.up();
}

test('acceptance check 2: an 8-hour shift of a child job costs 96.00', async ({
  page,
}) => {
  await createJob(agency, { name: 'Night carer', parentId: agency.jobId });
  await openRota(page);
  await submitShiftForm(page, 'Night carer', ['Monday']);
  await expect(page.getByText('£96.00')).toBeVisible();
});

test('acceptance check 3: a job with no rate cannot be used in a shift', async ({
  page,
}) => {
  await createJob(agency, { name: 'Porter' });
  await openRota(page);
  await submitShiftForm(page, 'Porter', ['Monday']);
  await expect(page.getByText('Job has no pay rate')).toBeVisible();
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('08:00');
});

test('acceptance check 5: publishing offers all three assignments and notifies each worker', async ({
  page,
}) => {
  const workers = await Promise.all(
    ['Ann', 'Bo', 'Cy'].map((displayName) => agency.addMember({ displayName })),
  );
  const { rotaId } = await createShift(agency, {
    start: MONDAY_MORNING,
    headcount: 3,
  });
  await openRota(page);
  await getButton(page, /3 open/).click();
  for (const { displayName } of workers) {
    await getButton(page, `Assign ${displayName}`).click();
    await expect(getButton(page, `Take ${displayName} off`)).toBeVisible();
  }
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish to 3').click();
  await getButton(page, 'Publish').click();

  await expect(getButton(page, /3\/3 offered/)).toBeVisible();
  expect((await getRota(agency, rotaId)).status).toBe('published');
  for (const worker of workers)
    expect(await listNotificationTexts(worker, 'rota_published')).toHaveLength(
      1,
    );
});

test('one sheet adds a shift to several days', async ({ page }) => {
  await openRota(page);
  await submitShiftForm(page, 'Carer', ['Monday', 'Tuesday', 'Friday']);
  await expect(getButton(page, /^08:00–16:00/)).toHaveCount(3);
});

test("five taps go from last week's rota to this week's, published", async ({
  page,
}) => {
  await createAcceptedAssignment(agency, await agency.addMember(), {
    start: MONDAY_MORNING,
  });
  await openRota(page);
  for (const name of [
    'Next week',
    'Copy last week',
    'Copy',
    'Publish to 1',
    'Publish',
  ])
    await getButton(page, name).click();
  await expect(getButton(page, /1\/1 offered/)).toBeVisible();
});

test("a later save conflicts with a colleague's edit and overwrites nothing", async ({
  page,
}) => {
  const shift = await createShift(agency, { start: MONDAY_MORNING });
  await openRota(page);
  await getButton(page, /1 open/).click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Notes').fill('Mine');
  await agency.admin.patch(`/shifts/${shift.id}`, { notes: 'Theirs' });
  await getButton(page, 'Save').click();

  await expect(page.getByText('Someone else changed this shift')).toBeVisible();
  expect((await getRota(agency, shift.rotaId)).shifts[0].notes).toBe('Theirs');
});

test('a grid of 1,000 shifts renders only those near the screen', async ({
  page,
}) => {
  const { rotaId } = await createShift(agency, { start: MONDAY_MORNING });
  const slots = Array.from({ length: 999 }, (_, index) => ({
    weekday: (index % 7) + 1,
    start: '08:00',
    end: '16:00',
    jobId: agency.jobId,
    headcount: 1,
  }));
  const { body: template } = await agency.admin.post('/templates', {
    locationId: agency.locationId,
    name: 'Large',
    slots,
  });
  await agency.admin.post(`/rotas/${rotaId}/apply-template`, {
    templateId: template.id,
  });
  await openRota(page);

  await expect(page.getByText('0/1000')).toBeVisible();
  await expect(getButton(page, /1 open/).first()).toBeVisible();
  expect(await getButton(page, /1 open/).count()).toBeLessThan(250);
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test.beforeEach(async ({ page }) => {
    await createShift(agency, { start: MONDAY_MORNING });
    await openRota(page);
  });

  test('Undo returns a dragged shift to its day', async ({ page }) => {
    await dragMondayShiftTo(page, 'Thursday');
    await expect(getButton(page, /^09:00–17:00/)).toHaveAccessibleName(
      /Thursday/,
    );
    await getButton(page, 'Undo changing a shift').click();
    await expect(getButton(page, /^09:00–17:00/)).toHaveAccessibleName(
      /Monday/,
    );
  });

  test('dragging with Alt copies a shift', async ({ page }) => {
    await page.keyboard.down('Alt');
    await dragMondayShiftTo(page, 'Friday');
    await expect(getButton(page, /^09:00–17:00/)).toHaveCount(2);
  });
});
