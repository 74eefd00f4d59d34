import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import { problemSchema, type Problem } from '@rotaloom/core/contract/problem';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type {
  ApiClient,
  Credentials,
  RequestOptions,
  RequestParts,
} from './apiClient';
import { ApiError, ConnectionError } from './apiErrors';
import { createUploadBody, readAsDataUri, saveFile } from './fileTransfer';

const REQUEST_TIMEOUT_MS = 15_000;
/** How long the server may take to process an uploaded file or to generate a download. */
const FILE_PROCESSING_TIMEOUT_MS = 120_000;

function listDefinedEntries(part: unknown): [string, string][] {
  return Object.entries(part ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]);
}

function buildPath(pathTemplate: string, params: unknown): string {
  const values = new Map(listDefinedEntries(params));
  return pathTemplate.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(values.get(name) ?? ''),
  );
}

/** A proxy in front of the server can respond with a body that is not a problem document. */
function parseProblem({ data, status }: AxiosResponse<unknown>): Problem {
  try {
    return problemSchema.parse(
      data instanceof ArrayBuffer
        ? JSON.parse(new TextDecoder().decode(data))
        : data,
    );
  } catch {
    return {
      status,
      title: 'Unexpected response',
      code: 'unexpected_response',
      detail: 'The server could not do that just now. Try again.',
    };
  }
}

function parseFileName(contentDisposition: string): string {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(
    contentDisposition,
  )?.[1];
  const name = encodedName
    ? decodeURIComponent(encodedName)
    : /filename="?([^";]+)/i.exec(contentDisposition)?.[1];
  return name?.replace(/[/\\]/g, '-') ?? 'download';
}

export function createHttpApiClient(baseURL: string): ApiClient {
  const http = axios.create({
    baseURL,
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });

  async function sendRequest(
    endpoint: Endpoint,
    { params, query, body }: RequestParts,
    options: Credentials & RequestOptions,
    responseType: AxiosRequestConfig['responseType'] = 'json',
  ): Promise<AxiosResponse> {
    const { token, organisationId, idempotencyKey, file, onProgress, signal } =
      options;
    const data = file
      ? await createUploadBody(listDefinedEntries(body), file)
      : body;

    // axios's own timeout limits the whole request, which would abort a slow but progressing transfer.
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout(timeoutMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), timeoutMs);
    }
    restartTimeout(
      endpoint.download ? FILE_PROCESSING_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    signal?.addEventListener('abort', () => controller.abort());

    const config: AxiosRequestConfig = {
      method: endpoint.method,
      url: buildPath(endpoint.path, params),
      params: query,
      data: data ?? (endpoint.method === 'POST' ? {} : undefined),
      responseType,
      signal: controller.signal,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Organisation-Id': organisationId,
        'Idempotency-Key': idempotencyKey,
        // Without this axios labels a FormData body as URL-encoded on Android.
        ...(file && { 'Content-Type': 'multipart/form-data' }),
      },
    };
    if (file) {
      config.onUploadProgress = ({ progress = 0 }) => {
        restartTimeout(
          progress < 1 ? REQUEST_TIMEOUT_MS : FILE_PROCESSING_TIMEOUT_MS,
        );
        onProgress?.(progress);
      };
    }
    if (endpoint.download)
      config.onDownloadProgress = () =>
        restartTimeout(FILE_PROCESSING_TIMEOUT_MS);

    let response: AxiosResponse;
    try {
      response = await http.request(config);
    } catch (error) {
      if (signal?.aborted) throw error;
      throw new ConnectionError(
        controller.signal.aborted ? 'timeout' : 'network',
      );
    } finally {
      clearTimeout(timer);
    }
    if (response.status >= 400) throw new ApiError(parseProblem(response));
    return response;
  }

  return {
    async request(endpoint, input, options) {
      const response = await sendRequest(endpoint, input, options);
      return response.status === 204 ? undefined : response.data;
    },
    async downloadFile(endpoint, input, credentials) {
      const { data, headers } = await sendRequest(
        endpoint,
        input,
        credentials,
        'arraybuffer',
      );
      await saveFile({
        content: data,
        name: parseFileName(String(headers['content-disposition'])),
        mimeType: String(headers['content-type']).replace(/;.*/, ''),
      });
    },
    async loadImageUri(endpoint, input, credentials) {
      const { data } = await sendRequest(endpoint, input, credentials, 'blob');
      return readAsDataUri(data);
    },
  };
}
