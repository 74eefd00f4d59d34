import {
  exportEndpoints,
  exportRangeSchema,
  type SpreadsheetFormat,
} from '@rotaloom/core/contract/exports';
import { allowBlank, idSchema } from '@rotaloom/core/contract/fields';
import { addDays, getWeekStart } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { DateField, SelectField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import { useApiForm, useDownload, useMembership } from '@/hooks';
import { useLocationPicker } from '@/hooks/usePickers';
import { getToday } from '@/utils/format';

const formSchema = exportRangeSchema.safeExtend({
  locationId: allowBlank(idSchema),
});

export function ShiftExportSheet({
  format,
  onClose,
}: {
  format: SpreadsheetFormat;
  onClose: () => void;
}): ReactNode {
  const weekStart = getWeekStart(getToday(useMembership().timeZone));
  const locationPicker = useLocationPicker();
  const { downloadAsync } = useDownload(exportEndpoints.shifts);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      from: weekStart,
      to: addDays(weekStart, 6),
      locationId: null,
    },
    onSubmit: ({ from, to, locationId }) =>
      downloadAsync({
        query: { format, from, to, locationId: locationId ?? undefined },
      }).then(onClose),
  });
  return (
    <FormSheet
      title="Export rotas"
      form={form}
      submitLabel="Download"
      onClose={onClose}
    >
      <DateField control={form.control} name="from" label="First day" />
      <DateField control={form.control} name="to" label="Last day" />
      <SelectField
        control={form.control}
        name="locationId"
        label="Location"
        placeholder="All locations"
        clearable
        {...locationPicker}
      />
    </FormSheet>
  );
}
