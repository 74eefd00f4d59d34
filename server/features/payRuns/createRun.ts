import { getRequired } from '@rotaloom/core/collections';
import type { Run } from '@rotaloom/core/contract/payRuns';
import { ZERO_MONEY } from '@rotaloom/core/rules/money';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { DateRange } from '@rotaloom/core/rules/time';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import { describeMoney } from '@rotaloom/core/text/moneyText';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { buildBulkInsert, toJsonb } from '../../platform/database/bulk';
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
import { generateSettlements, type WeekSettlement } from './ledger';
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

async function saveSettlement(
  context: MemberContext,
  kind: RunKind,
  runId: string,
  { weekStart, rowsById, lines }: WeekSettlement,
): Promise<void> {
  const values = lines.map((line) => {
    const { memberId, date, displayName, locationName, jobName } = getRequired(
      rowsById,
      line.timesheetId,
    );
    return {
      ...line,
      orgId: context.orgId,
      runId,
      runKind: kind,
      weekStart,
      memberId,
      date,
      memberName: displayName,
      locationName,
      jobName,
    };
  });
  if (values.length > 0)
    await buildBulkInsert(context.db, 'runLines', values).execute();

  const columns = SETTLEMENT_COLUMNS[kind];
  const rows = [...rowsById.values()];
  const workedIds = rows.filter((row) => !row.noShow).map((row) => row.id);
  const noShowIds = rows.filter((row) => row.noShow).map((row) => row.id);
  await updateTimesheets(context, workedIds, {
    [columns.runId]: runId,
    [columns.due]: false,
  });
  // A reversed no-show belongs to no run, so later runs skip it.
  await updateTimesheets(context, noShowIds, { [columns.runId]: null });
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
  await buildBulkInsert(db, 'runAccounts', values).execute();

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
  if (holidayLines.length > 0)
    await buildBulkInsert(db, 'runLines', holidayLines).execute();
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
  const balances = new Map<string, Balance>();
  for await (const settlement of generateSettlements(context, kind, period)) {
    await saveSettlement(context, kind, runId, settlement);
    addToBalances(balances, settlement);
  }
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
