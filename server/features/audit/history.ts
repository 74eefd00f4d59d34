import type { AuditDetails } from '@rotaloom/core/audit/actions';
import type { AuditEntry, AuditFilter } from '@rotaloom/core/contract/audit';
import type { Page } from '@rotaloom/core/contract/pagination';
import { canManageMember } from '@rotaloom/core/rules/permissions';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { ForbiddenError } from '../../platform/errors';
import { getManagedShiftSummary } from '../booking/shiftSummaries';
import { getLocation } from '../locations/queries';
import { getMember } from '../members/queries';
import { selectAuditEntries, type AuditQuery } from './entryQuery';
import { toAuditEntry } from './sentences';

async function fetchEntryPage(
  { db }: MemberContext,
  query: AuditQuery,
  cursor: string | undefined,
  overrides?: AuditDetails,
): Promise<Page<AuditEntry>> {
  const page = await fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['createdAt', 'timestamptz'],
      ['sequence', 'bigint'],
    ],
    direction: 'desc',
  });
  return {
    ...page,
    items: page.items.map((row) => toAuditEntry(row, overrides)),
  };
}

export async function listAuditEntries(
  context: MemberContext,
  { cursor, ...filter }: AuditFilter & { cursor?: string },
): Promise<Page<AuditEntry>> {
  if (filter.actorId) await getMember(context, filter.actorId);
  if (filter.memberId) await getMember(context, filter.memberId);
  if (filter.locationId) await getLocation(context, filter.locationId);
  return fetchEntryPage(context, selectAuditEntries(context, filter), cursor);
}

export async function listShiftHistory(
  context: MemberContext,
  shiftId: string,
  cursor: string | undefined,
): Promise<Page<AuditEntry>> {
  await getManagedShiftSummary(context, shiftId);
  const query = selectAuditEntries(context).where('shiftId', '=', shiftId);
  return fetchEntryPage(context, query, cursor, { shift: 'this shift' });
}

/** A Manager does not see what happened at locations that they do not manage. */
export async function listMemberHistory(
  context: MemberContext,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<AuditEntry>> {
  const { actor } = context;
  if (!canManageMember(actor, await getMember(context, memberId)))
    throw new ForbiddenError('You do not manage this person.');
  const query = selectAuditEntries(context, { memberId }).$if(
    actor.role !== 'admin',
    (builder) =>
      builder.where(
        sql<boolean>`coalesce(location_id = any (${actor.locationIds}::uuid[]), true)`,
      ),
  );
  return fetchEntryPage(context, query, cursor);
}
