import {
  authEndpoints,
  SIGN_IN_CODE_LENGTH,
} from '@rotaloom/core/contract/auth';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ButtonRow,
  FormError,
  Text,
  TextField,
} from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useApiForm, useAuth, useToast } from '@/hooks';

interface CodeFormProps {
  email: string;
  isPersistent: boolean;
  onChangeEmail: () => void;
}

export function CodeForm({
  email,
  isPersistent,
  onChangeEmail,
}: CodeFormProps): ReactNode {
  const { auth } = useServices();
  const { signIn } = useAuth();
  const { showToast, showError } = useToast();
  const [isResending, setIsResending] = useState(false);
  const form = useApiForm({
    schema: authEndpoints.verifyCode.body,
    defaultValues: { email, code: '' },
    onSubmit: ({ code }) => signIn(email, code, isPersistent),
  });

  function resendCode(): void {
    setIsResending(true);
    void auth
      .requestCode(email)
      .then(() => showToast('A new code is on its way'), showError)
      .finally(() => setIsResending(false));
  }

  return (
    <>
      <Text variant="lead" className="text-center">
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{' '}
        <Text variant="title">{email}</Text>
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        hint="It works once, for 10 minutes."
        kind="integer"
        icon="key"
        autoFocus
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.errorMessage} />
      <Button
        label="Sign in"
        loading={form.isSubmitting}
        onPress={form.submit}
      />
      <ButtonRow>
        <Button
          label="Change address"
          variant="plain"
          size="small"
          onPress={onChangeEmail}
        />
        <Button
          label="Send a new code"
          variant="plain"
          size="small"
          loading={isResending}
          onPress={resendCode}
        />
      </ButtonRow>
    </>
  );
}
