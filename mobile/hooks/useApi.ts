import {
  requiresMembership,
  type Endpoint,
  type EndpointResponse,
} from '@rotaloom/core/contract/endpoint';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { use, useMemo } from 'react';
import { useAuth, useSession } from '@/contexts/AuthContext';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import type {
  ApiInput,
  Credentials,
  RequestOptions,
} from '@/services/apiClient';
import {
  ApiError,
  ConnectionError,
  hasErrorStatus,
  isUnavailable,
} from '@/services/apiErrors';
import { invalidateMemberships } from '@/services/queryClient';

export interface SessionApi {
  organisationId: string | undefined;
  request<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
    options?: RequestOptions,
  ): Promise<EndpointResponse<E>>;
  downloadFile<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
  ): Promise<void>;
  loadImageUri<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
  ): Promise<string>;
}

/** The API client bound to the current session and organisation. Screens use the hooks built on it. */
export function useApi(): SessionApi {
  const { api } = useServices();
  const { expireSession } = useAuth();
  const { token } = useSession();
  const organisationId = use(MembershipContext)?.id;
  const queryClient = useQueryClient();

  return useMemo<SessionApi>(() => {
    async function sendAuthenticated<Result>(
      { access }: Endpoint,
      send: (credentials: Credentials) => Promise<Result>,
    ): Promise<Result> {
      const isMemberEndpoint = requiresMembership(access);
      try {
        const result = await send(
          isMemberEndpoint ? { token, organisationId } : { token },
        );
        onlineManager.setOnline(true);
        return result;
      } catch (error) {
        if (error instanceof ConnectionError) onlineManager.setOnline(false);
        if (error instanceof ApiError) onlineManager.setOnline(true);
        if (hasErrorStatus(error, 401)) expireSession(token);
        // A 403 can mean a changed role, and a 404 a lost membership.
        if (isMemberEndpoint && isUnavailable(error))
          void invalidateMemberships(queryClient);
        throw error;
      }
    }

    return {
      organisationId,
      request: (endpoint, input, options) =>
        sendAuthenticated(endpoint, (credentials) =>
          api.request(endpoint, input, { ...credentials, ...options }),
        ),
      downloadFile: (endpoint, input) =>
        sendAuthenticated(endpoint, (credentials) =>
          api.downloadFile(endpoint, input, credentials),
        ),
      loadImageUri: (endpoint, input) =>
        sendAuthenticated(endpoint, (credentials) =>
          api.loadImageUri(endpoint, input, credentials),
        ),
    };
  }, [api, token, organisationId, expireSession, queryClient]);
}
