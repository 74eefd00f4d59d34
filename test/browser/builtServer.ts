import type { Instant } from '@rotaloom/core/rules/time';
import type { MailCatcher } from '@rotaloom/dev/mailCatcher';
import {
  closeServices,
  openServices,
} from '@rotaloom/server/platform/services';
import {
  parseSettings,
  type Settings,
} from '@rotaloom/server/platform/settings';
import type { ServerHandle } from '../support/agency';
import { createEnvironment } from '../support/environment';
import { startServerProcess } from '../support/serverProcess';
import { createSharedClock } from '../support/sharedClock';

/** The Friday of the API tests' week, so that the default shift is next week here too. */
const START_TIME = '2027-01-08T14:00:00.000Z';

export interface BuiltServer extends ServerHandle {
  mail: MailCatcher;
  variables: Record<string, string>;
}

/** Runs the built server on its own database until `use` resolves. Its clock runs from `START_TIME`. */
export async function runBuiltServer(
  use: (server: BuiltServer) => Promise<void>,
  seedDatabase?: (settings: Settings, now: Instant) => Promise<void>,
): Promise<void> {
  const environment = await createEnvironment();
  const settings = parseSettings(environment.variables);
  // Before the server starts, so that no job runs meanwhile.
  await seedDatabase?.(settings, START_TIME);
  const clock = await createSharedClock(environment.filesDirectory, START_TIME);
  const variables = { ...environment.variables, ...clock.variables };
  const { url, stop } = await startServerProcess(variables);
  const services = await openServices(settings, clock);
  await use({ url, services, mail: environment.mail, variables });
  await Promise.all([closeServices(services), stop()]);
  await environment.dispose();
}
