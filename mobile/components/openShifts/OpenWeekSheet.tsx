import type { OpenMode } from '@rotaloom/core/contract/shiftRecords';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/common';
import { Sheet } from '@/components/modals';
import { OpenModePicker } from './OpenModePicker';
import { useOpenWeek } from './useOpenShift';

export function OpenWeekSheet({
  rotaId,
  onClose,
}: {
  rotaId: string;
  onClose: () => void;
}): ReactNode {
  const [mode, setMode] = useState<OpenMode>('first_come');
  const { setOpenMode, isPending } = useOpenWeek(rotaId);
  return (
    <Sheet
      title="Post to the board"
      subtitle="Every open place left this week"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button
            label={mode === 'no' ? 'Take all off' : 'Post all'}
            loading={isPending}
            onPress={() => setOpenMode(mode, onClose)}
          />
        </ButtonRow>
      }
    >
      <OpenModePicker value={mode} onChange={setMode} />
    </Sheet>
  );
}
