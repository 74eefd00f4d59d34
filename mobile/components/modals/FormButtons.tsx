import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/common/Button';
import { FormError } from '@/components/common/Notice';
import type { FormStatus } from '@/hooks/useApiForm';

interface FormButtonsProps {
  form: Omit<FormStatus, 'isDirty'>;
  submitLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onCancel: () => void;
}

export function FormButtons({
  form,
  submitLabel,
  cancelLabel = 'Cancel',
  destructive,
  onCancel,
}: FormButtonsProps): ReactNode {
  return (
    <>
      <FormError message={form.errorMessage} />
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        <Button
          label={submitLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}
