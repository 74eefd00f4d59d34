import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeError } from '@/services/apiErrors';
import { Dialog, type DialogProps } from './Dialog';
import { FormButtons } from './FormButtons';

export interface ConfirmDialogProps extends Omit<DialogProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onClose,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  const form = {
    submit: mutate,
    isSubmitting: isPending,
    errorMessage: error ? describeError(error) : undefined,
  };

  function requestClose(): void {
    // Closing earlier would hide the request's error.
    if (!isPending) onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={requestClose}
      footer={
        <FormButtons
          form={form}
          submitLabel={confirmLabel}
          cancelLabel={cancelLabel}
          destructive={destructive}
          onCancel={onClose}
        />
      }
    />
  );
}

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
