import {
  requiresMembership,
  type Endpoint,
  type EndpointResponse,
} from '@rotaloom/core/contract/endpoint';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useToast } from '@/contexts/ToastContext';
import type { ApiInput, UploadOptions } from '@/services/apiClient';
import { ConnectionError, hasErrorStatus } from '@/services/apiErrors';
import { invalidateTopics } from '@/services/queryClient';
import { createRandomId } from '@/services/randomId';
import { useApi } from './useApi';

type MutationInput<E extends Endpoint> = ApiInput<E> & UploadOptions;

interface ApiMutation<E extends Endpoint> {
  /** For a button: a failure shows as a toast. */
  mutate: (
    input: MutationInput<E>,
    callbacks?: { onSuccess?: (response: EndpointResponse<E>) => void },
  ) => void;
  /** For a form or dialog, which shows the rejection itself. */
  mutateAsync: (input: MutationInput<E>) => Promise<EndpointResponse<E>>;
  isPending: boolean;
  /** The input of the latest request. */
  variables: MutationInput<E> | undefined;
}

/** A write that needs a connection. It resolves after the endpoint's topics have been refetched. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { successMessage }: { successMessage?: string } = {},
): ApiMutation<E> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showError } = useToast();
  // A request with no response may have been applied, so its retry reuses the idempotency key.
  const unconfirmedKeys = useRef(new Map<string, string>());

  async function sendRequest(
    input: MutationInput<E>,
  ): Promise<EndpointResponse<E>> {
    const { file, onProgress } = input;
    if (
      file ||
      endpoint.method !== 'POST' ||
      !requiresMembership(endpoint.access)
    )
      return api.request(endpoint, input, { file, onProgress });

    const inputJson = JSON.stringify(input);
    const idempotencyKey =
      unconfirmedKeys.current.get(inputJson) ?? createRandomId();
    unconfirmedKeys.current.delete(inputJson);
    try {
      return await api.request(endpoint, input, { idempotencyKey });
    } catch (error) {
      if (error instanceof ConnectionError)
        unconfirmedKeys.current.set(inputJson, idempotencyKey);
      throw error;
    }
  }

  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: sendRequest,
    async onSuccess() {
      await invalidateTopics(queryClient, endpoint.topics);
      if (successMessage) showToast(successMessage);
    },
    onError(error) {
      // A conflict usually means that the screen shows stale data.
      if (hasErrorStatus(error, 409))
        void invalidateTopics(queryClient, endpoint.topics);
    },
  });

  return {
    mutate: (input, callbacks) =>
      void mutateAsync(input).then(callbacks?.onSuccess, showError),
    mutateAsync,
    isPending,
    variables,
  };
}
