import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/common/Button';
import { FormError } from '@/components/common/Notice';
import type { FormStatus } from '@/hooks/useApiForm';

interface FormButtonsProps {
  form: Omit<FormStatus, 'isDirty'>;
  submitLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  submitDisabled?: boolean;
  /** Without it there is no Cancel button. */
  onCancel?: () => void;
}

export function FormButtons({
  form,
  submitLabel,
  cancelLabel = 'Cancel',
  destructive,
  submitDisabled,
  onCancel,
}: FormButtonsProps): ReactNode {
  return (
    <>
      <FormError message={form.errorMessage} />
      <ButtonRow>
        {onCancel && (
          <Button
            label={cancelLabel}
            variant="secondary"
            disabled={form.isSubmitting}
            onPress={onCancel}
          />
        )}
        <Button
          label={submitLabel}
          variant={destructive ? 'danger' : 'primary'}
          disabled={submitDisabled}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}
