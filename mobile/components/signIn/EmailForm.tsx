import { authEndpoints } from '@rotaloom/core/contract/auth';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button, FormError, Text, TextField } from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useApiForm } from '@/hooks';

interface EmailFormProps extends PropsWithChildren {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({
  defaultEmail,
  onCodeSent,
  children,
}: EmailFormProps): ReactNode {
  const { auth } = useServices();
  const form = useApiForm({
    schema: authEndpoints.requestCode.body,
    defaultValues: { email: defaultEmail },
    async onSubmit({ email }) {
      await auth.requestCode(email);
      onCodeSent(email);
    },
  });

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        kind="email"
        icon="mail"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {children}
      <FormError message={form.errorMessage} />
      <Button
        label="Send code"
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <Text color="muted" className="text-center">
        No password needed. We e-mail you a code.
      </Text>
    </>
  );
}
