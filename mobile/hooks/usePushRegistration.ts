import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

/** Registers with the push gateway once a session. Denied, failed and absent push are all `unavailable`. */
export function usePushRegistration():
  'pending' | 'registered' | 'unavailable' {
  const { push } = useServices();
  const { data: pushToken, isPending } = useQuery({
    queryKey: ['pushToken'],
    queryFn: () => push?.register() ?? null,
    staleTime: 'static',
  });
  if (isPending) return 'pending';
  return pushToken ? 'registered' : 'unavailable';
}
