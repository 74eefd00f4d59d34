import { nameSchema } from '@rotaloom/core/contract/fields';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import {
  FormCard,
  FormScreen,
  SelectField,
  TextField,
} from '@/components/common';
import { useOrganisations } from '@/contexts/OrganisationsContext';
import { useApiForm, useApiMutation } from '@/hooks';
import { useOpenOrganisation } from '@/hooks/useOpenOrganisation';
import { useRegionOptions } from '@/hooks/useRegionOptions';
import { getDeviceTimeZone } from '@/utils/format';

const formSchema = organisationEndpoints.create.body.extend({
  displayName: nameSchema,
});

export function CreateOrganisationScreen(): ReactNode {
  const { currentMembership } = useOrganisations();
  const region = {
    timeZone: getDeviceTimeZone(),
    currency: getLocales()[0].currencyCode ?? 'GBP',
  };
  const { timeZones, currencies, regionQuery } = useRegionOptions(region);
  const createOrganisation = useApiMutation(organisationEndpoints.create);
  const openOrganisation = useOpenOrganisation();
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      name: '',
      ...region,
      displayName: currentMembership?.displayName ?? '',
    },
    async onSubmit(body) {
      const { id } = await createOrganisation.mutateAsync({ body });
      openOrganisation(id, { name: 'Setup' });
    },
  });

  return (
    <FormScreen
      title="Create organisation"
      form={form}
      submitLabel="Create organisation"
    >
      <FormCard title="Your agency">
        <TextField
          control={form.control}
          name="name"
          label="Organisation name"
          kind="name"
          icon="briefcase"
          autoComplete="organization"
        />
        <SelectField
          control={form.control}
          name="timeZone"
          label="Time zone"
          hint="Shifts show in this zone, unless a location has its own."
          icon="globe"
          options={timeZones}
          optionsQuery={regionQuery}
        />
        <SelectField
          control={form.control}
          name="currency"
          label="Currency"
          hint="For pay rates and costs."
          icon="credit-card"
          options={currencies}
          optionsQuery={regionQuery}
        />
      </FormCard>
      <FormCard title="You">
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          hint="You become its Admin. Colleagues see this name."
          kind="name"
          icon="user"
          autoComplete="name"
          onSubmitEditing={form.submit}
        />
      </FormCard>
    </FormScreen>
  );
}
