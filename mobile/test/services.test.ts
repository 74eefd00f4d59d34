import { randomBytes, randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import { rotaEndpoints } from '@rotaloom/core/contract/rotas';
import { uploadEndpoints } from '@rotaloom/core/contract/uploads';
import { QueryObserver } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import axios, {
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { downloadAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { ConnectionError } from '@/services/apiErrors';
import { createHttpApiClient } from '@/services/httpApiClient';
import { createOfflineCache } from '@/services/offlineCache';
import { createQueryClient, getQueryOptions } from '@/services/queryClient';
import { createTopicBatcher } from '@/services/topicBatcher';
import { getStorageKey } from '@/services/userStorage';
import {
  formatDate,
  formatDuration,
  formatInterval,
  formatRate,
  formatWeek,
  getCurrencySymbol,
} from '@/utils/format';
import { createSample } from './sampleData';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  downloadAsync: jest.fn(),
  FileSystemSessionType: {},
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    create() {}
  },
  File: class {
    uri = 'file:///response';
    rename(name: string) {
      this.uri = `file:///${name}`;
    }
    async text() {
      return '{"status":404,"title":"Not Found","code":"not_found","detail":"Gone."}';
    }
  },
}));

describe('HTTP client', () => {
  const input = { params: { id: 'a' } };
  const file = {
    uri: 'file:///passport.jpg',
    name: 'passport.jpg',
    mimeType: 'image/jpeg',
  };

  /** Without `response`, a request stays open until it is aborted. */
  function createClient(response?: Partial<AxiosResponse>) {
    const adapter = jest.fn(
      (config: InternalAxiosRequestConfig) =>
        new Promise<AxiosResponse>((resolve, reject) => {
          if (response)
            resolve({
              status: 200,
              statusText: '',
              headers: {},
              data: {},
              config,
              ...response,
            });
          config.signal?.addEventListener?.('abort', reject);
        }),
    );
    axios.defaults.adapter = adapter;
    return {
      client: createHttpApiClient('https://rota.example'),
      getRequest: () => adapter.mock.calls[0]![0],
    };
  }

  test('sends the credentials and idempotency key as headers', async () => {
    const { client, getRequest } = createClient({});
    await client.request(assignmentEndpoints.accept, input, {
      token: 't',
      organisationId: 'o',
      idempotencyKey: 'k',
    });
    expect(getRequest()).toMatchObject({
      url: 'https://rota.example/assignments/a/accept',
      headers: {
        Authorization: 'Bearer t',
        'Organisation-Id': 'o',
        'Idempotency-Key': 'k',
      },
    });
  });

  test('rejects with the problem document of an error response', async () => {
    const problem = {
      status: 409,
      title: 'Conflict',
      code: 'not_eligible',
      detail: 'No.',
      reasons: ['overlap'],
    };
    const { client } = createClient({
      status: 409,
      data: JSON.stringify(problem),
    });
    await expect(
      client.request(assignmentEndpoints.accept, input, {}),
    ).rejects.toMatchObject({ problem });
  });

  test("keeps the status of a proxy's HTML error page", async () => {
    const { client } = createClient({
      status: 502,
      data: '<h1>Bad Gateway</h1>',
    });
    await expect(
      client.request(assignmentEndpoints.accept, input, {}),
    ).rejects.toMatchObject({ problem: { status: 502 } });
  });

  test("treats a captive portal's page as no connection", async () => {
    const { client } = createClient({
      status: 200,
      data: '<h1>Free Wi-Fi</h1>',
    });
    await expect(
      client.request(assignmentEndpoints.accept, input, {}),
    ).rejects.toBeInstanceOf(ConnectionError);
  });

  test('times out after 15 seconds', async () => {
    const onError = jest.fn();
    createClient()
      .client.request(assignmentEndpoints.accept, input, {})
      .catch(onError);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(new ConnectionError('timeout'));
  });

  test('sends an upload by URI, after its fields', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    const body = { expiresOn: '2030-01-01' };
    await createClient({}).client.request(
      uploadEndpoints.create,
      { ...input, body },
      { file },
    );
    expect(append.mock.calls).toEqual([
      ['expiresOn', '2030-01-01'],
      ['file', { uri: file.uri, name: file.name, type: file.mimeType }],
    ]);
    append.mockRestore();
  });

  test('times an upload out only when it stalls', async () => {
    const { client, getRequest } = createClient();
    const onError = jest.fn();
    client.request(uploadEndpoints.create, input, { file }).catch(onError);
    for (const progress of [0.2, 0.4, 0.6]) {
      await jest.advanceTimersByTimeAsync(14_000);
      getRequest().onUploadProgress?.({
        progress,
        loaded: 0,
        bytes: 0,
        lengthComputable: true,
      });
    }
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(onError).toHaveBeenCalledWith(new ConnectionError('timeout'));
  });

  test('shares a download under the file name that the server gave', async () => {
    jest.mocked(downloadAsync).mockResolvedValue({
      uri: '',
      mimeType: null,
      status: 200,
      headers: {
        'Content-Disposition': "attachment; filename*=UTF-8''%C5%81ucja.pdf",
      },
    });
    await createClient().client.downloadFile(
      uploadEndpoints.downloadFile,
      input,
      { token: 't' },
    );
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///Łucja.pdf',
      expect.anything(),
    );
  });

  test('rejects a download that has an error status', async () => {
    jest
      .mocked(downloadAsync)
      .mockResolvedValue({ uri: '', mimeType: null, status: 404, headers: {} });
    await expect(
      createClient().client.downloadFile(
        uploadEndpoints.downloadFile,
        input,
        {},
      ),
    ).rejects.toThrow('Gone.');
  });
});

