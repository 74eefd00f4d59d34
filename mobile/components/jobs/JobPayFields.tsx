import { moneySchema } from '@rotaloom/core/contract/fields';
import type { Job, jobEndpoints, NewJob } from '@rotaloom/core/contract/jobs';
import {
  getOvertimeMultiplier,
  isBelowMinimumWage,
  type JobTree,
} from '@rotaloom/core/rules/jobTree';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import {
  Button,
  ChoiceField,
  DateField,
  MoneyField,
  Notice,
  TextField,
} from '@/components/common';
import { useMembership } from '@/hooks';
import { formatMoney, formatRate } from '@/utils/format';

type JobFormValues = z.input<typeof jobEndpoints.create.body>;

export const RATE_UNIT_OPTIONS = [
  { value: 'hour', label: 'Per hour' },
  { value: 'shift', label: 'Per shift' },
];

function MinimumWageWarning({
  hourlyRateText,
}: {
  hourlyRateText: unknown;
}): ReactNode {
  const { currency, minimumWage } = useMembership();
  const rate = moneySchema.safeParse(hourlyRateText).data;
  if (
    !rate ||
    !minimumWage ||
    !isBelowMinimumWage({ rate, unit: 'hour' }, minimumWage)
  )
    return null;
  return (
    <Notice
      tone="warning"
      message={`This is below your minimum wage of ${formatMoney(minimumWage, currency)} an hour.`}
    />
  );
}

function getRateHint(parent: Job | undefined, currency: string): string {
  return parent?.effectiveRate && parent.effectiveUnit
    ? `Leave blank to use ${formatRate(parent.effectiveRate, parent.effectiveUnit, currency)} from ${parent.rateSource?.name}.`
    : 'Without a rate, this job can group others but cannot have shifts.';
}

interface JobPayFieldsProps {
  control: Control<JobFormValues, unknown, NewJob>;
  tree: JobTree<Job>;
}

export function JobPayFields({ control, tree }: JobPayFieldsProps): ReactNode {
  const { currency } = useMembership();
  const { parentId, payRate, payUnit, upcomingRate } = useWatch({ control });
  const [showsUpcomingRate, setShowsUpcomingRate] = useState(
    Boolean(upcomingRate),
  );
  const parent = parentId ? tree.jobsById.get(parentId) : undefined;
  const isHourly = (payRate ? payUnit : parent?.effectiveUnit) === 'hour';
  const inheritedMultiplier = parent
    ? getOvertimeMultiplier(tree, parent.id)
    : '1';

  return (
    <>
      <MoneyField
        control={control}
        name="payRate"
        label="Pay rate"
        hint={getRateHint(parent, currency)}
      />
      {isHourly && <MinimumWageWarning hourlyRateText={payRate} />}
      {payRate ? (
        <ChoiceField
          control={control}
          name="payUnit"
          label="Paid"
          options={RATE_UNIT_OPTIONS}
        />
      ) : null}
      <TextField
        control={control}
        name="overtimeMultiplier"
        label="Overtime multiplier (optional)"
        kind="decimal"
        prefix="×"
        placeholder={inheritedMultiplier}
        hint={`For hours past 40 in a week. Leave blank to use × ${inheritedMultiplier}.`}
      />
      {showsUpcomingRate ? (
        <>
          <MoneyField
            control={control}
            name="upcomingRate"
            label="New rate"
            hint="Shifts that are already accepted keep their rate."
          />
          {isHourly && <MinimumWageWarning hourlyRateText={upcomingRate} />}
          <DateField
            control={control}
            name="upcomingRateFrom"
            label="First day of the new rate"
            clearable
          />
        </>
      ) : (
        <Button
          label="Plan a rate change"
          icon="trending-up"
          variant="secondary"
          size="small"
          onPress={() => setShowsUpcomingRate(true)}
        />
      )}
    </>
  );
}
