import { templateEndpoints } from '@rotaloom/core/contract/templates';
import type { ReactNode } from 'react';
import { TextField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import { useApiForm, useApiMutation } from '@/hooks';

interface TemplateNameSheetProps {
  title: string;
  subtitle?: string;
  initialName?: string;
  onSave: (body: { name: string }) => Promise<unknown>;
  onClose: () => void;
}

export function TemplateNameSheet({
  initialName = '',
  onSave,
  ...sheetProps
}: TemplateNameSheetProps): ReactNode {
  const form = useApiForm({
    schema: templateEndpoints.createFromRota.body,
    defaultValues: { name: initialName },
    onSubmit: (body) => onSave(body).then(sheetProps.onClose),
  });
  return (
    <FormSheet {...sheetProps} form={form} submitLabel="Save">
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Standard week"
      />
    </FormSheet>
  );
}

export function SaveTemplateSheet({
  rotaId,
  onClose,
}: {
  rotaId: string;
  onClose: () => void;
}): ReactNode {
  const save = useApiMutation(templateEndpoints.createFromRota, {
    successMessage: 'Template saved',
  });
  return (
    <TemplateNameSheet
      title="Save as template"
      subtitle="Keeps this week’s shifts, without the people."
      onSave={(body) => save.mutateAsync({ params: { id: rotaId }, body })}
      onClose={onClose}
    />
  );
}