describe('offline cache', () => {
  /** Fetches each response a second after the previous one, and returns the data that a restart restores. */
  async function storeResponses(
    responses: [Endpoint, string][],
    onScreenData?: string,
  ): Promise<string[]> {
    const queryClient = createQueryClient();
    for (const [index, [endpoint, data]] of responses.entries()) {
      const options = {
        ...getQueryOptions(endpoint, { params: { index } }, 'o', 'single'),
        queryFn: () => data,
      };
      await queryClient.fetchQuery(options);
      if (data === onScreenData)
        new QueryObserver(queryClient, options).subscribe(jest.fn());
      jest.advanceTimersByTime(1000);
    }
    const { persistOptions } = createOfflineCache('u', queryClient);
    await persistQueryClientSave({ queryClient, ...persistOptions });
    const json = await AsyncStorage.getItem(getStorageKey('cache', 'u'));
    expect(Buffer.byteLength(json!)).toBeLessThan(2_000_000);
    const restored = await persistOptions.persister.restoreClient();
    return restored!.clientState.queries.map(({ state }) => String(state.data));
  }

  test('stores only endpoints on the allow-list', async () => {
    expect(
      await storeResponses([
        [assignmentEndpoints.list, 'shifts'],
        [memberEndpoints.list, 'people'],
      ]),
    ).toEqual(['shifts']);
  });

  test('keeps the three rotas fetched last', async () => {
    expect(
      await storeResponses(
        ['a', 'b', 'c', 'd'].map((data) => [rotaEndpoints.get, data]),
      ),
    ).toEqual(['d', 'c', 'b']);
  });

  test('keeps the rota on screen although three others were fetched later', async () => {
    expect(
      await storeResponses(
        ['a', 'b', 'c', 'd'].map((data) => [rotaEndpoints.get, data]),
        'a',
      ),
    ).toEqual(['a', 'd', 'c']);
  });

  test('restores a rota of over 3 MB', async () => {
    const assignment = createSample(rotaEndpoints.get).shifts[0]!
      .assignments[0];
    const rota = JSON.stringify(
      Array.from({ length: 10_000 }, () => ({
        ...assignment,
        id: randomUUID(),
        displayName: 'Łucja',
      })),
    );
    expect(rota.length).toBeGreaterThan(3_000_000);
    const [restored] = await storeResponses([[rotaEndpoints.get, rota]]);
    expect(restored === rota).toBe(true);
  });

  test('leaves out a response that is too large when compressed', async () => {
    expect(
      await storeResponses([
        [rotaEndpoints.get, randomBytes(1_500_000).toString('base64')],
        [assignmentEndpoints.list, 'own'],
      ]),
    ).toEqual(['own']);
  });

  test('drops older rotas to stay under 2 MB of UTF-8', async () => {
    const megabyte = 'Ł'.repeat(499_000);
    const stored = await storeResponses([
      [assignmentEndpoints.list, 'own'],
      [rotaEndpoints.get, `old${megabyte}`],
      [rotaEndpoints.get, `new${megabyte}`],
    ]);
    expect(stored.map((data) => data.slice(0, 3))).toEqual(['own', 'new']);
  });
});

test('a burst of live events causes one immediate and one batched refresh', async () => {
  const refresh = jest.fn(async () => undefined);
  const refreshTopics = createTopicBatcher(refresh);
  for (const topic of ['shifts', 'swaps', 'shifts', 'swaps'] as const)
    void refreshTopics([topic]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(refresh.mock.calls).toEqual([[['shifts']], [['swaps', 'shifts']]]);
});

test('sustained live events slow refreshes to one in four seconds', async () => {
  const refreshTimes: number[] = [];
  const refreshTopics = createTopicBatcher(async () => {
    refreshTimes.push(Date.now());
  });
  for (let index = 0; index < 80; index++) {
    void refreshTopics(['shifts']);
    await jest.advanceTimersByTimeAsync(250);
  }
  const [previousTime = 0, lastTime = 0] = refreshTimes.slice(-2);
  expect(lastTime - previousTime).toBe(4000);
});

test.each([
  ['14 January 2027', formatDate('2027-01-14')],
  ['11–17 January', formatWeek('2027-01-11')],
  ['28 Dec – 3 Jan', formatWeek('2026-12-28')],
  [
    'Mon 3 Jan, 00:30–08:30',
    formatInterval(
      { start: '2028-01-02T11:30:00.000Z', end: '2028-01-02T19:30:00.000Z' },
      'Pacific/Auckland',
    ),
  ],
  ['7 h 20 min', formatDuration(440)],
  ['£15.20/h', formatRate('15.20', 'hour', 'GBP')],
  ['€', getCurrencySymbol('EUR')],
])('formats %s', (expected, actual) => {
  expect(actual).toBe(expected);
});
