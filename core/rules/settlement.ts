import { groupByKey, sumBy } from '../collections';
import { multiplyMoney, sumMoney, ZERO_MONEY } from './money';
import { allocateOvertime, priceOvertime, type MemberWork } from './overtime';
import { getChargeTariff, type PayTerms } from './payTerms';
import { priceWork, type PriceLine } from './pricing';

/** A run pays workers or charges clients. */
export type RunKind = 'pay' | 'charge';

export interface PricedWork extends MemberWork {
  /** The timesheet's id. */
  id: string;
  terms: PayTerms;
}

export interface LedgerLine extends PriceLine {
  timesheetId: string;
  /** The member who is paid, or the client who is charged. */
  accountId: string;
}

export interface DueLine extends LedgerLine {
  /** True if an earlier run holds lines of the same timesheet. */
  adjustment: boolean;
}

// Listing the fields is several times faster than spreading `line` and adding to it.
function toLedgerLine(
  { kind, description, rate, multiplier, minutes, amount }: PriceLine,
  timesheetId: string,
  accountId: string,
): LedgerLine {
  return {
    kind,
    description,
    rate,
    multiplier,
    minutes,
    amount,
    timesheetId,
    accountId,
  };
}

/** `work` must hold whole weeks of each worker, because overtime depends on them. */
export function listPayLines(work: readonly PricedWork[]): LedgerLine[] {
  const overtimeMinutes = allocateOvertime(work);
  return work.flatMap((period) => {
    const { id: timesheetId, memberId: accountId, terms } = period;
    const { lines } = priceWork(terms, period);
    const minutes = overtimeMinutes.get(period);
    const overtimeLine = minutes && priceOvertime(terms, minutes);
    if (overtimeLine) lines.push(overtimeLine);
    return lines.map((line) => toLedgerLine(line, timesheetId, accountId));
  });
}

export function listChargeLines(work: readonly PricedWork[]): LedgerLine[] {
  return work.flatMap((period) => {
    const tariff = getChargeTariff(period.terms);
    if (!tariff) return [];
    return priceWork(tariff, period).lines.map((line) =>
      toLedgerLine(line, period.id, tariff.clientId),
    );
  });
}

function reverseLine(line: LedgerLine): LedgerLine {
  return {
    ...line,
    minutes: -line.minutes,
    amount: multiplyMoney(line.amount, -1),
  };
}

/**
 * The lines that take the ledger from `settled` to `expected`. Every run pays this
 * difference, so new hours, corrections and no-shows are one case and nothing is paid twice.
 */
export function listDueLines(
  expected: readonly LedgerLine[],
  settled: readonly LedgerLine[],
): DueLine[] {
  const settledIds = new Set(settled.map((line) => line.timesheetId));
  const groups = groupByKey(
    [...expected, ...settled.map(reverseLine)],
    (line) =>
      `${line.timesheetId} ${line.accountId} ${line.kind} ${line.rate} ${line.multiplier}`,
  );
  return [...groups.values()].flatMap((lines) => {
    const [line] = lines;
    const minutes = sumBy(lines, ({ minutes }) => minutes);
    const amount = sumMoney(lines.map(({ amount }) => amount));
    if (minutes === 0 && amount === ZERO_MONEY) return [];
    const { timesheetId, accountId } = line;
    return Object.assign(toLedgerLine(line, timesheetId, accountId), {
      minutes,
      amount,
      adjustment: settledIds.has(timesheetId),
    });
  });
}
