import type {
  Endpoint,
  EndpointResponse,
} from '@rotaloom/core/contract/endpoint';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { Problem } from '@rotaloom/core/contract/problem';
import type {
  ApiClient,
  ApiInput,
  Credentials,
  RequestOptions,
  RequestParts,
} from '@/services/apiClient';
import { ApiError, ConnectionError } from '@/services/apiErrors';

export type RecordedRequest = RequestParts & Credentials & RequestOptions;
type Handler<Response> = (
  request: RecordedRequest,
) => Response | Promise<Response>;

function getRouteKey({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}

export function createPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null, total: items.length };
}

/** Defaults to the 409 for a full shift. */
export function createApiError(problem: Partial<Problem> = {}): ApiError {
  return new ApiError({
    status: 409,
    title: 'Conflict',
    code: 'shift_full',
    detail: 'This shift is full.',
    ...problem,
  });
}

/** An in-memory `ApiClient`. An endpoint with no stubbed response rejects with status 501. */
export class FakeApiClient implements ApiClient {
  isOffline = false;
  private readonly handlers = new Map<string, Handler<unknown>>();
  private readonly requests = new Map<string, RecordedRequest[]>();

  constructor(
    private readonly getDefaultHandler?: (
      endpoint: Endpoint,
    ) => Handler<unknown> | undefined,
  ) {}

  stubResponse<E extends Endpoint>(
    endpoint: E,
    response: EndpointResponse<E>,
  ): this {
    return this.stubHandler(endpoint, () => response);
  }

  stubHandler<E extends Endpoint>(
    endpoint: E,
    handler: Handler<EndpointResponse<E>>,
  ): this {
    this.handlers.set(getRouteKey(endpoint), handler);
    return this;
  }

  stubError(endpoint: Endpoint, problem?: Partial<Problem>): this {
    return this.stubHandler(endpoint, () =>
      Promise.reject(createApiError(problem)),
    );
  }

  hasStub(endpoint: Endpoint): boolean {
    return this.handlers.has(getRouteKey(endpoint));
  }

  /** The requests that reached `endpoint`, oldest first. */
  listRequests(endpoint: Endpoint): RecordedRequest[] {
    return this.requests.get(getRouteKey(endpoint)) ?? [];
  }

  async request<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
    options: Credentials & RequestOptions,
  ): Promise<EndpointResponse<E>> {
    if (this.isOffline) throw new ConnectionError('network');
    const routeKey = getRouteKey(endpoint);
    const request = { ...input, ...options };
    this.requests.set(routeKey, [...this.listRequests(endpoint), request]);
    const handler =
      this.handlers.get(routeKey) ?? this.getDefaultHandler?.(endpoint);
    if (!handler && !endpoint.download)
      throw createApiError({
        status: 501,
        code: 'not_stubbed',
        detail: `No stub for ${routeKey}`,
      });
    return (await handler?.(request)) as EndpointResponse<E>;
  }

  async downloadFile<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
    credentials: Credentials,
  ): Promise<void> {
    await this.request(endpoint, input, credentials);
  }

  async loadImageUri<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
    credentials: Credentials,
  ): Promise<string> {
    await this.request(endpoint, input, credentials);
    return 'data:image/png;base64,';
  }
}
