import { autoFillEndpoints } from '@rotaloom/core/contract/autoFills';
import type { WeekScope } from '@rotaloom/core/contract/weekOverview';
import { useApiMutation } from './useApiMutation';
import { useAppNavigation } from './useAppNavigation';

interface AutoFillStarter {
  /** Starts a run and opens its screen. */
  startAutoFill: (scope: WeekScope) => void;
  isStarting: boolean;
}

export function useStartAutoFill(): AutoFillStarter {
  const { navigate } = useAppNavigation();
  const { mutate, isPending } = useApiMutation(autoFillEndpoints.create);
  return {
    isStarting: isPending,
    startAutoFill: ({ weekStart, locationIds }) =>
      mutate(
        { body: { weekStart, locationIds } },
        { onSuccess: ({ id }) => navigate('AutoFillRun', { autoFillId: id }) },
      ),
  };
}
