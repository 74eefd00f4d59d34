import { templateEndpoints } from '@rotaloom/core/contract/templates';
import type { ReactNode } from 'react';
import { SelectField, TextField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import { useApiForm, useApiMutation, useAppNavigation } from '@/hooks';
import { useLocationPicker } from '@/hooks/usePickers';

export function NewTemplateSheet({
  initialLocationId = '',
  onClose,
}: {
  initialLocationId?: string;
  onClose: () => void;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const locationPicker = useLocationPicker();
  const create = useApiMutation(templateEndpoints.create);
  const form = useApiForm({
    schema: templateEndpoints.create.body,
    defaultValues: { name: '', locationId: initialLocationId },
    async onSubmit(body) {
      const { id } = await create.mutateAsync({ body });
      onClose();
      navigate('TemplateDetail', { templateId: id });
    },
  });
  return (
    <FormSheet
      title="New template"
      form={form}
      submitLabel="Create"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Standard week"
      />
      <SelectField
        control={form.control}
        name="locationId"
        label="Location"
        {...locationPicker}
      />
    </FormSheet>
  );
}
