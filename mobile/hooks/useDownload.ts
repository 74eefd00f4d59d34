import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useToast } from '@/contexts/ToastContext';
import type { ApiInput } from '@/services/apiClient';
import { getQueryOptions } from '@/services/queryClient';
import { useApi } from './useApi';

interface Download<E extends Endpoint> {
  /** For a button: a failure shows as a toast. */
  download: (input: ApiInput<E>) => void;
  /** For a form or dialog, which shows the rejection itself. */
  downloadAsync: (input: ApiInput<E>) => Promise<void>;
  isPending: boolean;
}

/** Saves an endpoint's file in a browser, or opens the share sheet on a phone. */
export function useDownload<E extends Endpoint>(endpoint: E): Download<E> {
  const api = useApi();
  const { showError } = useToast();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: ApiInput<E>) => api.downloadFile(endpoint, input),
  });
  return {
    download: (input) => void mutateAsync(input).catch(showError),
    downloadAsync: mutateAsync,
    isPending,
  };
}

/** Loads an authenticated image as a `source` for `<Image>`. A null `input` disables it. */
export function useImageSource<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E> | null,
): UseQueryResult<{ uri: string }> {
  const api = useApi();
  return useQuery({
    queryKey: getQueryOptions(endpoint, input, api.organisationId, 'image')
      .queryKey,
    queryFn: input
      ? async () => ({ uri: await api.loadImageUri(endpoint, input) })
      : skipToken,
    // Stored files are immutable, and too large to keep in memory once off screen.
    staleTime: 'static',
    gcTime: 0,
  });
}
