import type { ReactNode } from 'react';
import { useDisclosure } from '@/hooks/useDisclosure';
import { DiscardDialog } from './ConfirmDialog';

/** `requestClose` asks before it discards unsaved input. Render `discardDialog` inside the modal. */
export function useDiscardGuard(
  isDirty: boolean,
  onClose: () => void,
): { requestClose: () => void; discardDialog: ReactNode } {
  const dialog = useDisclosure();
  return {
    requestClose: isDirty ? dialog.open : onClose,
    discardDialog: dialog.isOpen && (
      <DiscardDialog onDiscard={onClose} onClose={dialog.close} />
    ),
  };
}
