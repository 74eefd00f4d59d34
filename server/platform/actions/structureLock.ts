import { acquireNamedLock, acquireSharedNamedLock } from '../database/locks';
import type { OrganisationContext } from './context';

// The structure is what a shift or an assignment is validated against: jobs, time zones and the currency.

/** Held while the structure changes. */
export function lockStructure({
  db,
  orgId,
}: OrganisationContext): Promise<void> {
  return acquireNamedLock(db, `structure ${orgId}`);
}

/** Held while shifts are created, edited, assigned or published. Take it before any row lock. */
export function lockStructureShared({
  db,
  orgId,
}: OrganisationContext): Promise<void> {
  return acquireSharedNamedLock(db, `structure ${orgId}`);
}
