import { expect } from '@playwright/test';
import { createAgency } from '../support/agency';
import { openApp } from './appSession';
import { signIn, test } from './fixtures';

test('the session ends with the tab unless the user asks to keep it', async ({
  page,
  context,
  server,
}) => {
  const { admin } = await createAgency(server);
  await signIn(page, server, admin.email);
  await page.reload();
  await expect(
    page.getByRole('button', { name: 'Harbour Care' }),
  ).toBeVisible();

  const newTab = await context.newPage();
  await newTab.goto('/app');
  await expect(newTab.getByLabel('E-mail address')).toBeVisible();
});

test('a theme chosen with the keyboard survives a reload', async ({
  page,
  server,
}) => {
  const { admin } = await createAgency(server);
  await openApp(page, admin, '/app/settings');
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await page.reload();
  await expect(page.locator('html')).toHaveCSS(
    'background-color',
    'rgb(17, 24, 39)',
  );
});

test("a link to a manager's screen opens Home for a worker", async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  await openApp(page, await agency.addMember(), '/app/rota');
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});

test('a shortcut in the side rail replaces the open page', async ({
  page,
  server,
}) => {
  const { admin } = await createAgency(server);
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp(page, admin, '/app/more');
  await page.getByRole('tab', { name: 'Timesheets' }).click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page).toHaveURL('/app/reports');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL('/app/more');
});

test('a link to a page with no rail entry selects More', async ({
  page,
  server,
}) => {
  const { admin } = await createAgency(server);
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp(page, admin, '/app/locations');
  await expect(
    page
      .getByRole('tablist', { name: 'Main' })
      .getByRole('tab', { selected: true }),
  ).toHaveAccessibleName('More');
});

test('Escape closes only the topmost sheet and returns focus to its trigger', async ({
  page,
  server,
}) => {
  const { admin } = await createAgency(server);
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp(page, admin, '/app/locations');
  await page.getByRole('button', { name: 'Add location' }).click();
  const trigger = page.getByRole('button', { name: /^Time zone/ });
  await trigger.press('Enter');
  await expect(
    page.getByRole('searchbox', { name: 'Search', exact: true }),
  ).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(trigger).toBeFocused();
});
