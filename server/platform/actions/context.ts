import type { Role } from '@rotaloom/core/rules/permissions';
import {
  getLocalDate,
  type Instant,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import type { Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { Organisations } from '../database/schema.generated';
import type { Services } from '../services';
import type { Effects } from './effects';

export interface Context {
  /** The action's transaction. For a GET request it is the connection pool. */
  db: Database;
  now: Instant;
  services: Services;
  /** Runs `callback` once the transaction has committed, and never if it rolls back. */
  runAfterCommit(callback: () => void | Promise<void>): void;
}

export interface PublicContext extends Context {
  clientAddress: string;
}

export interface UserContext extends Context {
  userId: string;
  sessionId: string;
}

export type Organisation = Selectable<Organisations>;

export interface Actor {
  /** The member's id. */
  id: string;
  role: Role;
  displayName: string;
  locationIds: string[];
}

export interface OrganisationContext extends Context, Effects {
  orgId: string;
  organisation: Organisation;
  /** Null when a background job acts. */
  actor: Actor | null;
}

export interface MemberContext extends OrganisationContext {
  actor: Actor;
}

/** All that a read needs. A worker thread can build one from its own connection. */
export type QueryContext = Pick<
  OrganisationContext,
  'db' | 'now' | 'orgId' | 'organisation'
>;

/** Today, in the organisation's time zone. */
export function getOrganisationDate({
  now,
  organisation,
}: OrganisationContext): PlainDate {
  return getLocalDate(now, organisation.timeZone);
}
