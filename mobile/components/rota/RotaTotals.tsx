import { sumBy } from '@rotaloom/core/collections';
import type { RotaDetail } from '@rotaloom/core/contract/rotas';
import { ZERO_MONEY } from '@rotaloom/core/rules/money';
import { getPaidMinutes } from '@rotaloom/core/rules/pricing';
import type { ReactNode } from 'react';
import { Figure, Grid } from '@/components/common';
import { useIsWide, useMembership } from '@/hooks';
import { formatHours, formatMoney } from '@/utils/format';
import { countVacancies } from './shiftStatus';

export function RotaTotals({ rota }: { rota: RotaDetail }): ReactNode {
  const { currency } = useMembership();
  const isWide = useIsWide();
  const { cost, overtimeEstimate, charge, margin } = rota;
  const shifts = rota.shifts.filter((shift) => !shift.cancelled);
  const headcount = sumBy(shifts, (shift) => shift.headcount);
  const vacancyCount = sumBy(shifts, countVacancies);
  const paidMinutes = sumBy(
    shifts,
    (shift) => shift.headcount * getPaidMinutes(shift),
  );
  const overtimeLabel = `${isWide ? 'Cost, plus about' : '+'} ${formatMoney(overtimeEstimate, currency)} overtime`;
  const showsMargin = isWide && charge !== null && margin !== null;

  return (
    <Grid columns={showsMargin ? 4 : 3}>
      <Figure
        compact={!isWide}
        value={`${headcount - vacancyCount}/${headcount}`}
        label="Places filled"
      />
      <Figure
        compact={!isWide}
        value={formatHours(paidMinutes / 60)}
        label="Hours"
      />
      <Figure
        compact={!isWide}
        value={formatMoney(cost, currency)}
        label={overtimeEstimate === ZERO_MONEY ? 'Cost' : overtimeLabel}
      />
      {showsMargin && (
        <Figure
          value={formatMoney(margin, currency)}
          label={`Margin, on ${formatMoney(charge, currency)} charged`}
        />
      )}
    </Grid>
  );
}
