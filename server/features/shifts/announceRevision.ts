import {
  describeCount,
  describeInterval,
} from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import { describeShift } from '../booking/shiftSummaries';
import type { ShiftRevision } from './revisions';

/** The changes that an assignee is notified of. */
function describeVisibleChanges({
  before,
  after,
  hasNewJob,
}: ShiftRevision): string[] {
  const isRescheduled =
    after.start !== before.start || after.end !== before.end;
  return [
    hasNewJob && `now ${after.jobName}`,
    isRescheduled && `now ${describeInterval(after, after.timeZone)}`,
    after.breakMinutes !== before.breakMinutes &&
      `unpaid break of ${describeCount(after.breakMinutes, 'minute')}`,
    after.headcount !== before.headcount &&
      describeCount(after.headcount, 'place'),
    after.notes !== before.notes && 'new notes',
  ].filter((phrase) => phrase !== false);
}

function describeAllChanges(revision: ShiftRevision): string[] {
  const { before, after } = revision;
  const phrases = describeVisibleChanges(revision);
  if (after.open !== before.open)
    phrases.push(
      after.open === 'no' ? 'taken off the board' : 'posted to the board',
    );
  return phrases;
}

export function announceRevision(
  context: OrganisationContext,
  revision: ShiftRevision,
): void {
  const { before, assignments, needsReconfirmation } = revision;
  const subject = { shiftId: before.id, locationId: before.locationId };
  context.recordAudit({
    ...subject,
    action: 'shift.updated',
    details: { changes: describeAllChanges(revision).join('; ') },
  });
  if (before.rotaStatus === 'published' && before.open !== 'no')
    context.announceChange({ locationIds: [before.locationId] });

  const visibleChanges = describeVisibleChanges(revision).join('; ');
  for (const { memberId, status } of assignments) {
    if (status === 'draft' || !visibleChanges) continue;
    const isReoffered = needsReconfirmation && status === 'accepted';
    if (isReoffered)
      context.recordAudit({
        ...subject,
        action: 'assignment.reoffered',
        memberId,
      });
    context.notifyMember({
      memberId,
      kind: 'shift_changed',
      refId: before.id,
      text: `Your shift as ${describeShift(before)} has changed: ${visibleChanges}.${isReoffered ? ' Please confirm it again.' : ''}`,
    });
  }
}
