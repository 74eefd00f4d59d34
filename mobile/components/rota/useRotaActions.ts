import type { SheetAction } from '@/components/modals/ActionSheet';
import { useAppNavigation, useNow } from '@/hooks';
import type { RotaWeek } from '@/hooks/useRotaQuery';
import { countVacancies } from './shiftStatus';

export type RotaModalName =
  | 'location'
  | 'menu'
  | 'add'
  | 'copy'
  | 'applyTemplate'
  | 'saveTemplate'
  | 'openWeek'
  | 'acceptOffers'
  | 'export'
  | 'publish';

interface RotaAction extends SheetAction {
  /** Has its own button in a wide window. */
  isPrimary?: boolean;
}

export function useRotaActions(
  { location, weekStart, rota }: RotaWeek,
  openModal: (name: RotaModalName) => void,
): RotaAction[] {
  const { navigate } = useAppNavigation();
  const hasShifts = rota?.shifts.some((shift) => !shift.cancelled) ?? false;
  const now = useNow();
  const hasVacancies =
    rota?.shifts.some(
      (shift) => shift.end > now && countVacancies(shift) > 0,
    ) ?? false;
  const hasOffers =
    rota?.shifts.some(
      ({ end, assignments }) =>
        end > now && assignments.some(({ status }) => status === 'offered'),
    ) ?? false;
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
    hasVacancies && {
      title: 'Auto-fill',
      subtitle: 'Propose people for the gaps',
      icon: 'zap',
      tone: 'warning',
      isPrimary: true,
      onPress: () =>
        navigate('AutoFill', { weekStart, locationId: location.id }),
    },
    rota?.status === 'published' &&
      hasVacancies && {
        title: 'Post open places',
        subtitle: 'Put every gap on the board',
        icon: 'radio',
        tone: 'accent',
        onPress: () => openModal('openWeek'),
      },
    hasOffers && {
      title: 'Accept for workers',
      subtitle: 'Those who agreed by phone',
      icon: 'check-square',
      tone: 'success',
      onPress: () => openModal('acceptOffers'),
    },
    hasShifts && {
      title: 'Save as template',
      subtitle: 'Reuse this week’s shifts',
      icon: 'bookmark',
      tone: 'success',
      onPress: () => openModal('saveTemplate'),
    },
    {
      title: 'Print, export or import',
      subtitle: 'A wall rota, or a spreadsheet',
      icon: 'printer',
      tone: 'neutral',
      onPress: () => openModal('export'),
    },
    {
      title: 'All locations',
      subtitle: 'Copy or publish this week for many',
      icon: 'grid',
      tone: 'neutral',
      onPress: () => navigate('WeekOverview', { weekStart }),
    },
  ];
  return actions.filter((action) => action !== false);
}
