import type { AuditAction } from '@rotaloom/core/audit/actions';
import { listSwapPartyIds } from '@rotaloom/core/rules/swaps';
import { appendReason } from '@rotaloom/core/text/messageFormat';
import type { OrganisationContext } from '../../platform/actions/context';
import { isAssignable, loadAudienceFacts } from '../board/assignableShifts';
import { describeShift } from '../booking/shiftSummaries';
import { evaluatePair } from '../eligibility/facts';
import { loadManagers, listAlertRecipientIds } from '../managers/recipients';
import { canManageSwap, listSwapShifts, type SwapWithShifts } from './swapRows';

type SwapEvent = Extract<AuditAction, `swap.${string}`>;

interface PartyMessages {
  initiator?: string;
  target?: string;
}

function composeMessages(
  { actor }: OrganisationContext,
  swap: SwapWithShifts,
  event: SwapEvent,
): PartyMessages {
  const { fromDisplayName: initiatorName, toDisplayName: targetName } = swap;
  const shift = describeShift(swap.shift);
  const returnShift = swap.returnShift && describeShift(swap.returnShift);
  switch (event) {
    case 'swap.posted':
      return {};
    case 'swap.offered':
      return { target: `${initiatorName} has offered you a shift: ${shift}.` };
    case 'swap.accepted':
      return {
        initiator: `${targetName} has agreed to take ${shift}. It is yours until a manager approves.`,
      };
    case 'swap.trade_proposed':
      return {
        initiator: `${targetName} will take ${shift} if you take ${returnShift}.`,
      };
    case 'swap.trade_accepted':
      return {
        target: `${initiatorName} has agreed to your trade for ${shift}. A manager must now approve it.`,
      };
    case 'swap.approved':
    case 'swap.completed':
      return {
        initiator: `Swap confirmed. ${targetName} now works ${shift}.${returnShift ? ` You work ${returnShift}.` : ''}`,
        target: `Swap confirmed. You now work ${shift}.${returnShift ? ` ${initiatorName} works ${returnShift}.` : ''}`,
      };
    case 'swap.rejected': {
      const message = appendReason(
        `${actor?.displayName} turned down the swap of ${shift}.`,
        swap.reason,
      );
      return {
        initiator: actor?.id === swap.fromMemberId ? undefined : message,
        target: actor?.id === swap.toMemberId ? undefined : message,
      };
    }
    case 'swap.withdrawn':
      return { target: `${initiatorName} has cancelled the swap of ${shift}.` };
    case 'swap.party_removed': {
      const message = `The swap of ${shift} was cancelled, as your colleague has left.`;
      return { initiator: message, target: message };
    }
    case 'swap.expired':
      return {
        initiator: `Your swap was not settled in time, so this shift is still yours: ${shift}.`,
        target: `The swap of ${shift} was not settled in time, so ${initiatorName} keeps the shift.`,
      };
  }
}

/** Audits `event` on each of the swap's shifts, and notifies the parties whom it concerns. */
export function recordSwapEvent(
  context: OrganisationContext,
  swap: SwapWithShifts,
  event: SwapEvent,
  excludedMemberId?: string,
): void {
  const { fromMemberId, toMemberId, reason } = swap;
  for (const { id: shiftId, locationId } of listSwapShifts(swap)) {
    context.recordAudit({
      action: event,
      memberId: fromMemberId,
      otherMemberId: toMemberId,
      shiftId,
      locationId,
      reason,
    });
  }
  if (swap.postedToBoard)
    context.announceChange({ locationIds: [swap.locationId] });

  const messages = composeMessages(context, swap, event);
  const partyIds = listSwapPartyIds(swap);
  const namedIds =
    event === 'swap.rejected' && context.actor ? [context.actor.id] : partyIds;
  const needsResponse =
    event === 'swap.offered' || event === 'swap.trade_proposed';
  for (const memberId of partyIds) {
    const text =
      memberId === fromMemberId ? messages.initiator : messages.target;
    if (!text || memberId === excludedMemberId) continue;
    context.notifyMember({
      memberId,
      kind: needsResponse ? 'swap_offered' : 'swap_updated',
      refId: swap.id,
      text,
      mentionedMemberIds: namedIds.filter((id) => id !== memberId),
    });
  }
}

/** Only an assignment's first posting notifies, so cancelling and posting again cannot flood colleagues. */
export async function notifyEligibleColleagues(
  context: OrganisationContext,
  swap: SwapWithShifts,
): Promise<void> {
  const { id, orgId, assignmentId, shift, shiftId } = swap;
  const earlierPosting = await context.db
    .selectFrom('swaps')
    .select('id')
    .where((eb) => eb.and({ orgId, assignmentId, postedToBoard: true }))
    .where('id', '<>', id)
    .executeTakeFirst();
  if (earlierPosting) return;

  const facts = await loadAudienceFacts(context, [shift]);
  for (const memberId of facts.members.keys()) {
    if (!isAssignable(evaluatePair(facts, { memberId, shiftId }))) continue;
    context.notifyMember({
      memberId,
      kind: 'swap_posted',
      refId: id,
      text: `${swap.fromDisplayName} has put a shift you can work on the board: ${describeShift(shift)}.`,
      mentionedMemberIds: [swap.fromMemberId],
    });
  }
}

export async function notifyApprovers(
  context: OrganisationContext,
  swap: SwapWithShifts,
): Promise<void> {
  const partyIds = listSwapPartyIds(swap);
  const managers = (await loadManagers(context)).filter((manager) =>
    canManageSwap(manager, swap),
  );
  const uninvolvedManagers = managers.filter(
    (manager) => !partyIds.includes(manager.id),
  );
  const approvers =
    uninvolvedManagers.length > 0 ? uninvolvedManagers : managers;
  const exchange = swap.returnShift
    ? `, in return for ${describeShift(swap.returnShift)}`
    : '';
  for (const memberId of listAlertRecipientIds(approvers, [swap.locationId])) {
    context.notifyMember({
      memberId,
      kind: 'swap_pending_approval',
      refId: swap.id,
      text: `${swap.fromDisplayName} would like ${swap.toDisplayName} to take ${describeShift(swap.shift)}${exchange}.`,
      mentionedMemberIds: partyIds,
    });
  }
}

/** A swap that needs no approval still changes who the managers expect on site. */
export async function notifyManagersOfTransfers(
  context: OrganisationContext,
  swap: SwapWithShifts,
): Promise<void> {
  const partyIds = listSwapPartyIds(swap);
  const managers = await loadManagers(context);
  for (const shift of listSwapShifts(swap)) {
    const [recipientName, initiatorName] =
      shift === swap.shift
        ? [swap.toDisplayName, swap.fromDisplayName]
        : [swap.fromDisplayName, swap.toDisplayName];
    for (const memberId of listAlertRecipientIds(managers, [
      shift.locationId,
    ])) {
      if (partyIds.includes(memberId)) continue;
      context.notifyMember({
        memberId,
        kind: 'shift_swapped',
        refId: shift.id,
        text: `${recipientName} has taken over from ${initiatorName}: ${describeShift(shift)}.`,
        mentionedMemberIds: partyIds,
      });
    }
  }
}
