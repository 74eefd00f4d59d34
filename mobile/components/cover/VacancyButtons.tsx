import type { CoverShift } from '@rotaloom/core/contract/cover';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow, type Action } from '@/components/common';
import { useOpenShift } from '@/components/openShifts/useOpenShift';
import { useAppNavigation } from '@/hooks';

interface VacancyButtonsProps {
  shift: CoverShift;
  onAssign: () => void;
}

export function VacancyButtons({
  shift,
  onAssign,
}: VacancyButtonsProps): ReactNode {
  const { id, locationId, weekStart, rotaStatus, open } = shift;
  const { navigate } = useAppNavigation();
  const { setOpenMode, isPending } = useOpenShift(id);

  function getSecondaryAction(): Action {
    if (rotaStatus === 'draft')
      return {
        label: 'Open rota',
        onPress: () => navigate('Rota', { locationId, weekStart }),
      };
    return open === 'no'
      ? { label: 'Post to board', onPress: () => setOpenMode('first_come') }
      : { label: 'Take off board', onPress: () => setOpenMode('no') };
  }

  return (
    <View className="max-w-full wide:min-w-72 wide:self-start">
      <ButtonRow>
        <Button
          {...getSecondaryAction()}
          variant="secondary"
          size="small"
          loading={isPending}
        />
        <Button label="Assign" size="small" onPress={onAssign} />
      </ButtonRow>
    </View>
  );
}
