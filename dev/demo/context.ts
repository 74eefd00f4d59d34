import type { Instant, PlainDate } from '@rotaloom/core/rules/time';
import type { ScriptClient } from '../scriptClient';

export const DEMO_TIME_ZONE = 'Europe/London';

export const DEMO_LOGINS = {
  admin: 'admin@harbourcare.test',
  manager: 'manager@harbourcare.test',
  worker: 'worker@harbourcare.test',
};

/** The demo agency is built through the HTTP API, so it obeys every rule and has a real history. */
export interface DemoContext {
  /** The real time at which seeding began. Nothing may happen after it. */
  now: Instant;
  today: PlainDate;
  /** Moves the server's clock, to act in the past. Each step starts six weeks before `now`. */
  setTime(instant: Instant): Promise<void>;
  signIn(email: string, organisationId?: string): Promise<ScriptClient>;
}

export interface DemoMember {
  id: string;
  displayName: string;
  jobIds: string[];
  locationIds: string[];
  client: ScriptClient;
}

export interface DemoAgency extends DemoContext {
  /** The three people of `DEMO_LOGINS`. */
  admin: DemoMember;
  manager: DemoMember;
  worker: DemoMember;
  /** Every active worker, `worker` included. */
  workers: DemoMember[];
  locationIdsByName: Map<string, string>;
  jobIdsByName: Map<string, string>;
}
