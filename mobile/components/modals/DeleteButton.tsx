import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteButtonProps {
  label: string;
  recordName: string;
  /** What deleting the record changes. */
  message: string;
  onDelete: () => Promise<unknown>;
}

/** A button that deletes a record after a confirmation. */
export function DeleteButton({
  label,
  recordName,
  message,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const dialog = useDisclosure();
  return (
    <>
      <Button
        label={label}
        variant="dangerTinted"
        size="small"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Delete ${recordName}?`}
          message={message}
          confirmLabel="Delete"
          destructive
          onConfirm={onDelete}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
