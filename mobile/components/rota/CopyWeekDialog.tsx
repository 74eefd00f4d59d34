import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import { Notice, Switch } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import type { RotaFill } from '@/hooks/useRotaFill';
import { formatWeek } from '@/utils/format';

export function CopyWeekDialog({
  weekStart,
  isPublished,
  onCopy,
  onClose,
}: {
  weekStart: PlainDate;
  /** Whether any rota that receives the shifts is published. */
  isPublished: boolean;
  onCopy: RotaFill['copyLastWeek'];
  onClose: () => void;
}): ReactNode {
  const [withPeople, setWithPeople] = useState(true);
  return (
    <ConfirmDialog
      title="Copy last week"
      message={`Adds the shifts of ${formatWeek(addDays(weekStart, -7))} at the same times. Shifts that are already here are left alone.`}
      confirmLabel="Copy"
      onConfirm={() => onCopy(withPeople)}
      onClose={onClose}
    >
      <Switch
        label="Bring the people too"
        hint="As far as they are still eligible."
        value={withPeople}
        onChange={setWithPeople}
      />
      {isPublished && withPeople && (
        <Notice
          tone="warning"
          message="On a published rota people get their offers at once."
        />
      )}
    </ConfirmDialog>
  );
}
