import { buildPath, type Endpoint } from '@rotaloom/core/contract/endpoint';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Platform } from 'react-native';
import type {
  ApiClient,
  Credentials,
  RequestOptions,
  RequestParts,
} from './apiClient';
import { ConnectionError, parseApiError } from './apiErrors';
import {
  createUploadBody,
  downloadAndShare,
  readBlob,
  saveInBrowser,
} from './fileTransfer';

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

function buildHeaders({
  token,
  organisationId,
  idempotencyKey,
  file,
}: Credentials & RequestOptions): Record<string, string> {
  return Object.fromEntries(
    listDefinedEntries({
      Authorization: token && `Bearer ${token}`,
      'Organisation-Id': organisationId,
      'Idempotency-Key': idempotencyKey,
      // Without this axios labels a FormData body as URL-encoded on Android.
      'Content-Type': file && 'multipart/form-data',
    }),
  );
}

export function createHttpApiClient(baseURL: string): ApiClient {
  const http = axios.create({
    baseURL,
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });

  function buildUrl(
    { path }: Endpoint,
    { params, query }: RequestParts,
  ): string {
    return http.getUri({ url: buildPath(path, params), params: query });
  }

  async function sendRequest(
    endpoint: Endpoint,
    input: RequestParts,
    options: Credentials & RequestOptions,
  ): Promise<AxiosResponse> {
    const { file, onProgress, signal } = options;
    const data = file
      ? await createUploadBody(listDefinedEntries(input.body), file)
      : input.body;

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
      url: buildUrl(endpoint, input),
      headers: buildHeaders(options),
      data: data ?? (endpoint.method === 'POST' ? {} : undefined),
      signal: controller.signal,
    };
    if (file) {
      config.onUploadProgress = ({ progress = 0 }) => {
        restartTimeout(
          progress < 1 ? REQUEST_TIMEOUT_MS : FILE_PROCESSING_TIMEOUT_MS,
        );
        onProgress?.(progress);
      };
    }
    if (endpoint.download) {
      config.responseType = 'blob';
      config.onDownloadProgress = () =>
        restartTimeout(FILE_PROCESSING_TIMEOUT_MS);
    }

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
    if (response.status < 400) return response;
    throw parseApiError(
      response.status,
      endpoint.download
        ? await readBlob(response.data, 'readAsText')
        : response.data,
    );
  }

  return {
    async request(endpoint, input, options) {
      const response = await sendRequest(endpoint, input, options);
      if (response.status === 204) return undefined;
      // A captive portal responds 200 with HTML, and the request never reached the server.
      if (typeof response.data !== 'object')
        throw new ConnectionError('network');
      return response.data;
    },
    async downloadFile(endpoint, input, credentials) {
      if (Platform.OS !== 'web')
        return downloadAndShare(
          buildUrl(endpoint, input),
          buildHeaders(credentials),
        );
      const { data, headers } = await sendRequest(endpoint, input, credentials);
      saveInBrowser(data, headers['content-disposition']);
    },
    async loadImageUri(endpoint, input, credentials) {
      const { data } = await sendRequest(endpoint, input, credentials);
      return readBlob(data, 'readAsDataURL');
    },
  };
}
