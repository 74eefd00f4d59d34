import { acquireNamedLock, acquireSharedNamedLock } from '../database/locks';
import type { OrganisationContext } from './context';

// The structure is what a new shift is validated against: jobs, time zones and the currency.

/** Held while the structure changes. */
export function lockStructure({
  db,
  orgId,
}: OrganisationContext): Promise<void> {
  return acquireNamedLock(db, `structure ${orgId}`);
}

/** Held while shifts are created or edited, so that the structure cannot change beneath them. */
export function lockStructureShared({
  db,
  orgId,
}: OrganisationContext): Promise<void> {
  return acquireSharedNamedLock(db, `structure ${orgId}`);
}
