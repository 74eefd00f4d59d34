import { allowBlank, dateSchema } from '@rotaloom/core/contract/fields';
import type { DateRange } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, ButtonRow, DateField, Pill } from '@/components/common';
import { Sheet } from '@/components/modals';
import { useApiForm, useDisclosure } from '@/hooks';
import { formatDate } from '@/utils/format';

const rangeSchema = z
  .object({ from: allowBlank(dateSchema), to: allowBlank(dateSchema) })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first',
  });

interface DateRangeProps extends Partial<DateRange> {
  onChange: (range: Partial<DateRange>) => void;
}

function describeRange({ from, to }: Partial<DateRange>): string {
  if (from && to)
    return `${formatDate(from, 'medium')} – ${formatDate(to, 'medium')}`;
  if (from) return `From ${formatDate(from, 'medium')}`;
  return to ? `Until ${formatDate(to, 'medium')}` : 'Dates';
}

function DateRangeSheet({
  from,
  to,
  onChange,
  onClose,
}: DateRangeProps & { onClose: () => void }): ReactNode {
  const form = useApiForm({
    schema: rangeSchema,
    defaultValues: { from, to },
    onSubmit: applyRange,
  });

  function applyRange(range: z.output<typeof rangeSchema>): void {
    onChange({ from: range.from ?? undefined, to: range.to ?? undefined });
    onClose();
  }

  return (
    <Sheet
      title="Dates"
      footer={
        <ButtonRow>
          <Button
            label="Clear"
            variant="secondary"
            onPress={() => applyRange({})}
          />
          <Button label="Apply" onPress={form.submit} />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="from"
        label="First day"
        clearable
      />
      <DateField control={form.control} name="to" label="Last day" clearable />
    </Sheet>
  );
}

export function DateRangePill(props: DateRangeProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Pill
        label={describeRange(props)}
        icon="chevron-down"
        selected={Boolean(props.from ?? props.to)}
        onPress={sheet.open}
      />
      {sheet.isOpen && <DateRangeSheet {...props} onClose={sheet.close} />}
    </>
  );
}
