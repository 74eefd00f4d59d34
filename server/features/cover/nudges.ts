import { MIN_NUDGE_INTERVAL_MINUTES } from '@rotaloom/core/contract/cover';
import { DAY_MS, MINUTE_MS } from '@rotaloom/core/rules/time';
import { describeList } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import type { NewNotification } from '../../platform/actions/notifications';
import { consumeRateLimit } from '../../platform/actions/rateLimit';
import { matchAnyId } from '../../platform/database/bulk';
import { ConflictError, NotFoundError } from '../../platform/errors';
import {
  selectAssignments,
  type AssignmentRow,
} from '../booking/assignmentRows';
import {
  describeShift,
  getManagedShiftSummary,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { selectManagedBookingRisks } from '../compliance/risks';

const MAX_NUDGES_PER_DAY = 1000;

type Reminder = Omit<NewNotification, 'memberId'>;

async function composeDocumentReminder(
  context: MemberContext,
  { id, memberId }: AssignmentRow,
  shift: ShiftSummary,
): Promise<Reminder | undefined> {
  const risk = await selectManagedBookingRisks(context, {})
    .where('risks.assignmentId', '=', id)
    .executeTakeFirst();
  if (!risk) return undefined;
  const document = await context.db
    .selectFrom('documents')
    .select('id')
    .where('orgId', '=', context.orgId)
    .where('memberId', '=', memberId)
    .where(matchAnyId('typeId', risk.typeIds))
    .executeTakeFirst();
  return (
    document && {
      kind: 'document_requested',
      refId: document.id,
      text: `Please upload your ${describeList(risk.typeNames)} before your shift: ${describeShift(shift)}.`,
    }
  );
}

function composeOfferReminder(
  { now }: MemberContext,
  { status }: AssignmentRow,
  shift: ShiftSummary,
): Reminder | undefined {
  if (status !== 'offered' || shift.end <= now) return undefined;
  return {
    kind: 'offer_reminder',
    refId: shift.id,
    text: `Please accept or decline ${describeShift(shift)}.`,
  };
}

/** Asks for a missing document first, because the offer cannot be accepted without it. */
export async function nudgeAssignee(
  context: MemberContext,
  assignmentId: string,
): Promise<void> {
  const assignment = await selectAssignments(context)
    .where('id', '=', assignmentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('booking'));
  const { memberId, shiftId } = assignment;
  const shift = await getManagedShiftSummary(context, shiftId);

  const reminder =
    (await composeDocumentReminder(context, assignment, shift)) ??
    composeOfferReminder(context, assignment, shift);
  if (!reminder)
    throw new ConflictError(
      'nudge_not_needed',
      'Nothing more is needed from this person for this shift.',
    );

  await consumeRateLimit(context, {
    key: `nudge assignment ${assignmentId}`,
    maxCount: 1,
    windowMs: MIN_NUDGE_INTERVAL_MINUTES * MINUTE_MS,
    message: 'They have only just been nudged about this shift.',
  });
  await consumeRateLimit(context, {
    key: `nudge actor ${context.actor.id}`,
    maxCount: MAX_NUDGES_PER_DAY,
    windowMs: DAY_MS,
    message: 'You have sent too many nudges today.',
  });
  context.notifyMember({ ...reminder, memberId });
  context.recordAudit({
    action: 'assignment.nudged',
    memberId,
    shiftId,
    locationId: shift.locationId,
  });
}
