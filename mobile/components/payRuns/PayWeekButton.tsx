import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { useAppNavigation, useDisclosure } from '@/hooks';
import { NewRunSheet } from './NewRunSheet';

export function PayWeekButton({
  weekStart,
}: {
  weekStart: PlainDate;
}): ReactNode {
  const { navigate } = useAppNavigation();
  const sheet = useDisclosure();

  function openRun(runId: string): void {
    sheet.close();
    navigate('PayRun', { runId });
  }

  return (
    <>
      <Button
        label="Make a pay run"
        icon="send"
        size="small"
        className="wide:self-end"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <NewRunSheet
          kind="pay"
          initialPeriod={{ from: weekStart, to: addDays(weekStart, 6) }}
          onCreated={openRun}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
