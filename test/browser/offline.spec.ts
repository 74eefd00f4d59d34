import { expect, type Page } from '@playwright/test';
import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { authEndpoints } from '@rotaloom/core/contract/auth';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { notificationEndpoints } from '@rotaloom/core/contract/notifications';
import { assignMember, getAssignment } from '../support/scheduling';
import { getVisibleText, openApp, openOffer } from './appSession';
import type { BuiltServer } from './builtServer';
import { signIn, test } from './fixtures';

/** Cuts off the API and the live socket. The app's files still load, as on a phone that has it installed. */
async function controlConnection(page: Page) {
  let isConnected = true;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => (isConnected ? route.fallback() : route.abort()),
  );
  await page.routeWebSocket(/\/live/, (socket) => socket.close());
  return {
    disconnect: () => void (isConnected = false),
    reconnect: () => void (isConnected = true),
  };
}

async function openDisconnectableOffer(page: Page, server: BuiltServer) {
  const connection = await controlConnection(page);
  const scenario = await openOffer(page, server);
  await expect(getVisibleText(page, 'Offered')).toBeVisible();
  await expect
    .poll(() => readStorage(page, 'cache'))
    .toContain(scenario.offer.id);
  return { ...connection, ...scenario };
}

async function acceptOffline(page: Page, server: BuiltServer) {
  const scenario = await openDisconnectableOffer(page, server);
  scenario.disconnect();
  await page.getByRole('button', { name: /^Accept/ }).click();
  await expect(getVisibleText(page, 'Accept pending')).toBeVisible();
  return scenario;
}

function readStorage(page: Page, kind: 'cache' | 'queue'): Promise<string> {
  return page.evaluate(
    (prefix) =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .join(),
    `rotaloom/${kind}/`,
  );
}

async function expireSessionWithQueuedAccept(page: Page, server: BuiltServer) {
  const scenario = await acceptOffline(page, server);
  await scenario.worker.call(authEndpoints.signOut, {});
  scenario.reconnect();
  await expect(page.getByText('You have been signed out')).toBeVisible();
  return scenario;
}

test('acceptance check 10: an accept made offline is pending, then sent on reconnect', async ({
  page,
  context,
  server,
}) => {
  const { agency, offer } = await openDisconnectableOffer(page, server);
  await context.setOffline(true);
  await page.getByRole('button', { name: /^Accept/ }).click();
  await expect(getVisibleText(page, 'Accept pending')).toBeVisible();
  await expect(
    getVisibleText(
      page,
      /^Offline · last updated .*\d\d:\d\d · 1 action to send$/,
    ),
  ).toBeVisible();
  expect(await getAssignment(agency, offer)).toMatchObject({
    status: 'offered',
  });

  await context.setOffline(false);
  await expect(getVisibleText(page, 'Accepted')).toBeVisible();
  expect(await getAssignment(agency, offer)).toMatchObject({
    status: 'accepted',
  });
});

test('the cache and the queue survive a restart while offline', async ({
  page,
  server,
}) => {
  const { reconnect } = await acceptOffline(page, server);
  await page.reload();
  await expect(getVisibleText(page, 'Accept pending')).toBeVisible();
  await expect(getVisibleText(page, /last updated/)).toBeVisible();
  reconnect();
  await expect(getVisibleText(page, 'Accepted')).toBeVisible();
});

