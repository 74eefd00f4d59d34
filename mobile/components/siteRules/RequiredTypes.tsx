import {
  siteRuleEndpoints,
  type SiteRules,
} from '@rotaloom/core/contract/siteRules';
import type { ReactNode } from 'react';
import {
  Button,
  MenuGroup,
  MenuRow,
  MultiSelectField,
  QueryView,
  Section,
  Text,
} from '@/components/common';
import { FormSheet } from '@/components/modals';
import {
  useApiForm,
  useApiMutation,
  useDisclosure,
  useHasAccess,
} from '@/hooks';
import { useComplianceTypePicker } from '@/hooks/usePickers';

function RequiredTypesSheet({
  rules,
  onClose,
}: {
  rules: SiteRules;
  onClose: () => void;
}): ReactNode {
  const typePicker = useComplianceTypePicker();
  const updateRules = useApiMutation(siteRuleEndpoints.update, {
    successMessage: 'Site rules saved',
  });
  const form = useApiForm({
    schema: siteRuleEndpoints.update.body,
    defaultValues: {
      requiredComplianceTypeIds: rules.requiredComplianceTypeIds,
    },
    onSubmit: (body) =>
      updateRules
        .mutateAsync({ params: { id: rules.locationId }, body })
        .then(onClose),
  });
  return (
    <FormSheet
      title="Extra documents"
      subtitle={rules.locationName}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <MultiSelectField
        control={form.control}
        name="requiredComplianceTypeIds"
        label="Required here"
        hint="Shifts already booked without one are flagged, not cancelled."
        {...typePicker}
      />
    </FormSheet>
  );
}

export function RequiredTypes({ rules }: { rules: SiteRules }): ReactNode {
  const sheet = useDisclosure();
  const canEdit = useHasAccess('admin');
  const { options, optionsQuery } = useComplianceTypePicker();
  const requiredTypes = options.filter(({ value }) =>
    rules.requiredComplianceTypeIds.includes(value),
  );
  const hasTypes = rules.requiredComplianceTypeIds.length > 0;
  return (
    <Section title="Extra documents">
      <Text color="muted">
        {hasTypes
          ? 'Every shift here needs these, on top of what its job needs.'
          : 'Shifts here need only what their jobs need.'}
        {!canEdit && ' An Admin can change this.'}
      </Text>
      {hasTypes && (
        <QueryView query={optionsQuery}>
          {() => (
            <MenuGroup>
              {requiredTypes.map(({ value, label }) => (
                <MenuRow
                  key={value}
                  icon="shield"
                  tone="success"
                  title={label}
                />
              ))}
            </MenuGroup>
          )}
        </QueryView>
      )}
      {canEdit && (
        <Button
          label="Choose documents"
          icon="edit-2"
          variant="tinted"
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <RequiredTypesSheet rules={rules} onClose={sheet.close} />
      )}
    </Section>
  );
}
