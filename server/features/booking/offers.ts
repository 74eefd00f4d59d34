import { getRequired, groupByKey } from '@rotaloom/core/collections';
import { compareByStart, type Instant } from '@rotaloom/core/rules/time';
import type { OrganisationContext } from '../../platform/actions/context';
import { appendShifts, type ShiftSummary } from './shiftSummaries';

/** Shifts that have ended cannot be accepted, so are not counted. */
function describeOffers(
  offeredShifts: readonly ShiftSummary[],
  now: Instant,
): string {
  const shifts = offeredShifts.filter((shift) => shift.end > now);
  if (shifts.length === 0)
    return 'You are on the rota for work that has already ended. If you did it, ask your manager to record it.';
  const countText =
    shifts.length === 1 ? 'a new shift' : `${shifts.length} new shifts`;
  return appendShifts(`You have ${countText} to accept or decline`, shifts);
}

/** Audits each offer, and sends each member one notification however many they have. */
export function announceOffers(
  context: OrganisationContext,
  offers: readonly { id: string; memberId: string; shiftId: string }[],
  shiftsById: ReadonlyMap<string, ShiftSummary>,
  kind: 'shift_offered' | 'rota_published',
): void {
  for (const [memberId, memberOffers] of groupByKey(
    offers,
    (offer) => offer.memberId,
  )) {
    const shifts = memberOffers
      .map((offer) => getRequired(shiftsById, offer.shiftId))
      .sort(compareByStart);
    const [firstShift] = shifts;
    if (!firstShift) continue;
    context.notifyMember({
      memberId,
      kind,
      refId: kind === 'rota_published' ? firstShift.rotaId : firstShift.id,
      text: describeOffers(shifts, context.now),
      trackedIds: memberOffers.map((offer) => offer.id),
    });
    for (const { id: shiftId, locationId } of shifts) {
      context.recordAudit({
        action: 'assignment.offered',
        memberId,
        shiftId,
        locationId,
      });
    }
  }
}
