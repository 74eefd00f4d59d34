import { createTextSchema, idSchema } from '@rotaloom/core/contract/fields';
import { OVERTIME_THRESHOLD_MINUTES } from '@rotaloom/core/rules/overtime';
import type { Evaluation } from '@rotaloom/core/text/eligibilityText';
import { z } from 'zod';

/** A candidate's position in the list. It is also the list's cursor. */
export const sortKeySchema = z.object({
  tier: z.number(),
  weekMinutes: z.number(),
  displayName: createTextSchema(1000),
  id: idSchema,
});

export type SortKey = z.output<typeof sortKeySchema>;

const OVERTIME_TIER = 1;
const WARNING_TIER = 2;
const QUALIFIED_INELIGIBLE_TIER = 4;
const UNQUALIFIED_TIER = 5;
export const OTHER_LOCATION_TIER = 6;

const nameCollator = new Intl.Collator('en');

export function causesOvertime({ shift, eligibility }: Evaluation): boolean {
  return (
    eligibility.weekMinutes + shift.paidMinutes > OVERTIME_THRESHOLD_MINUTES
  );
}

/** Eligible people rank by no warnings, then no overtime, then fewest hours. */
export function getRank(
  evaluation: Evaluation,
): Pick<SortKey, 'tier' | 'weekMinutes'> {
  const { eligible, reasons, warnings, weekMinutes } = evaluation.eligibility;
  if (!eligible)
    return {
      tier: reasons.includes('job')
        ? UNQUALIFIED_TIER
        : QUALIFIED_INELIGIBLE_TIER,
      weekMinutes: 0,
    };
  const tier =
    (warnings.length > 0 ? WARNING_TIER : 0) +
    (causesOvertime(evaluation) ? OVERTIME_TIER : 0);
  return { tier, weekMinutes };
}

export function isEligibleRank({ tier }: SortKey): boolean {
  return tier < QUALIFIED_INELIGIBLE_TIER;
}

export function compareSortKeys(first: SortKey, second: SortKey): number {
  return (
    first.tier - second.tier ||
    first.weekMinutes - second.weekMinutes ||
    nameCollator.compare(first.displayName, second.displayName) ||
    nameCollator.compare(first.id, second.id)
  );
}
