import type { FillCounts } from '@rotaloom/core/contract/weekOverview';
import type { ReactNode } from 'react';
import { Text, type Tone } from '@/components/common';
import { countFilledSlots } from './locationWeeks';
import { Legend, StackedBar } from './StackedBar';

export function FillText({ week }: { week: FillCounts }): ReactNode {
  const { headcount } = week;
  const filledCount = countFilledSlots(week);
  return (
    <Text color="muted">
      {`${filledCount} of ${headcount} filled`}
      {filledCount < headcount && (
        <Text
          weight="semibold"
          color="accent"
        >{` · ${headcount - filledCount} open`}</Text>
      )}
    </Text>
  );
}

export function FillBar({ week }: { week: FillCounts }): ReactNode {
  const { headcount, acceptedCount, offeredCount, draftCount } = week;
  const segments: { label: string; value: number; tone: Tone }[] = [
    {
      label: `${acceptedCount} accepted`,
      value: acceptedCount,
      tone: 'success',
    },
    { label: `${offeredCount} offered`, value: offeredCount, tone: 'info' },
    { label: `${draftCount} in draft`, value: draftCount, tone: 'neutral' },
  ];
  return (
    <>
      <StackedBar segments={segments} maxValue={headcount} />
      <Legend entries={segments.filter(({ value }) => value > 0)} />
    </>
  );
}

export function FillSummary({ week }: { week: FillCounts }): ReactNode {
  return (
    <>
      <FillText week={week} />
      <FillBar week={week} />
    </>
  );
}
