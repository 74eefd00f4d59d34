import { reasonSchema } from '@rotaloom/core/contract/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { TextField } from '@/components/common/fields/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import type { ConfirmDialogProps } from './ConfirmDialog';
import { Dialog } from './Dialog';
import { FormButtons } from './FormButtons';
import { useDiscardGuard } from './useDiscardGuard';

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm'> {
  /** Says who will read the reason. */
  hint?: string;
  placeholder?: string;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onConfirm: (reason: string) => unknown;
}

/** A confirmation that requires a reason. */
export function ReasonDialog({
  title,
  message,
  hint,
  placeholder,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onClose,
  children,
}: ReasonDialogProps): ReactNode {
  const form = useApiForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onConfirm(reason);
      onClose();
    },
  });
  const { requestClose, discardDialog } = useDiscardGuard(form, onClose);

  return (
    <Dialog
      title={title}
      message={message}
      onClose={requestClose}
      footer={
        <FormButtons
          form={form}
          submitLabel={confirmLabel}
          cancelLabel={cancelLabel}
          destructive={destructive}
          onCancel={requestClose}
        />
      }
    >
      {children}
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={hint}
        placeholder={placeholder}
        multiline
      />
      {discardDialog}
    </Dialog>
  );
}
