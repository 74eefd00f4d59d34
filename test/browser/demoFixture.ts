import { DEMO_LOGINS } from '@rotaloom/dev/demo/context';
import { seedDemoAgency } from '@rotaloom/dev/demo/index';
import {
  createUser,
  type ServerHandle,
  type TestUser,
} from '../support/agency';
import { runBuiltServer } from './builtServer';
import { test as base } from './fixtures';

interface DemoServer extends ServerHandle {
  signIn(login: keyof typeof DEMO_LOGINS): Promise<TestUser>;
}

const SEEDING_TIMEOUT_MS = 300_000;

/** Seeds the server's database with the demo agency. */
export const test = base.extend<object, { demo: DemoServer }>({
  server: [
    ({}, use) => runBuiltServer(use, seedDemoAgency),
    { scope: 'worker', timeout: SEEDING_TIMEOUT_MS },
  ],
  demo: [
    async ({ server }, use) => {
      const organisation = await server.services.db
        .selectFrom('organisations')
        .select('id')
        .executeTakeFirstOrThrow();
      await use({
        ...server,
        signIn: (login) =>
          createUser(server, DEMO_LOGINS[login], organisation.id),
      });
    },
    { scope: 'worker' },
  ],
});
