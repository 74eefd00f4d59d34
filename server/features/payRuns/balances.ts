import { getRequired, groupByKey, sumBy } from '@rotaloom/core/collections';
import type { RunTotals } from '@rotaloom/core/contract/payRuns';
import {
  calculatePercentage,
  sumMoney,
  ZERO_MONEY,
  type Money,
} from '@rotaloom/core/rules/money';
import { sumLines } from '@rotaloom/core/rules/pricing';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { PlainDate } from '@rotaloom/core/rules/time';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { WeekSettlement } from './ledger';

type Amounts = Omit<RunTotals, 'accountCount'>;

/** What a run owes one account, before holiday pay. */
export interface Balance extends Amounts {
  latestWeekStart: PlainDate;
}

export interface AccountBalance extends Balance {
  id: string;
  name: string;
  reference: string | null;
}

function sumAmounts(items: readonly Amounts[]): Amounts {
  const sumField = (field: Exclude<keyof Amounts, 'paidMinutes'>): Money =>
    sumMoney(items.map((item) => item[field]));
  return {
    total: sumField('total'),
    overtime: sumField('overtime'),
    holidayPay: sumField('holidayPay'),
    adjustments: sumField('adjustments'),
    paidMinutes: sumBy(items, (item) => item.paidMinutes),
  };
}

/** Adds a week's lines to `balances`, which is keyed by account id. */
export function addToBalances(
  balances: Map<string, Balance>,
  { weekStart, lines }: WeekSettlement,
): void {
  for (const [accountId, accountLines] of groupByKey(
    lines,
    (line) => line.accountId,
  )) {
    const adjustments = accountLines.filter((line) => line.adjustment);
    const overtime = accountLines.filter(
      (line) => line.kind === 'overtime' && !line.adjustment,
    );
    const amounts = {
      ...sumLines(accountLines),
      overtime: sumLines(overtime).total,
      adjustments: sumLines(adjustments).total,
      holidayPay: ZERO_MONEY,
    };
    const previous = balances.get(accountId);
    balances.set(accountId, {
      ...(previous ? sumAmounts([previous, amounts]) : amounts),
      latestWeekStart: weekStart,
    });
  }
}

/** Names each account, and adds each worker's holiday pay. */
export async function finaliseBalances(
  { db, orgId, organisation }: OrganisationContext,
  kind: RunKind,
  balances: ReadonlyMap<string, Balance>,
): Promise<AccountBalance[]> {
  const isAccount = matchAnyId('id', [...balances.keys()]);
  const accountQuery =
    kind === 'pay'
      ? db
          .selectFrom('members')
          .select(['id', 'displayName as name', 'payrollId as reference'])
          .where('orgId', '=', orgId)
          .where(isAccount)
      : db
          .selectFrom('clients')
          .select(['id', 'name', 'accountCode as reference'])
          .where('orgId', '=', orgId)
          .where(isAccount);
  const holidayPayPercent =
    kind === 'pay' ? organisation.holidayPayPercent : '0';

  return (await accountQuery.execute()).map((account) => {
    const balance = getRequired(balances, account.id);
    const holidayPay = calculatePercentage(balance.total, holidayPayPercent);
    const total = sumMoney([balance.total, holidayPay]);
    return { ...account, ...balance, holidayPay, total };
  });
}

export function sumBalances(accounts: readonly AccountBalance[]): RunTotals {
  return { ...sumAmounts(accounts), accountCount: accounts.length };
}
