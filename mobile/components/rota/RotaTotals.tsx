import { sumBy } from '@rotaloom/core/collections';
import type { RotaDetail } from '@rotaloom/core/contract/rotas';
import { ZERO_MONEY } from '@rotaloom/core/rules/money';
import { getPaidMinutes } from '@rotaloom/core/rules/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure, Grid, PillRow } from '@/components/common';
import { useIsLargeText, useIsWide, useMembership } from '@/hooks';
import { formatHours, formatMoney } from '@/utils/format';
import { countVacancies } from './shiftStatus';

export function RotaTotals({ rota }: { rota: RotaDetail }): ReactNode {
  const { currency } = useMembership();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const { cost, overtimeEstimate, charge, margin } = rota;
  const shifts = rota.shifts.filter((shift) => !shift.cancelled);
  const headcount = sumBy(shifts, (shift) => shift.headcount);
  const vacancyCount = sumBy(shifts, countVacancies);
  const paidMinutes = sumBy(
    shifts,
    (shift) => shift.headcount * getPaidMinutes(shift),
  );
  const overtimeLabel = `${isWide ? 'Cost, plus about' : '+'} ${formatMoney(overtimeEstimate, currency)} overtime`;
  const totals = [
    {
      value: `${headcount - vacancyCount}/${headcount}`,
      label: 'Places filled',
    },
    { value: formatHours(paidMinutes / 60), label: 'Hours' },
    {
      value: formatMoney(cost, currency),
      label: overtimeEstimate === ZERO_MONEY ? 'Cost' : overtimeLabel,
    },
  ];
  if (isWide && charge !== null && margin !== null)
    totals.push({
      value: formatMoney(margin, currency),
      label: `Margin, on ${formatMoney(charge, currency)} charged`,
    });
  const figures = totals.map((total) => (
    <Figure key={total.label} compact={!isWide} {...total} />
  ));

  // A second row of large figures would leave little height for the grid.
  if (isLargeText)
    return (
      <PillRow>
        <View
          tabIndex={0}
          className="flex-row gap-5 wide:shrink wide:flex-wrap"
        >
          {figures}
        </View>
      </PillRow>
    );
  return <Grid columns={figures.length}>{figures}</Grid>;
}
