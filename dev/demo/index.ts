import {
  addMilliseconds,
  DAY_MS,
  getLocalDate,
  type Instant,
} from '@rotaloom/core/rules/time';
import {
  startApplication,
  type Application,
} from '@rotaloom/server/application';
import { createSession } from '@rotaloom/server/features/auth/sessions';
import { runTransaction } from '@rotaloom/server/platform/actions/transaction';
import type { Database } from '@rotaloom/server/platform/database/connection';
import type { Settings } from '@rotaloom/server/platform/settings';
import { AdjustableClock } from '../adjustableClock';
import { ScriptClient } from '../scriptClient';
import { DEMO_TIME_ZONE, type DemoContext } from './context';
import { seedTimeOff } from './cover';
import { seedApprovedDocuments, seedDocumentActivity } from './documents';
import { seedRates, seedTimesheets } from './pay';
import { seedPeople } from './people';
import { seedRotas } from './scheduling';
import { seedSwaps } from './swaps';

const HISTORY_MS = 42 * DAY_MS;

const seedSteps = [
  seedApprovedDocuments,
  seedRates,
  seedRotas,
  seedTimesheets,
  seedSwaps,
  seedTimeOff,
  seedDocumentActivity,
];

function createDemoContext(
  { url, services }: Application,
  clock: AdjustableClock,
  now: Instant,
): DemoContext {
  return {
    now,
    today: getLocalDate(now, DEMO_TIME_ZONE),
    async setTime(instant) {
      clock.setTime(instant);
      await services.db
        .updateTable('sessions')
        .set({ createdAt: instant, lastUsedAt: instant })
        .execute();
    },
    async signIn(email, organisationId) {
      const { token } = await runTransaction(services, (context) =>
        createSession(context, email),
      );
      return new ScriptClient(url, { token, organisationId });
    },
  };
}

/** Without this the demo would open with weeks of unsent mail and unread notifications. */
async function clearSeedingBacklog(db: Database, now: Instant): Promise<void> {
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('mailOutbox').execute();
  await db
    .updateTable('notifications')
    .set((eb) => ({
      mailPending: false,
      read: eb(
        'createdAt',
        '<',
        addMilliseconds(now, -DAY_MS),
      ).$castTo<boolean>(),
    }))
    .execute();
}

/** Builds the demo agency on a temporary server whose clock it controls. */
export async function seedDemoAgency(
  settings: Settings,
  now: Instant,
): Promise<void> {
  const historyStart = addMilliseconds(now, -HISTORY_MS);
  const clock = new AdjustableClock(historyStart);
  const application = await startApplication({
    settings: { ...settings, HOST: '127.0.0.1', PORT: 0, PROCESS_ROLE: 'api' },
    clock,
  });
  try {
    const agency = await seedPeople(createDemoContext(application, clock, now));
    for (const seedStep of seedSteps) {
      await agency.setTime(historyStart);
      await seedStep(agency);
    }
    await clearSeedingBacklog(application.services.db, now);
  } finally {
    await application.stop();
  }
}
