import { test as base } from '@playwright/test';
import { DEMO_LOGINS } from '@rotaloom/dev/demo/context';
import { seedDemoAgency } from '@rotaloom/dev/demo/index';
import { systemClock } from '@rotaloom/server/platform/clock';
import {
  closeServices,
  openServices,
} from '@rotaloom/server/platform/services';
import { parseSettings } from '@rotaloom/server/platform/settings';
import {
  createUser,
  type ServerHandle,
  type TestUser,
} from '../support/agency';
import { createEnvironment } from '../support/environment';
import { startServerProcess } from '../support/serverProcess';

interface DemoServer extends ServerHandle {
  signIn(login: keyof typeof DEMO_LOGINS): Promise<TestUser>;
}

const SEEDING_TIMEOUT_MS = 300_000;

/** The built server on a database of its own, seeded before it starts so that no job runs meanwhile. */
export const test = base.extend<object, { demo: DemoServer }>({
  demo: [
    async ({}, use) => {
      const environment = await createEnvironment();
      const settings = parseSettings(environment.variables);
      await seedDemoAgency(settings, systemClock.getNow());
      const { url, stop } = await startServerProcess(environment.variables);
      const services = await openServices(settings, systemClock);
      const organisation = await services.db
        .selectFrom('organisations')
        .select('id')
        .orderBy('createdAt')
        .executeTakeFirstOrThrow();
      await use({
        url,
        services,
        signIn: (login) =>
          createUser({ url, services }, DEMO_LOGINS[login], organisation.id),
      });
      await Promise.all([closeServices(services), stop()]);
      await environment.dispose();
    },
    { scope: 'worker', timeout: SEEDING_TIMEOUT_MS },
  ],
  baseURL: ({ demo }, use) => use(demo.url),
});
