import type { ReactNode } from 'react';
import type { FormStatus } from '@/hooks/useApiForm';
import { useIsLargeText } from '@/hooks/useFontScale';
import { FormButtons } from './FormButtons';
import { Sheet, type SheetProps } from './Sheet';
import { useDiscardGuard } from './useDiscardGuard';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  form: FormStatus;
  submitLabel: string;
  destructive?: boolean;
  /** Only where the sheet already says why. Invalid input is reported on submit instead. */
  submitDisabled?: boolean;
}

/** A sheet with Cancel and submit buttons. Closing it with unsaved changes asks first. */
export function FormSheet({
  form,
  submitLabel,
  destructive,
  submitDisabled,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { requestClose, discardDialog } = useDiscardGuard(form, onClose);
  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <FormButtons
          form={form}
          submitLabel={submitLabel}
          destructive={destructive}
          submitDisabled={submitDisabled}
          // Stacked buttons would leave no room above the keyboard, and Close does the same.
          onCancel={isLargeText ? undefined : requestClose}
        />
      }
    >
      {children}
      {discardDialog}
    </Sheet>
  );
}
