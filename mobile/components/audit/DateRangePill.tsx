import type { DateRange } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { Button, DateTimeInput, Pill } from '@/components/common';
import { Sheet } from '@/components/modals';
import { useDisclosure } from '@/hooks';
import { formatDate, formatDateRange } from '@/utils/format';

function describeRange({ from, to }: Partial<DateRange>): string {
  if (from && to) return formatDateRange(from, to);
  if (from) return `From ${formatDate(from, 'dayMonthShort')}`;
  return to ? `Until ${formatDate(to, 'dayMonthShort')}` : 'Dates';
}

export function DateRangePill({
  from,
  to,
  onChange,
}: Partial<DateRange> & {
  onChange: (change: Partial<DateRange>) => void;
}): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Pill
        label={describeRange({ from, to })}
        icon="chevron-down"
        selected={Boolean(from ?? to)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title="Dates"
          footer={<Button label="Done" onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <DateTimeInput
            mode="date"
            label="From"
            value={from ?? ''}
            maxDate={to}
            clearable
            onChange={(date) => onChange({ from: date || undefined })}
          />
          <DateTimeInput
            mode="date"
            label="To"
            value={to ?? ''}
            minDate={from}
            clearable
            onChange={(date) => onChange({ to: date || undefined })}
          />
        </Sheet>
      )}
    </>
  );
}
