import { groupByKey, removeDuplicates } from '@rotaloom/core/collections';
import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import {
  describeCount,
  describeInterval,
  describeList,
} from '@rotaloom/core/text/messageFormat';
import { sql } from 'kysely';
import type { OrganisationContext } from '../../platform/actions/context';
import { loadManagers, listAlertRecipientIds } from '../managers/recipients';
import { selectBookingRisks, type BookingRiskRow } from './risks';

/** Returns the risks that were not yet recorded. A resolved one is deleted, so it alerts again if it returns. */
async function recordNewRisks(
  context: OrganisationContext,
  memberId: string | undefined,
): Promise<BookingRiskRow[]> {
  const { db, orgId } = context;
  const isInScope = memberId ? sql`member_id = ${memberId}` : sql.lit(true);
  // IS TRUE makes the IN a hash look-up. As a join it is quadratic while the alerts have no statistics.
  const { rows } = await sql<BookingRiskRow>`
    with risks as (
      select * from ${selectBookingRisks(context)} risks where ${isInScope}
    ), gaps as (
      select assignment_id, unnest(type_ids) as type_id from risks
    ), resolved as (
      select assignment_id, type_id from booking_risk_alerts alerts
      join assignments on assignments.org_id = ${orgId} and assignments.id = assignment_id
      where alerts.org_id = ${orgId} and ${isInScope}
      except table gaps
    ), deleted as (
      delete from booking_risk_alerts
      where org_id = ${orgId} and ((assignment_id, type_id) in (table resolved)) is true
    ), added as (
      insert into booking_risk_alerts (org_id, assignment_id, type_id)
      select ${orgId}, assignment_id, type_id from gaps order by assignment_id, type_id
      on conflict do nothing
      returning assignment_id
    )
    select * from risks where assignment_id in (table added) order by start
  `.execute(db);
  return rows;
}

export type Risk = Pick<
  BookingRiskRow,
  | 'assignmentId'
  | 'memberId'
  | 'memberName'
  | 'locationId'
  | 'locationName'
  | 'timeZone'
  | 'start'
  | 'end'
>;

function describeBookings(firstRisk: Risk, laterCount: number): string {
  const { memberName, locationName, timeZone } = firstRisk;
  const laterShifts =
    laterCount > 0 ? ` and ${describeCount(laterCount, 'later shift')}` : '';
  return `${memberName} is booked for ${describeInterval(firstRisk, timeZone)} at ${locationName}${laterShifts}`;
}

/** Sends each location's managers one notification per worker. `risks` is sorted by start. */
export async function notifyManagersOfRisks<RiskType extends Risk>(
  context: OrganisationContext,
  kind: 'booking_at_risk' | 'hours_exceeded',
  risks: readonly RiskType[],
  describeCause: (memberRisks: readonly RiskType[]) => string,
): Promise<void> {
  if (risks.length === 0) return;
  const managers = await loadManagers(context);
  const alerts = risks.flatMap((risk) =>
    listAlertRecipientIds(managers, [risk.locationId], risk.memberId).map(
      (recipientId) => ({ ...risk, recipientId }),
    ),
  );
  const alertGroups = groupByKey(
    alerts,
    (alert) => `${alert.recipientId} ${alert.memberId}`,
  );
  for (const memberAlerts of alertGroups.values()) {
    const [firstAlert, ...laterAlerts] = memberAlerts;
    context.notifyMember({
      memberId: firstAlert.recipientId,
      kind,
      refId: firstAlert.memberId,
      trackedIds: memberAlerts.map((alert) => alert.assignmentId),
      text: `${describeBookings(firstAlert, laterAlerts.length)} ${describeCause(memberAlerts)}.`,
      mentionedMemberIds: [firstAlert.memberId],
    });
  }
}

function describeMissingTypes(risks: readonly BookingRiskRow[]): string {
  const typeNames = removeDuplicates(risks.flatMap((risk) => risk.typeNames));
  return `without valid ${describeList(typeNames)}`;
}

/** Notifies managers once of every booking whose member lacks a required document. */
export async function alertBookingRisks(
  context: OrganisationContext,
  memberId?: string,
): Promise<void> {
  const risks = await recordNewRisks(context, memberId);
  await notifyManagersOfRisks(
    context,
    'booking_at_risk',
    risks,
    describeMissingTypes,
  );
}

/** Deletes the member's resolved alerts. Evaluating risks reads every job, so it is skipped if they have none. */
export async function refreshExistingRiskAlerts(
  context: OrganisationContext,
  memberId: string,
): Promise<void> {
  const { db, orgId, now } = context;
  const alert = await db
    .selectFrom('assignments')
    .innerJoin('bookingRiskAlerts as alerts', (join) =>
      join
        .on('alerts.orgId', '=', orgId)
        .onRef('assignmentId', '=', 'assignments.id'),
    )
    .select('assignmentId')
    .where('assignments.orgId', '=', orgId)
    .where('memberId', '=', memberId)
    .where('start', '>', addMilliseconds(now, -DAY_MS))
    .limit(1)
    .executeTakeFirst();
  if (alert) await alertBookingRisks(context, memberId);
}
