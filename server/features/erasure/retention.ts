import type { Instant } from '@rotaloom/core/rules/time';
import type { SelectQueryBuilder } from 'kysely';
import { DateTime } from 'luxon';
import type {
  Context,
  OrganisationContext,
} from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { DB } from '../../platform/database/schema.generated';
import { eraseDocuments } from '../documents/erasure';
import { getReopenCutoff } from '../organisations/memberships';
import { eraseIdentities } from './personalData';

function subtractYears(instant: Instant, years: number): Instant {
  return DateTime.fromISO(instant, { zone: 'utc' })
    .minus({ years })
    .toJSDate()
    .toISOString();
}

/** The lock keeps a member from being invited again in the middle of their erasure. */
function selectMembersPastRetention(
  { db, orgId, now }: OrganisationContext,
  retentionYears: number,
): SelectQueryBuilder<DB, 'members', { id: string; displayName: string }> {
  return db
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('orgId', '=', orgId)
    .where('removedAt', '<=', subtractYears(now, retentionYears))
    .orderBy('id')
    .forNoKeyUpdate();
}

export async function eraseExpiredMemberData(
  context: OrganisationContext,
): Promise<void> {
  const { db, orgId, organisation } = context;
  const documentOwners = await selectMembersPastRetention(
    context,
    organisation.fileRetentionYears,
  )
    .where(
      'id',
      'in',
      db.selectFrom('documents').select('memberId').where('orgId', '=', orgId),
    )
    .execute();
  if (documentOwners.length > 0)
    await eraseDocuments(
      context,
      documentOwners.map((member) => member.id),
    );

  const namedMembers = await selectMembersPastRetention(
    context,
    organisation.nameRetentionYears,
  )
    .where('erasedAt', 'is', null)
    .execute();
  if (namedMembers.length > 0) await eraseIdentities(context, namedMembers);
}

export async function eraseClosedOrganisations({
  db,
  now,
}: Context): Promise<void> {
  await db
    .deleteFrom('organisations')
    .where('closedAt', '<=', getReopenCutoff(now))
    .execute();
}

/** A user with no membership and no session is only an e-mail address. */
export async function eraseUnreferencedUsers({ db }: Context): Promise<void> {
  const unreferencedUsers = db
    .selectFrom('users')
    .select('id')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('members')
            .select('id')
            .whereRef('userId', '=', 'users.id'),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('sessions')
            .select('id')
            .whereRef('userId', '=', 'users.id'),
        ),
      ),
    );
  // The second statement sees a sign-in or invitation that committed before the lock was taken.
  const lockedUsers = await unreferencedUsers
    .forUpdate()
    .skipLocked()
    .execute();
  await db
    .deleteFrom('users')
    .where(
      matchAnyId(
        'id',
        lockedUsers.map((user) => user.id),
      ),
    )
    .where('id', 'in', unreferencedUsers)
    .execute();
}
