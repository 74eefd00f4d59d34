import {
  locationEndpoints,
  type Location,
} from '@rotaloom/core/contract/locations';
import type { ReactNode } from 'react';
import { SelectField, SwitchField, TextField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import { ClientField } from '@/components/rates/ClientField';
import {
  useApiForm,
  useApiMutation,
  useEditBaseline,
  useMembership,
} from '@/hooks';
import { toTimeZoneOption, useRegionOptions } from '@/hooks/useRegionOptions';

const BLANK_LOCATION = {
  name: '',
  addressText: '',
  timeZone: null,
  clientId: null,
};

interface LocationSheetProps {
  /** Without it, the sheet adds a location. */
  location?: Location;
  onClose: () => void;
}

export function LocationSheet({
  location,
  onClose,
}: LocationSheetProps): ReactNode {
  const { timeZone, currency } = useMembership();
  const { timeZones, regionQuery } = useRegionOptions({
    timeZone: location?.timeZone ?? timeZone,
    currency,
  });
  const defaultValues = location ?? BLANK_LOCATION;
  const pickChanges = useEditBaseline(defaultValues);
  const create = useApiMutation(locationEndpoints.create, {
    successMessage: 'Location added',
  });
  const update = useApiMutation(locationEndpoints.update, {
    successMessage: 'Location saved',
  });
  const form = useApiForm({
    schema: locationEndpoints.create.body,
    defaultValues,
    async onSubmit(values) {
      if (location)
        await update.mutateAsync({
          params: { id: location.id },
          body: pickChanges(values),
        });
      else await create.mutateAsync({ body: values });
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={location ? 'Edit location' : 'New location'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" kind="name" />
      <TextField
        control={control}
        name="addressText"
        label="Address"
        kind="name"
        icon="map-pin"
      />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone (optional)"
        placeholder={`The organisation’s (${toTimeZoneOption(timeZone).label})`}
        hint={
          location
            ? 'It can change until someone has worked here. Shifts keep their clock times, and people confirm them again.'
            : 'Shift times here are in this zone.'
        }
        icon="globe"
        options={timeZones}
        optionsQuery={regionQuery}
        clearable
      />
      <ClientField
        control={control}
        name="clientId"
        label="Client (optional)"
        initialOptions={
          location?.clientId && location.clientName
            ? [{ value: location.clientId, label: location.clientName }]
            : []
        }
      />
      {location && (
        <SwitchField
          control={control}
          name="archived"
          label="Archived"
          hint="Hides it from new rotas. Existing shifts stay."
        />
      )}
    </FormSheet>
  );
}
