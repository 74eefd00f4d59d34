import {
  organisationEndpoints,
  type OrganisationDetail,
} from '@rotaloom/core/contract/organisations';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FormCard,
  FormScreen,
  MoneyField,
  NumberField,
  QueryScreen,
  SelectField,
  SwitchField,
  TextField,
} from '@/components/common';
import {
  useApiForm,
  useApiMutation,
  useApiQuery,
  useAppNavigation,
  useEditBaseline,
} from '@/hooks';
import { toTimeZoneOption, useRegionOptions } from '@/hooks/useRegionOptions';

const TITLE = 'Organisation settings';
const RETENTION_FIELDS = ['fileRetentionYears', 'nameRetentionYears'] as const;

function OrganisationForm({
  organisation,
}: {
  organisation: OrganisationDetail;
}): ReactNode {
  const { goBack } = useAppNavigation();
  const { timeZones, currencies, regionQuery } = useRegionOptions(organisation);
  const pickChanges = useEditBaseline(organisation);
  const update = useApiMutation(organisationEndpoints.update, {
    successMessage: 'Settings saved',
  });
  const form = useApiForm({
    schema: organisationEndpoints.update.body,
    defaultValues: organisation,
    onSubmit: (settings) =>
      update.mutateAsync({ body: pickChanges(settings) }).then(goBack),
  });
  const { control } = form;
  const values = useWatch({ control });
  const shortensRetention = RETENTION_FIELDS.some(
    (name) => (values[name] ?? Infinity) < organisation[name],
  );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={
        shortensRetention ? 'Save and erase older records' : 'Save settings'
      }
      destructive={shortensRetention}
    >
      <FormCard title="Your agency">
        <TextField
          control={control}
          name="name"
          label="Organisation name"
          kind="name"
          icon="briefcase"
        />
        <SelectField
          control={control}
          name="timeZone"
          label="Time zone"
          hint="A location that already has shifts keeps its present zone."
          icon="globe"
          options={timeZones}
          optionsQuery={regionQuery}
          initialOptions={[toTimeZoneOption(organisation.timeZone)]}
        />
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          hint="It can change until you add your first shift."
          icon="credit-card"
          options={currencies}
          optionsQuery={regionQuery}
        />
      </FormCard>
      <FormCard title="Rotas">
        <SwitchField
          control={control}
          name="swapNeedsApproval"
          label="Swaps need approval"
          hint="When off, a swap completes as soon as a colleague takes it."
        />
        <NumberField
          control={control}
          name="minRestHours"
          label="Minimum rest between shifts"
          suffix="hours"
          hint="Managers are warned before assigning less."
        />
      </FormCard>
      <FormCard title="Pay">
        <TextField
          control={control}
          name="holidayPayPercent"
          label="Holiday pay"
          kind="decimal"
          suffix="%"
          hint="Added to each pay run as its own line. 12.07 is usual in the UK."
        />
        <MoneyField
          control={control}
          name="minimumWage"
          label="Minimum wage (optional)"
          suffix="an hour"
          hint="You are warned of any hourly rate below it."
        />
      </FormCard>
      <FormCard title="After someone leaves">
        <NumberField
          control={control}
          name="fileRetentionYears"
          label="Keep their documents for"
          kind="integer"
          suffix="years"
          hint="Only Admins can open them."
        />
        <NumberField
          control={control}
          name="nameRetentionYears"
          label="Keep their name on worked shifts for"
          kind="integer"
          suffix="years"
          hint="Anything older than these periods is erased within a day, and cannot be brought back."
        />
      </FormCard>
    </FormScreen>
  );
}

export function OrganisationSettingsScreen(): ReactNode {
  const organisation = useApiQuery(organisationEndpoints.get, {});
  return (
    <QueryScreen title={TITLE} query={organisation}>
      {(data) => <OrganisationForm organisation={data} />}
    </QueryScreen>
  );
}
