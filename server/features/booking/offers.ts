import {
  getRequired,
  groupByKey,
  removeDuplicates,
} from '@rotaloom/core/collections';
import { describeDate, describeList } from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import { describeShift, type ShiftSummary } from './shiftSummaries';

function describeOffers(
  firstShift: ShiftSummary,
  shifts: readonly ShiftSummary[],
): string {
  if (shifts.length === 1)
    return `You have a new shift to accept or decline: ${describeShift(firstShift)}.`;
  const locationNames = removeDuplicates(
    shifts.map((shift) => shift.locationName),
  );
  return `You have ${shifts.length} new shifts to accept or decline at ${describeList(locationNames)}, from ${describeDate(firstShift.date)}.`;
}

/** Audits each offer, and sends each member one notification however many they have. */
export function announceOffers(
  context: OrganisationContext,
  offers: readonly { memberId: string; shiftId: string }[],
  shiftsById: ReadonlyMap<string, ShiftSummary>,
  kind: 'shift_offered' | 'rota_published',
): void {
  for (const [memberId, memberOffers] of groupByKey(
    offers,
    (offer) => offer.memberId,
  )) {
    const shifts = memberOffers.map((offer) =>
      getRequired(shiftsById, offer.shiftId),
    );
    const firstShift = shifts.reduce((earliest, shift) =>
      shift.start < earliest.start ? shift : earliest,
    );
    context.notifyMember({
      memberId,
      kind,
      refId: kind === 'rota_published' ? firstShift.rotaId : firstShift.id,
      text: describeOffers(firstShift, shifts),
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
