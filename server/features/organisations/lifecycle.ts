import type {
  Membership,
  NewOrganisation,
} from '@rotaloom/core/contract/organisations';
import { DAY_MS } from '@rotaloom/core/rules/time';
import type {
  MemberContext,
  UserContext,
} from '../../platform/actions/context';
import { consumeRateLimit } from '../../platform/actions/rateLimit';
import { InvalidInputError } from '../../platform/errors';
import { discardUnsentMail } from '../../platform/mail/outbox';
import { insertFirstAdmin } from '../members/creation';
import { assertActiveAdminRemains, lockAdmins } from '../members/lastAdmin';
import { getMembership, runAsMember } from './memberships';
import { assertKnownCurrency } from './regions';

const MAX_ORGANISATIONS_PER_DAY = 200;

export async function createOrganisation(
  context: UserContext,
  { displayName, ...fields }: NewOrganisation,
): Promise<Membership> {
  assertKnownCurrency(fields.currency);
  await consumeRateLimit(context, {
    key: `new-organisations ${context.userId}`,
    maxCount: MAX_ORGANISATIONS_PER_DAY,
    windowMs: DAY_MS,
    message: 'You have created too many organisations today.',
  });
  const { id: orgId } = await context.db
    .insertInto('organisations')
    .values({ ...fields, createdAt: context.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertFirstAdmin(context, orgId, displayName);

  const membership = await getMembership(context, orgId);
  await runAsMember(context, membership, [], async ({ recordAudit }) =>
    recordAudit({ action: 'organisation.created' }),
  );
  return membership;
}

export async function closeOrganisation(
  context: MemberContext,
  typedName: string,
): Promise<Membership> {
  const { db, orgId, organisation, actor, now, services } = context;
  if (typedName.toLowerCase() !== organisation.name.toLowerCase())
    throw new InvalidInputError({
      name: `Type “${organisation.name}” to confirm`,
    });

  await db
    .updateTable('organisations')
    .set({ closedAt: now })
    .where('id', '=', orgId)
    .execute();
  await discardUnsentMail(context);
  context.recordAudit({ action: 'organisation.closed' });
  context.runAfterCommit(() => services.live.disconnectOrganisation(orgId));
  return {
    ...actor,
    ...organisation,
    memberId: actor.id,
    status: 'active',
    closedAt: now,
  };
}

export async function reopenOrganisation(
  context: UserContext,
  orgId: string,
): Promise<Membership> {
  // Only its active Admins can see a closed organisation, so this is also the role check.
  const membership = await getMembership(context, orgId);
  if (membership.closedAt === null) return membership;

  await runAsMember(context, membership, [], async (memberContext) => {
    // The caller's account may be in the middle of being deleted.
    await lockAdmins(memberContext);
    await context.db
      .updateTable('organisations')
      .set({ closedAt: null })
      .where('id', '=', orgId)
      .execute();
    await assertActiveAdminRemains(memberContext, []);
    memberContext.recordAudit({ action: 'organisation.reopened' });
  });
  return { ...membership, closedAt: null };
}
