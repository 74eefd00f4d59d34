import { getRequired } from '@rotaloom/core/collections';
import type { Run } from '@rotaloom/core/contract/payRuns';
import { ZERO_MONEY } from '@rotaloom/core/rules/money';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { DateRange } from '@rotaloom/core/rules/time';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import { describeMoney } from '@rotaloom/core/text/moneyText';
import { sql, type Insertable } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { toJsonb } from '../../platform/database/bulk';
import { BulkWriter, insertRows } from '../../platform/database/bulkWriter';
import type { RunLines } from '../../platform/database/schema.generated';
import { ConflictError } from '../../platform/errors';
import {
  lockLedger,
  SETTLEMENT_COLUMNS,
  updateTimesheets,
} from '../timesheets/writes';
import {
  addToBalances,
  finaliseBalances,
  sumBalances,
  type AccountBalance,
  type Balance,
} from './balances';
import { generateSettlements, type Settlement } from './ledger';
import { getPayCodes } from './payCodes';

async function insertRun(
  context: MemberContext,
  kind: RunKind,
  period: DateRange,
): Promise<string> {
  const { db, orgId, now } = context;
  const { id } = await db
    .insertInto('runs')
    .values({
      ...period,
      orgId,
      kind,
      number: sql`(select coalesce(max(number), 0) + 1 from runs where org_id = ${orgId} and kind = ${kind})`,
      payCodes: toJsonb(await getPayCodes(context)),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

function toRunLines(
  orgId: string,
  runKind: RunKind,
  runId: string,
  { rowsById, lines }: Settlement,
): Insertable<RunLines>[] {
  return lines.map((line) => {
    const row = getRequired(rowsById, line.timesheetId);
    return {
      orgId,
      runId,
      runKind,
      weekStart: row.weekStart,
      memberId: row.memberId,
      date: row.date,
      memberName: row.displayName,
      locationName: row.locationName,
      jobName: row.jobName,
      ...line,
    };
  });
}

/** Saves the run's lines, marks their timesheets as settled, and returns the balances by account id. */
async function saveSettlements(
  context: MemberContext,
  kind: RunKind,
  runId: string,
  period: DateRange,
): Promise<Map<string, Balance>> {
  const balances = new Map<string, Balance>();
  const lineWriter = new BulkWriter(context.db, 'runLines');
  const workedIds: string[] = [];
  const noShowIds: string[] = [];
  for await (const settlement of generateSettlements(context, kind, period)) {
    addToBalances(balances, settlement);
    await lineWriter.addRows(
      toRunLines(context.orgId, kind, runId, settlement),
    );
    for (const { id, noShow } of settlement.rowsById.values())
      (noShow ? noShowIds : workedIds).push(id);
  }
  await lineWriter.flush();

  const columns = SETTLEMENT_COLUMNS[kind];
  await updateTimesheets(context, workedIds, {
    [columns.runId]: runId,
    [columns.due]: false,
  });
  // A reversed no-show belongs to no run, so later runs skip it.
  await updateTimesheets(context, noShowIds, { [columns.runId]: null });
  return balances;
}

async function saveAccounts(
  { db, orgId, organisation }: MemberContext,
  runId: string,
  accounts: readonly AccountBalance[],
): Promise<void> {
  const values = accounts.map(
    ({ id, name, reference, paidMinutes, total }) => ({
      orgId,
      runId,
      accountId: id,
      name,
      reference,
      paidMinutes,
      total,
    }),
  );
  await insertRows(db, 'runAccounts', values);

  const holidayLines = accounts
    .filter((account) => account.holidayPay !== ZERO_MONEY)
    .map(({ id, latestWeekStart, holidayPay }) => ({
      orgId,
      runId,
      runKind: 'pay' as const,
      accountId: id,
      memberId: id,
      weekStart: latestWeekStart,
      kind: 'holiday' as const,
      adjustment: false,
      description: `Holiday pay at ${organisation.holidayPayPercent}%`,
      rate: holidayPay,
      multiplier: '1',
      minutes: 0,
      amount: holidayPay,
    }));
  await insertRows(db, 'runLines', holidayLines);
}

function notifyPayees(
  context: MemberContext,
  run: Run,
  accounts: readonly AccountBalance[],
): void {
  const periodText = `${describeDate(run.from)} to ${describeDate(run.to)}`;
  const { currency } = context.organisation;
  for (const { id, total, adjustments } of accounts) {
    const adjustmentText =
      adjustments === ZERO_MONEY
        ? ''
        : ` That includes ${describeMoney(adjustments, currency)} for changes to earlier shifts.`;
    context.notifyMember({
      memberId: id,
      kind: 'pay_run_created',
      refId: run.id,
      text: `Your hours for ${periodText} have gone to payroll: ${describeMoney(total, currency)} before tax.${adjustmentText}`,
    });
  }
}

/** Locks everything that is due. A simultaneous run waits, and then finds nothing left. */
export async function createRun(
  context: MemberContext,
  kind: RunKind,
  period: DateRange,
): Promise<Run> {
  await lockLedger(context, 'exclusive');
  const runId = await insertRun(context, kind, period);
  const balances = await saveSettlements(context, kind, runId, period);
  if (balances.size === 0) {
    throw new ConflictError(
      `nothing_to_${kind}`,
      `There are no approved hours left to ${kind} in this period.`,
    );
  }

  const accounts = await finaliseBalances(context, kind, balances);
  await saveAccounts(context, runId, accounts);
  const run = await context.db
    .updateTable('runs')
    .set(sumBalances(accounts))
    .where('orgId', '=', context.orgId)
    .where('id', '=', runId)
    .returningAll()
    .executeTakeFirstOrThrow();
  context.recordAudit({
    action: `${kind}_run.created`,
    details: {
      number: run.number,
      from: describeDate(run.from),
      to: describeDate(run.to),
    },
  });
  if (kind === 'pay') notifyPayees(context, run, accounts);
  return run;
}
