import type { UnqualifiedShift } from '@rotaloom/core/contract/cover';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { NotNull } from 'kysely';
import { matchManagedLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { selectAssignments } from '../booking/assignmentRows';
import { lockAssignments } from '../booking/locks';
import { releaseAssignments } from '../booking/releaseAssignments';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import {
  matchUnqualified,
  STORED_UNQUALIFIED_REASON,
} from '../compliance/qualifications';
import { getVisibleMember } from '../members/queries';
import { refreshBoard } from '../shifts/board';

export async function listUnqualifiedShifts(
  context: MemberContext,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<UnqualifiedShift>> {
  const { db, orgId, now } = context;
  await getVisibleMember(context, memberId);
  const query = selectShiftSummaries(context)
    .innerJoin('assignments', (join) =>
      join
        .on('assignments.orgId', '=', orgId)
        .onRef('assignments.shiftId', '=', 'shifts.id'),
    )
    .select(STORED_UNQUALIFIED_REASON.as('unqualifiedReason'))
    .where('memberId', '=', memberId)
    .where(matchUnqualified(now))
    .where(matchManagedLocation(context, 'shifts.locationId'))
    .$narrowType<{ unqualifiedReason: NotNull }>();
  return fetchPage(db, query, {
    cursor,
    sortKeys: [
      ['shifts.start', 'timestamptz'],
      ['shifts.id', 'uuid'],
    ],
  });
}

export async function releaseUnqualifiedShifts(
  context: MemberContext,
  memberId: string,
): Promise<{ releasedCount: number }> {
  const { db, orgId, now } = context;
  await getVisibleMember(context, memberId);
  const managedShiftIds = db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchManagedLocation(context, 'shifts.locationId'));
  const assignments = await lockAssignments(
    context,
    selectAssignments(context)
      .where('memberId', '=', memberId)
      .where(matchUnqualified(now))
      .where('shiftId', 'in', managedShiftIds),
  );
  const released = await releaseAssignments(context, assignments);
  await refreshBoard(
    context,
    released.map(({ shiftId }) => shiftId),
  );
  return { releasedCount: released.length };
}
