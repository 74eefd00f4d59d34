import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@rotaloom/core/contract/endpoint';

export interface Credentials {
  token?: string;
  organisationId?: string;
}

export interface RawResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content. */
  body: unknown;
}

export interface RawInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: File;
}

function listStringEntries(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, String(value)]);
}

function buildRelativeUrl(
  endpoint: Endpoint,
  { params, query }: RawInput,
): string {
  const path = buildPath(endpoint.path, params);
  return query
    ? `${path}?${new URLSearchParams(listStringEntries(query))}`
    : path;
}

function buildFormData(fields: unknown, file: File): FormData {
  const formData = new FormData();
  for (const [name, value] of listStringEntries(fields))
    formData.append(name, value);
  formData.append('file', file);
  return formData;
}

/** An HTTP client for tests, benchmarks and the demo data. */
export class ScriptClient {
  constructor(
    readonly baseUrl: string,
    readonly credentials: Credentials = {},
  ) {}

  getHeaders(): Record<string, string> {
    const { token, organisationId } = this.credentials;
    return {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(organisationId && { 'organisation-id': organisationId }),
    };
  }

  /** Returns the typed response body, and throws unless the request succeeds. */
  async call<E extends Endpoint>(
    endpoint: E,
    input?: Partial<EndpointInput<E>> & { file?: File },
  ): Promise<EndpointResponse<E>> {
    const { status, body } = await this.sendToEndpoint(
      endpoint,
      input as RawInput,
    );
    if (status >= 400)
      throw new Error(
        `${endpoint.method} ${endpoint.path} returned ${status}: ${JSON.stringify(body)}`,
      );
    return body as EndpointResponse<E>;
  }

  sendToEndpoint(
    endpoint: Endpoint,
    input: RawInput = {},
  ): Promise<RawResponse> {
    const body = input.file
      ? buildFormData(input.body, input.file)
      : input.body;
    return this.sendRequest(
      endpoint.method,
      buildRelativeUrl(endpoint, input),
      body,
    );
  }

  get(path: string): Promise<RawResponse> {
    return this.sendRequest('GET', path);
  }

  post(
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<RawResponse> {
    return this.sendRequest('POST', path, body, headers);
  }

  patch(path: string, body: unknown): Promise<RawResponse> {
    return this.sendRequest('PATCH', path, body);
  }

  delete(path: string): Promise<RawResponse> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<RawResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...this.getHeaders(),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }
}
