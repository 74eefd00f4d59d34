import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '@rotaloom/core/contract/endpoint';

type OptionalParts<Input> = {
  [Part in keyof Input]: object extends Input[Part] ? Part : never;
}[keyof Input];

/** An endpoint's `params`, `query` and `body`. A part with no required field can be omitted. */
export type ApiInput<E extends Endpoint> = RequestParts &
  Omit<EndpointInput<E>, OptionalParts<EndpointInput<E>>> &
  Partial<EndpointInput<E>>;

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface Credentials {
  token?: string;
  organisationId?: string;
}

/** A file as the image and document pickers return it. */
export interface UploadFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface UploadOptions {
  file?: UploadFile;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface RequestOptions extends UploadOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
}

/** Every method rejects with `ApiError` for an error response and `ConnectionError` for none. */
export interface ApiClient {
  request<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
    options: Credentials & RequestOptions,
  ): Promise<EndpointResponse<E>>;
  /** Saves the file in a browser and opens the share sheet on a phone. */
  downloadFile<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
    credentials: Credentials,
  ): Promise<void>;
  /** Returns a `data:` URI, so that the token is in no URL and the image in no disk cache. */
  loadImageUri<E extends Endpoint>(
    endpoint: E,
    input: ApiInput<E>,
    credentials: Credentials,
  ): Promise<string>;
}
