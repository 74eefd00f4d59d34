import { test as base, expect, type Page } from '@playwright/test';
import type { MailCatcher } from '@rotaloom/dev/mailCatcher';
import { systemClock } from '@rotaloom/server/platform/clock';
import {
  closeServices,
  openServices,
} from '@rotaloom/server/platform/services';
import { parseSettings } from '@rotaloom/server/platform/settings';
import type { ServerHandle } from '../support/agency';
import { createEnvironment } from '../support/environment';
import { startServerProcess } from '../support/serverProcess';

export interface BuiltServer extends ServerHandle {
  mail: MailCatcher;
  variables: Record<string, string>;
}

/** Each Playwright worker runs the built server, on the real clock, against its own empty database. */
export const test = base.extend<object, { server: BuiltServer }>({
  server: [
    async ({}, use) => {
      const { variables, mail, dispose } = await createEnvironment();
      const serverProcess = await startServerProcess(variables);
      const services = await openServices(
        parseSettings(variables),
        systemClock,
      );
      await use({ url: serverProcess.url, services, mail, variables });
      await closeServices(services);
      await serverProcess.stop();
      await dispose();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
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
