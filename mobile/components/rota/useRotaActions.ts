import type { RotaDetail } from '@rotaloom/core/contract/rotas';
import type { SheetAction } from '@/components/modals/ActionSheet';
import { countVacancies } from './shiftStatus';

export type RotaModalName =
  | 'location'
  | 'menu'
  | 'add'
  | 'copy'
  | 'applyTemplate'
  | 'saveTemplate'
  | 'openWeek'
  | 'publish';

export interface RotaAction extends SheetAction {
  /** Has its own button in a wide window. */
  isPrimary?: boolean;
}

export function useRotaActions(
  rota: RotaDetail | null | undefined,
  openModal: (name: RotaModalName) => void,
): RotaAction[] {
  const hasShifts = rota?.shifts.some((shift) => !shift.cancelled) ?? false;
  const hasVacancies =
    rota?.shifts.some((shift) => countVacancies(shift) > 0) ?? false;
  const actions: (RotaAction | false)[] = [
    {
      title: 'Add shift',
      subtitle: 'On one day or several',
      icon: 'plus',
      onPress: () => openModal('add'),
    },
    {
      title: 'Copy last week',
      subtitle: 'With or without its people',
      icon: 'copy',
      isPrimary: true,
      onPress: () => openModal('copy'),
    },
    {
      title: 'Apply template',
      subtitle: 'Add a saved pattern of shifts',
      icon: 'layout',
      isPrimary: true,
      onPress: () => openModal('applyTemplate'),
    },
    rota?.status === 'published' &&
      hasVacancies && {
        title: 'Post open places',
        subtitle: 'Put the whole week’s gaps on the board',
        icon: 'radio',
        tone: 'accent',
        onPress: () => openModal('openWeek'),
      },
    hasShifts && {
      title: 'Save as template',
      subtitle: 'Reuse this week’s shifts',
      icon: 'bookmark',
      tone: 'success',
      onPress: () => openModal('saveTemplate'),
    },
  ];
  return actions.filter((action) => action !== false);
}
