import { getRequired, sumBy } from '@rotaloom/core/collections';
import type { RunTotals } from '@rotaloom/core/contract/payRuns';
import {
  calculatePercentage,
  sumMoney,
  ZERO_MONEY,
  type Money,
} from '@rotaloom/core/rules/money';
import { sumLines } from '@rotaloom/core/rules/pricing';
import type { DueLine, RunKind } from '@rotaloom/core/rules/settlement';
import type { PlainDate } from '@rotaloom/core/rules/time';
import type { OrganisationContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import type { Settlement } from './ledger';

type Amounts = Omit<RunTotals, 'accountCount'>;

/** What a run owes one account, before holiday pay. */
export interface Balance {
  amounts: Amounts;
  latestWeekStart: PlainDate;
}

export interface AccountBalance extends Amounts {
  latestWeekStart: PlainDate;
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

function getLineAmounts(line: DueLine): Amounts {
  const { total, paidMinutes } = sumLines([line]);
  return {
    total,
    overtime: line.kind === 'overtime' && !line.adjustment ? total : ZERO_MONEY,
    holidayPay: ZERO_MONEY,
    adjustments: line.adjustment ? total : ZERO_MONEY,
    paidMinutes,
  };
}

/** Adds a batch's lines to `balances`, which is keyed by account id. */
export function addToBalances(
  balances: Map<string, Balance>,
  { rowsById, lines }: Settlement,
): void {
  for (const line of lines) {
    const { weekStart } = getRequired(rowsById, line.timesheetId);
    const previous = balances.get(line.accountId);
    const amounts = getLineAmounts(line);
    if (previous) {
      previous.amounts = sumAmounts([previous.amounts, amounts]);
      if (weekStart > previous.latestWeekStart)
        previous.latestWeekStart = weekStart;
    } else {
      balances.set(line.accountId, { amounts, latestWeekStart: weekStart });
    }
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

  return (await accountQuery.execute()).map(({ id, name, reference }) => {
    const { amounts, latestWeekStart } = getRequired(balances, id);
    const holidayPay = calculatePercentage(amounts.total, holidayPayPercent);
    const total = sumMoney([amounts.total, holidayPay]);
    return {
      id,
      name,
      reference,
      latestWeekStart,
      ...amounts,
      holidayPay,
      total,
    };
  });
}

export function sumBalances(accounts: readonly AccountBalance[]): RunTotals {
  return { ...sumAmounts(accounts), accountCount: accounts.length };
}
