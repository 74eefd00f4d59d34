import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { authEndpoints } from '@rotaloom/core/contract/auth';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { createAgency, type TestMember } from '../support/agency';
import {
  assignMember,
  createOfferedAssignment,
  createShift,
  publishRota,
} from '../support/scheduling';
import { getVisibleText, openApp } from './appSession';
import { test } from './fixtures';

const DEV_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../dev/mobile/dist', import.meta.url),
);
const BUNDLE_DIRECTORY = '_expo/static/js/web';

/** Opens the dev entry's web build, which injects the local push gateway, against the real server. */
async function openDevBuild(page: Page, member: TestMember): Promise<void> {
  const [bundleName] = await readdir(
    join(DEV_BUILD_DIRECTORY, BUNDLE_DIRECTORY),
  );
  await page.route(`/app/${BUNDLE_DIRECTORY}/*`, (route) =>
    route.fulfill({
      path: join(DEV_BUILD_DIRECTORY, BUNDLE_DIRECTORY, bundleName!),
    }),
  );
  await page.route('/app/assets/**', (route) =>
    route.fulfill({
      path: new URL(route.request().url()).pathname.replace(
        '/app',
        DEV_BUILD_DIRECTORY,
      ),
    }),
  );
  // The gateway reads the existing notifications once the live socket is connected.
  const baselineResponse = page.waitForResponse('**/notifications');
  await openApp(page, member, '/app/more');
  await baselineResponse;
}

test('acceptance check 5: publishing sends each of three workers a push that opens their shifts', async ({
  openDevice,
  server,
}) => {
  const agency = await createAgency(server);
  const shift = await createShift(agency, { headcount: 3 });
  const pages = [await openDevice(), await openDevice(), await openDevice()];
  for (const page of pages) {
    const worker = await agency.addMember();
    await assignMember(agency, shift, worker);
    await openDevBuild(page, worker);
  }

  expect(await publishRota(agency, shift.rotaId)).toMatchObject({
    status: 'published',
  });

  await Promise.all(
    pages.map(async (page) => {
      await page
        .getByRole('alert')
        .getByRole('button', { name: /^New shift/ })
        .click();
      await expect(getVisibleText(page, 'Offered')).toBeVisible();
    }),
  );
});

test('a category with push switched off reaches the list without a banner', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  await worker.call(notificationEndpoints.updatePreference, {
    body: { category: 'offers', push: false },
  });
  await openDevBuild(page, worker);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await createOfferedAssignment(agency, worker);
  await page.getByRole('button', { name: 'Unread. New shift' }).click();
  await expect(getVisibleText(page, 'Offered')).toBeVisible();
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('an open app shows a new offer without a reload', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  await openApp(page, worker, '/app/shifts');
  await expect(
    page.getByRole('heading', { name: /^No .*shifts/ }),
  ).toBeVisible();
  await createOfferedAssignment(agency, worker);
  await expect(getVisibleText(page, 'Offered')).toBeVisible();
});

test('an open app returns to sign-in when its session is revoked', async ({
  page,
  server,
}) => {
  const { admin } = await createAgency(server);
  await openApp(page, admin, '/app/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await admin.call(authEndpoints.signOut, {});
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('a mail link switches organisation and opens its subject', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const otherAgency = await createAgency(server, { name: 'Quay Staffing' });
  const { shiftId } = await createOfferedAssignment(
    otherAgency,
    await otherAgency.addMember({ email: worker.email }),
  );

  await openApp(
    page,
    worker,
    `/app/open?organisationId=${otherAgency.id}&kind=shift_offered&refId=${shiftId}`,
  );
  await expect(page).toHaveURL(`/app/shifts/${shiftId}`);
  await expect(getVisibleText(page, 'Offered')).toBeVisible();
});
