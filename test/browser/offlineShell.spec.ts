import { expect, type Page } from '@playwright/test';
import { createAgency } from '../support/agency';
import { getVisibleText, openApp, openOffer } from './appSession';
import type { BuiltServer } from './builtServer';
import { test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

async function openCachedOffer(page: Page, server: BuiltServer) {
  const { worker, offer } = await openOffer(page, server);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(offer.id);
  return { worker };
}

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
}

test('the app opens in a new tab with no connection', async ({
  page,
  context,
  server,
}) => {
  await openCachedOffer(page, server);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.close();
  await context.setOffline(true);

  const newTab = await context.newPage();
  await newTab.goto('/app/shifts');
  await expect(getVisibleText(newTab, 'Offered')).toBeVisible();
  await expect(getVisibleText(newTab, /^Offline · last updated/)).toBeVisible();
});

test('an office screen opens for the first time with no connection', async ({
  page,
  context,
  server,
}) => {
  const { admin } = await createAgency(server);
  await openApp(page, admin, '/app/more');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await expect(getVisibleText(page, 'Export')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await context.setOffline(true);

  await getVisibleText(page, 'Export').click();
  await expect(getVisibleText(page, 'Full export')).toBeVisible();
});

test('the service worker stores no API response', async ({ page, server }) => {
  await openCachedOffer(page, server);
  const apiResponse = page.waitForResponse(/\/assignments\?/);
  await page.reload();
  expect((await apiResponse).fromServiceWorker()).toBe(false);

  const storedPaths = await page.evaluate(async () => {
    const [cacheName] = await caches.keys();
    const requests = await (await caches.open(cacheName!)).keys();
    return requests.map(({ url }) => new URL(url).pathname);
  });
  expect(
    storedPaths.filter((path) => !/^\/app\/(_expo|assets)\//.test(path)),
  ).toEqual(['/app']);
});

test('a connected browser loads the deployed page, not the stored one', async ({
  page,
  server,
}) => {
  await openCachedOffer(page, server);
  await page.evaluate(async () => {
    const [cacheName] = await caches.keys();
    const cache = await caches.open(cacheName!);
    await cache.put('/app', new Response('An older version'));
  });
  await page.reload();
  await expect(getVisibleText(page, 'Offered')).toBeVisible();
});

test('a sign-out made offline revokes the token on reconnect', async ({
  page,
  context,
  server,
}) => {
  const { worker } = await openCachedOffer(page, server);
  await context.setOffline(true);
  await signOut(page);
  await context.setOffline(false);
  await expect
    .poll(async () => (await worker.get('/me/sessions')).status)
    .toBe(401);
});

test('a sign-out made offline also signs the other tabs out', async ({
  page,
  context,
  server,
}) => {
  await openCachedOffer(page, server);
  const otherTab = await context.newPage();
  await otherTab.goto('/app/shifts');
  await expect(getVisibleText(otherTab, 'Offered')).toBeVisible();
  await context.setOffline(true);
  await signOut(page);
  await expect(otherTab.getByLabel('E-mail address')).toBeVisible();
});

test('an action is sent without the APIs that plain HTTP withholds', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    Reflect.deleteProperty(Crypto.prototype, 'randomUUID');
    Reflect.deleteProperty(Navigator.prototype, 'locks');
  });
  await openCachedOffer(page, server);
  await page.getByRole('button', { name: /^Accept/ }).click();
  await expect(getVisibleText(page, 'Accepted')).toBeVisible();
});