test('a decline whose response is lost after the commit is applied once', async ({
  page,
  server,
}) => {
  const { agency } = await openDisconnectableOffer(page, server);
  await page.route(
    '**/decline',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const retryResponse = page.waitForResponse('**/decline');
  await page.getByRole('button', { name: /^Decline/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Decline/ })
    .click();

  expect((await retryResponse).status()).toBe(200);
  const { items } = await agency.admin.call(notificationEndpoints.list, {
    query: {},
  });
  expect(items.map(({ kind }) => kind)).toEqual(['shift_declined']);
});

test('a shift that filled while offline shows the reason until it is dismissed', async ({
  page,
  server,
}) => {
  const { agency, offer, reconnect } = await acceptOffline(page, server);
  await agency.admin.call(assignmentEndpoints.cancel, {
    params: { id: offer.id },
    body: {},
  });
  await assignMember(agency, offer.shift, await agency.addMember());
  reconnect();

  const alert = page.getByRole('alert');
  await expect(alert).toContainText(/Accept didn’t go through.*full/);
  await expect(
    getVisibleText(page, /^(Offered|Accept pending|Accepted)$/),
  ).toBeHidden();
  await page.reload();
  await alert.getByRole('button', { name: 'Dismiss' }).click();
  await expect(alert).toBeHidden();
});

test('a rate that changed while offline rejects the accept and shows the new terms', async ({
  page,
  server,
}) => {
  const { agency, reconnect } = await acceptOffline(page, server);
  await agency.admin.call(jobEndpoints.update, {
    params: { id: agency.jobId },
    body: { payRate: '11.50', payUnit: 'hour' },
  });
  reconnect();

  await expect(page.getByRole('alert')).toContainText(
    /Accept didn’t go through.*changed/,
  );
  await expect(getVisibleText(page, 'Offered')).toBeVisible();
  await expect(getVisibleText(page, /£11\.50\/h/)).toBeVisible();
});

test('a 401 deletes the cache, and the queue is sent after the same person signs in', async ({
  page,
  server,
}) => {
  const { agency, worker, offer } = await expireSessionWithQueuedAccept(
    page,
    server,
  );
  await expect.poll(() => readStorage(page, 'cache')).toBe('');
  await signIn(page, server, worker.email);
  await expect
    .poll(() => getAssignment(agency, offer))
    .toMatchObject({ status: 'accepted' });
});

test("a second person on the device neither sees nor sends the first person's data", async ({
  page,
  server,
}) => {
  const { agency, offer } = await expireSessionWithQueuedAccept(page, server);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await signIn(page, server, (await agency.addMember()).email);
  await page.getByRole('button', { name: 'Harbour Care' }).click();
  await page.getByRole('tab', { name: 'Shifts' }).click();

  await expect(
    page.getByRole('heading', { name: /^No .*shifts/ }),
  ).toBeVisible();
  expect(requestUrls.filter((url) => url.includes(offer.id))).toEqual([]);
});

test('signing out warns of unsent actions, then deletes the cache and the queue', async ({
  page,
  server,
}) => {
  await acceptOffline(page, server);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog', { name: '1 action not sent yet' })
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual([]);
});

test("losing the membership deletes that organisation's cache and queue", async ({
  page,
  server,
}) => {
  const { agency, worker, reconnect } = await acceptOffline(page, server);
  await agency.admin.call(memberEndpoints.remove, {
    params: { id: worker.id },
  });
  reconnect();

  await expect(
    page.getByRole('heading', { name: 'Your organisations' }),
  ).toBeVisible();
  await expect.poll(() => readStorage(page, 'queue')).toBe('');
  await expect.poll(() => readStorage(page, 'cache')).not.toContain(agency.id);
});

test('documents and shift details that were never opened are readable offline', async ({
  page,
  server,
}) => {
  const { disconnect } = await openDisconnectableOffer(page, server);
  await expect.poll(() => readStorage(page, 'cache')).toContain('/documents');
  disconnect();
  await page.reload();

  await getVisibleText(page, 'Offered').click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(getVisibleText(page, /Elm House/).first()).toBeVisible();
  await page.goto('/app/documents');
  await expect(
    page.getByRole('heading', { name: /^No(thing)? / }),
  ).toBeVisible();
});

test('the rota last viewed is readable after a restart while offline', async ({
  page,
  server,
}) => {
  const { agency, offer, disconnect } = await openDisconnectableOffer(
    page,
    server,
  );
  await openApp(page, agency.admin, '/app/rota');
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(getVisibleText(page, '1/1 offered')).toBeVisible();
  await expect
    .poll(() => readStorage(page, 'cache'))
    .toContain(`"params":{"id":"${offer.shift.rotaId}"}`);
  disconnect();
  await page.reload();

  await expect(getVisibleText(page, '1/1 offered')).toBeVisible();
  await expect(getVisibleText(page, /last updated/)).toBeVisible();
});
