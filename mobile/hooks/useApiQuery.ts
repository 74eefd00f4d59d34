import type {
  Endpoint,
  EndpointResponse,
} from '@rotaloom/core/contract/endpoint';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRegisterQuery } from '@/contexts/RouteStatusContext';
import type { ApiInput } from '@/services/apiClient';
import { getQueryOptions } from '@/services/queryClient';
import { useApi } from './useApi';

interface ApiQueryOptions<Data> {
  /** Shows the previous input's data while the new input's loads. */
  keepPrevious?: boolean;
  refetchInterval?: UseQueryOptions<Data>['refetchInterval'];
}

/** Reads a GET endpoint, and again whenever one of its topics changes. A null `input` disables it. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E> | null,
  { keepPrevious, refetchInterval }: ApiQueryOptions<EndpointResponse<E>> = {},
): UseQueryResult<EndpointResponse<E>> {
  const api = useApi();
  const query = useQuery<EndpointResponse<E>>({
    ...getQueryOptions(endpoint, input, api.organisationId, 'single'),
    queryFn: input
      ? ({ signal }) => api.request(endpoint, input, { signal })
      : skipToken,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    refetchInterval,
  });
  useRegisterQuery(query);
  return query;
}
