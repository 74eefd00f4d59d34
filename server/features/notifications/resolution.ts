import type { NotificationKind } from '@rotaloom/core/contract/notificationKinds';
import type { SwapStatus } from '@rotaloom/core/rules/swaps';
import type { Instant } from '@rotaloom/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import type { SqlValue } from '../../platform/database/preparedQuery';
import {
  matchUnqualified,
  matchUpcomingAssignment,
} from '../compliance/qualifications';
import { matchFillableShift } from '../openShifts/vacancies';

// A notification that asks for an action counts as read once that action is no longer needed.
// This is evaluated on reading, so no action that resolves a subject has to update notifications.

type PendingRule = [kinds: NotificationKind[], isPending: RawBuilder<boolean>];

function matchAnyRow(
  table: string,
  condition: RawBuilder<unknown>,
): RawBuilder<boolean> {
  // OFFSET 0 keeps this a look-up by key. As a hashed subplan it would read the whole table.
  return sql`exists (select from ${sql.table(table)} where org_id = notifications.org_id and ${condition} offset 0)`;
}

function matchTrackedRow(
  table: 'assignments' | 'shifts' | 'claims',
  condition: RawBuilder<unknown>,
): RawBuilder<boolean> {
  // The inner OFFSET 0 hides `condition` from the scan, so that only the primary key can serve it.
  return sql`exists (
    select from unnest(notifications.tracked_ids) as tracked_id,
    lateral (
      select * from ${sql.table(table)} where org_id = notifications.org_id and id = tracked_id offset 0
    ) as ${sql.table(table)}
    where ${condition}
  )`;
}

function matchOwnAssignment(
  condition: RawBuilder<unknown>,
): RawBuilder<boolean> {
  return matchAnyRow(
    'assignments',
    sql`member_id = notifications.member_id and ${condition}`,
  );
}

function matchSwap(
  now: SqlValue<Instant>,
  status: SwapStatus,
  condition: RawBuilder<unknown> = sql`true`,
): RawBuilder<boolean> {
  return matchAnyRow(
    'swaps',
    sql`id = ref_id and status = ${sql.lit(status)} and expires_at > ${now} and ${condition}`,
  );
}

function listPendingRules(now: SqlValue<Instant>): PendingRule[] {
  const isRespondent = sql`notifications.member_id =
    case when return_assignment_id is null then to_member_id else from_member_id end`;
  const isClaimedByRecipient = sql`${matchOwnAssignment(sql`shift_id = shifts.id and status = 'accepted'`)}
    or ${matchAnyRow('claims', sql`shift_id = shifts.id and member_id = notifications.member_id and status = 'pending'`)}`;
  const lacksDocument = matchAnyRow(
    'bookingRiskAlerts',
    sql`assignment_id = assignments.id`,
  );
  const hasLaterUpload = matchAnyRow(
    'uploads',
    sql`document_id = ref_id and uploaded_at > notifications.created_at`,
  );
  const hasOutstandingDocument = matchAnyRow(
    'documents',
    sql`member_id = notifications.member_id and required and status in ('missing', 'rejected', 'expired')`,
  );
  return [
    [
      ['rota_published', 'shift_offered'],
      // An assignment that is offered again has a newer notification.
      matchTrackedRow(
        'assignments',
        sql`status = 'offered' and offered_at <= notifications.created_at`,
      ),
    ],
    [
      ['offer_reminder'],
      matchOwnAssignment(sql`shift_id = ref_id and status = 'offered'`),
    ],
    [
      ['shift_changed'],
      sql`not ${matchOwnAssignment(sql`shift_id = ref_id and responded_at > notifications.created_at`)}`,
    ],
    [['shift_declined'], matchTrackedRow('shifts', matchFillableShift(now))],
    // An announcement of too many shifts to track stays unread.
    [
      ['shifts_opened'],
      sql`tracked_ids is null or (
        ${matchTrackedRow('shifts', sql`open <> 'no' and ${matchFillableShift(now)}`)}
        and not ${matchTrackedRow('shifts', isClaimedByRecipient)}
      )`,
    ],
    // A first-come claim tracks nothing, and stays unread.
    [
      ['shift_claimed'],
      sql`not ${matchTrackedRow('claims', sql`status <> 'pending'`)}`,
    ],
    [
      ['booking_at_risk', 'hours_exceeded'],
      matchTrackedRow(
        'assignments',
        sql`${matchUnqualified(now)} or (${matchUpcomingAssignment(now)} and ${lacksDocument})`,
      ),
    ],
    [
      ['shift_reminder'],
      matchAnyRow('shifts', sql`id = ref_id and start > ${now}`),
    ],
    [['swap_posted'], matchSwap(now, 'open')],
    [['swap_offered'], matchSwap(now, 'pending_target', isRespondent)],
    [['swap_pending_approval'], matchSwap(now, 'pending_manager')],
    [
      ['document_requested'],
      sql`not ${hasLaterUpload} or ${hasOutstandingDocument}`,
    ],
    [
      ['document_rejected', 'document_expiring', 'document_expired'],
      sql`not ${hasLaterUpload}`,
    ],
    [
      ['document_submitted'],
      matchAnyRow('uploads', sql`id = ref_id and status = 'submitted'`),
    ],
    [
      ['time_off_requested'],
      matchAnyRow('timeOff', sql`id = ref_id and status = 'pending'`),
    ],
    [
      ['timesheet_queried'],
      matchAnyRow('timesheets', sql`id = ref_id and query_text is not null`),
    ],
  ];
}

function matchPending(now: SqlValue<Instant>): RawBuilder<boolean> {
  const branches = listPendingRules(now).map(
    ([kinds, isPending]) =>
      sql`when notifications.kind in (${sql.join(kinds.map((kind) => sql.lit(kind)))}) then ${isPending}`,
  );
  return sql`case ${sql.join(branches, sql` `)} else true end`;
}

export function matchUnread(now: SqlValue<Instant>): RawBuilder<boolean> {
  return sql`(not notifications.read and ${matchPending(now)})`;
}

/** Stores what every read already derives, so that reads evaluate only recent notifications. */
export async function markResolvedNotificationsRead({
  db,
  orgId,
  now,
}: OrganisationContext): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('orgId', '=', orgId)
    .where(sql<boolean>`not read and not ${matchPending(now)}`)
    .execute();
}
