import { groupByKey } from '@rotaloom/core/collections';
import type {
  Repricing,
  RepricingScope,
} from '@rotaloom/core/contract/repricing';
import { sumMoney } from '@rotaloom/core/rules/money';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { describeMoney } from '@rotaloom/core/text/moneyText';
import type { MemberContext } from '../../platform/actions/context';
import { updateRecords } from '../../platform/actions/records';
import { lockMembersAndShifts } from '../booking/locks';
import { getAcceptedTerms } from '../timesheets/rows';
import {
  lockLedger,
  toAuditSubject,
  updateTimesheets,
} from '../timesheets/writes';
import {
  listPriceChanges,
  resolveScope,
  summariseChanges,
  type PriceChange,
} from './plan';

async function saveSnapshots(
  context: MemberContext,
  changes: readonly PriceChange[],
): Promise<void> {
  const snapshots = changes.map(({ id, snapshot }) => ({ id, ...snapshot }));
  await updateRecords(
    context,
    'assignments',
    ['rateSnapshot', 'unitSnapshot', 'pricingSnapshot'],
    snapshots,
  );
  for (const [hasChargeRate, group] of groupByKey(
    changes,
    ({ snapshot }) => getAcceptedTerms(snapshot).charge !== null,
  )) {
    // Hours that were charged before they were paid get an adjustment in the next charge run.
    await updateTimesheets(
      context,
      group.map((change) => change.id),
      { chargeDue: true, hasChargeRate },
    );
  }
}

function notifyWorkers(
  context: MemberContext,
  changes: readonly PriceChange[],
  reason: string,
): void {
  const { currency } = context.organisation;
  const payChanges = changes.filter((change) => change.affectsPay);
  for (const [memberId, own] of groupByKey(
    payChanges,
    (change) => change.memberId,
  )) {
    const before = sumMoney(own.map((change) => change.payBefore));
    const after = sumMoney(own.map((change) => change.payAfter));
    const shifts = describeCount(own.length, 'shift');
    const summary =
      before === after
        ? `Your pay terms for ${shifts} have changed`
        : `Your pay for ${shifts} has changed from ${describeMoney(before, currency)} to ${describeMoney(after, currency)}`;
    context.notifyMember({
      memberId,
      kind: 'pay_changed',
      refId: memberId,
      text: `${summary}. Reason: ${reason}`,
    });
  }
}

export async function applyRepricing(
  context: MemberContext,
  { reason, ...scope }: RepricingScope & { reason: string },
): Promise<Repricing> {
  await lockLedger(context, 'shared');
  const { pricing, query } = await resolveScope(context, scope);
  const members = await query
    .clearSelect()
    .select('assignments.memberId')
    .distinct()
    .execute();
  await lockMembersAndShifts(context, {
    memberIds: members.map((row) => row.memberId),
  });

  const changes = await listPriceChanges(pricing, query);
  await saveSnapshots(context, changes);
  for (const change of changes) {
    const { payBefore, payAfter, affectsPay } = change;
    context.recordAudit({
      action: affectsPay ? 'assignment.repriced' : 'assignment.charge_repriced',
      ...toAuditSubject(change),
      reason,
      details: { payBefore, payAfter },
    });
  }
  notifyWorkers(context, changes, reason);
  return summariseChanges(context, changes);
}
