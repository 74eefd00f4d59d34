import type { ReactNode } from 'react';
import type { FormStatus } from '@/hooks/useApiForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { DiscardDialog } from './ConfirmDialog';

/** `requestClose` asks before it discards unsaved input. Render `discardDialog` inside the modal. */
export function useDiscardGuard(
  { isDirty, isSubmitting }: FormStatus,
  onClose: () => void,
): { requestClose: () => void; discardDialog: ReactNode } {
  const dialog = useDisclosure();

  function requestClose(): void {
    // A sent request cannot be discarded, and its error needs the form.
    if (isSubmitting) return;
    if (isDirty) dialog.open();
    else onClose();
  }

  return {
    requestClose,
    discardDialog: dialog.isOpen && (
      <DiscardDialog onDiscard={onClose} onClose={dialog.close} />
    ),
  };
}
