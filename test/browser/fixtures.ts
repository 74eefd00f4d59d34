import { test as base, expect, type Page } from '@playwright/test';
import { runBuiltServer, type BuiltServer } from './builtServer';

interface TestFixtures {
  /** Opens a page that shares no storage with `page`. */
  openDevice(): Promise<Page>;
}

/** Each Playwright worker has its own server, and each page's clock follows that server's. */
export const test = base.extend<TestFixtures, { server: BuiltServer }>({
  server: [({}, use) => runBuiltServer(use), { scope: 'worker' }],
  baseURL: ({ server }, use) => use(server.url),
  context: async ({ context, server }, use) => {
    await context.clock.setSystemTime(server.services.clock.getNow());
    await use(context);
  },
  openDevice: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      await page.clock.setSystemTime(server.services.clock.getNow());
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

/** Signs in through the app, with the code from the caught mail. */
export async function signIn(
  page: Page,
  server: BuiltServer,
  email: string,
): Promise<void> {
  await page.goto(`${server.url}/app`);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Code', { exact: true });
  await expect(codeField).toBeVisible();
  await codeField.fill(server.mail.findSignInCode(email)!);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(codeField).toBeHidden();
}
