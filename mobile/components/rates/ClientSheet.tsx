import { clientEndpoints, type Client } from '@rotaloom/core/contract/clients';
import type { ReactNode } from 'react';
import { TextField } from '@/components/common';
import { FormSheet } from '@/components/modals';
import { useApiForm, useApiMutation, useEditBaseline } from '@/hooks';

const BLANK_CLIENT = { name: '', accountCode: null };

interface ClientSheetProps {
  /** Omitted to add one. */
  client?: Client;
  onSaved?: (clientId: string) => void;
  onClose: () => void;
}

export function ClientSheet({
  client,
  onSaved,
  onClose,
}: ClientSheetProps): ReactNode {
  const createClient = useApiMutation(clientEndpoints.create);
  const updateClient = useApiMutation(clientEndpoints.update);
  const defaultValues = client ?? BLANK_CLIENT;
  const pickChanges = useEditBaseline(defaultValues);
  const form = useApiForm({
    schema: clientEndpoints.create.body,
    defaultValues,
    async onSubmit(body) {
      const { id } = client
        ? await updateClient.mutateAsync({
            params: { id: client.id },
            body: pickChanges(body),
          })
        : await createClient.mutateAsync({ body });
      onClose();
      onSaved?.(id);
    },
  });
  return (
    <FormSheet
      title={client ? 'Edit client' : 'Add client'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" kind="name" />
      <TextField
        control={form.control}
        name="accountCode"
        label="Account code (optional)"
        hint="Their reference in your accounts package."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
