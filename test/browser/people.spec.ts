import { expect } from '@playwright/test';
import { createAgency } from '../support/agency';
import { createLocation, getMember } from '../support/people';
import { openApp } from './appSession';
import { test } from './fixtures';

test('an Admin adds a location to everyone who matches a search', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const { id: locationId } = await createLocation(agency, {
    name: 'Oak Lodge',
  });
  const worker = await agency.addMember({ displayName: 'Zoë Hart' });
  await agency.addMember({ displayName: 'Zoe Bell' });
  await openApp(page, agency.admin, '/app/people');

  await page.getByRole('searchbox').fill('zoe');
  await expect(page.getByText('2 people')).toBeVisible();
  await page.getByRole('button', { name: 'Select people' }).click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Add jobs or locations' }).click();
  await page.getByRole('button', { name: 'Home locations' }).click();
  await page.getByRole('checkbox', { name: 'Oak Lodge' }).click();
  await page
    .getByRole('dialog', { name: 'Home locations' })
    .getByRole('button', { name: 'Done' })
    .click();
  await page.getByRole('button', { name: 'Add to 2 people' }).click();

  await expect(page.getByText('2 people updated')).toBeVisible();
  expect((await getMember(agency, worker)).locationIds).toContain(locationId);
});

test("removal closes the worker's open app", async ({ page, server }) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  await openApp(page, worker, '/app/shifts');
  await expect(page.getByRole('heading', { name: 'My shifts' })).toBeVisible();

  await agency.admin.delete(`/members/${worker.id}`);

  await expect(
    page.getByRole('button', { name: 'Create organisation' }),
  ).toBeVisible();
});

test('an Admin closes the organisation and reopens it', async ({
  page,
  server,
}) => {
  const { admin } = await createAgency(server);
  await openApp(page, admin, '/app/settings/close-organisation');

  await page.getByLabel('Organisation name').fill('Harbour Care');
  await page.getByRole('button', { name: 'Close organisation' }).click();
  await page.getByRole('button', { name: 'Reopen Harbour Care' }).click();

  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
});

test('deleting an account returns to sign-in', async ({ page, server }) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  await openApp(page, worker, '/app/settings/delete-account');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await getMember(agency, worker)).toMatchObject({
    status: 'removed',
    email: null,
  });
});
