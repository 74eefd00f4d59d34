import type { ReactNode } from 'react';
import { IconButton } from '@/components/common';
import { useToast } from '@/hooks';
import type { UndoableChange } from './RotaUndoContext';
import { useMutation } from '@tanstack/react-query';

export function UndoButton({
  change,
  onUndone,
}: {
  change: UndoableChange;
  onUndone: () => void;
}): ReactNode {
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: change.undo,
    onSuccess() {
      onUndone();
      showToast(`Undid ${change.description}`);
    },
    onError: showError,
  });
  return (
    <IconButton
      filled
      icon="corner-up-left"
      label={`Undo ${change.description}`}
      disabled={isPending}
      onPress={mutate}
    />
  );
}
