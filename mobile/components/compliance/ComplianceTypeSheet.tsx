import {
  complianceTypeEndpoints,
  complianceTypeFieldsSchema,
  DEFAULT_WARN_DAYS,
  type ComplianceType,
} from '@rotaloom/core/contract/complianceTypes';
import type { ReactNode } from 'react';
import {
  MultiSelectField,
  NumberField,
  SwitchField,
  TextField,
} from '@/components/common';
import { DeleteButton, FormSheet } from '@/components/modals';
import { useApiForm, useApiMutation, useEditBaseline } from '@/hooks';
import { useJobPicker } from '@/hooks/usePickers';

interface ComplianceTypeSheetProps {
  /** Omitted for a new type. */
  type?: ComplianceType;
  onClose: () => void;
}

const NEW_TYPE = {
  name: '',
  expiryRequired: false,
  warnDays: DEFAULT_WARN_DAYS,
  cannotBeOverridden: false,
  jobIds: [],
};

export function ComplianceTypeSheet({
  type,
  onClose,
}: ComplianceTypeSheetProps): ReactNode {
  const createType = useApiMutation(complianceTypeEndpoints.create, {
    successMessage: 'Type added',
  });
  const updateType = useApiMutation(complianceTypeEndpoints.update, {
    successMessage: 'Type saved',
  });
  const deleteType = useApiMutation(complianceTypeEndpoints.delete, {
    successMessage: 'Type deleted',
  });
  const jobPicker = useJobPicker();
  const defaultValues = type ?? NEW_TYPE;
  const pickChanges = useEditBaseline(defaultValues);
  const form = useApiForm({
    schema: complianceTypeFieldsSchema,
    defaultValues,
    async onSubmit(body) {
      if (type)
        await updateType.mutateAsync({
          params: { id: type.id },
          body: pickChanges(body),
        });
      else await createType.mutateAsync({ body });
      onClose();
    },
  });

  return (
    <FormSheet
      title={type ? 'Edit compliance type' : 'New compliance type'}
      form={form}
      submitLabel={type ? 'Save' : 'Add'}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="For example: Enhanced DBS"
      />
      <MultiSelectField
        control={form.control}
        name="jobIds"
        label="Required for jobs"
        hint="Includes every job under them. Their workers are asked for it, and cannot be booked without it."
        {...jobPicker}
      />
      <SwitchField
        control={form.control}
        name="expiryRequired"
        label="Expiry date required"
        hint="An upload must say when it runs out."
      />
      <NumberField
        control={form.control}
        name="warnDays"
        label="Days of warning"
        hint="How long before it expires the worker is told."
      />
      <SwitchField
        control={form.control}
        name="cannotBeOverridden"
        label="Cannot be overridden"
        hint="For checks such as right to work. No manager can book someone without it."
      />
      {type && (
        <DeleteButton
          label="Delete this type"
          recordName={type.name}
          message="No job or location will require it, and nobody will be asked for it. A type that has uploads cannot be deleted."
          onDelete={() =>
            deleteType.mutateAsync({ params: { id: type.id } }).then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}
