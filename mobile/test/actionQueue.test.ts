import AsyncStorage from '@react-native-async-storage/async-storage';
import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { ActionQueue, type QueuedAction } from '@/services/actionQueue';
import { ConnectionError, parseApiError } from '@/services/apiErrors';
import { createApiError } from './fakeApiClient';

let storageKey: string;
let storageKeyCount = 0;

beforeEach(() => {
  storageKey = `queue-${++storageKeyCount}`;
});

async function startQueue(
  sendImplementation: (action: QueuedAction) => Promise<unknown> = async () =>
    undefined,
  key = storageKey,
) {
  const queue = new ActionQueue(key);
  const sendAction = jest.fn(sendImplementation);
  const refreshData = jest.fn(async () => undefined);
  await queue.start({ sendAction, refreshData });
  return {
    queue,
    sendAction,
    refreshData,
    listSentIds: () => sendAction.mock.calls.map(([action]) => action.recordId),
  };
}

async function enqueueAction(
  queue: ActionQueue,
  id: string,
  name: 'accept' | 'decline' = 'accept',
) {
  await queue.enqueue(
    assignmentEndpoints[name],
    { params: { id } },
    { recordId: id, label: name, description: 'Tue 12 Jan' },
  );
  await jest.advanceTimersByTimeAsync(0);
}

function rejectAsOffline(): Promise<never> {
  return Promise.reject(new ConnectionError('network'));
}

async function startStalledQueue() {
  const started = await startQueue(async ({ recordId }) => {
    if (recordId === 'a') throw createApiError({ status: 500 });
  });
  await enqueueAction(started.queue, 'a');
  await enqueueAction(started.queue, 'b');
  await jest.advanceTimersByTimeAsync(120_000);
  return started;
}

test('an action is in storage before it is sent', async () => {
  let storedJson: string | null = null;
  const { queue } = await startQueue(async () => {
    storedJson = await AsyncStorage.getItem(storageKey);
  });
  await enqueueAction(queue, 'a');
  expect(JSON.parse(storedJson!)).toMatchObject([
    { input: { params: { id: 'a' } }, idempotencyKey: expect.any(String) },
  ]);
});

test('actions queued offline are sent in order after a restart', async () => {
  const beforeRestart = await startQueue(rejectAsOffline);
  for (const id of ['a', 'b', 'c'])
    await enqueueAction(beforeRestart.queue, id);
  beforeRestart.queue.stop();

  const { queue, listSentIds } = await startQueue();
  expect(listSentIds()).toEqual(['a', 'b', 'c']);
  expect(queue.getActions()).toEqual([]);
});

test('an action in flight when the process is killed is resent with the same idempotency key', async () => {
  const killed = await startQueue(() => new Promise(() => undefined));
  await enqueueAction(killed.queue, 'a');

  // A new process has the old one's storage but not its locks, which are named by storage key.
  await AsyncStorage.setItem(
    'restored',
    (await AsyncStorage.getItem(storageKey))!,
  );
  const restarted = await startQueue(undefined, 'restored');
  expect(restarted.sendAction.mock.calls).toEqual(killed.sendAction.mock.calls);
  expect(restarted.listSentIds()).toEqual(['a']);
});

test.each([
  ['a network fault', new ConnectionError('network')],
  ['a timeout', new ConnectionError('timeout')],
  ['a 401', createApiError({ status: 401 })],
  ['a 429', createApiError({ status: 429 })],
  ["a proxy's 404 page", parseApiError(404, '404 page not found')],
  ['a 503', createApiError({ status: 503 })],
])('an action is retried after %s', async (_, error) => {
  const { queue, sendAction, listSentIds } = await startQueue();
  sendAction.mockRejectedValueOnce(error);
  await enqueueAction(queue, 'a');
  await jest.advanceTimersByTimeAsync(1000);
  expect(listSentIds()).toEqual(['a', 'a']);
  expect(queue.getActions()).toEqual([]);
});

test('network faults never stall an action', async () => {
  const { queue } = await startQueue(rejectAsOffline);
  await enqueueAction(queue, 'a');
  await jest.advanceTimersByTimeAsync(600_000);
  expect(queue.getActions()).toMatchObject([{ status: 'pending' }]);
});

test('the delay between retries never exceeds 30 seconds', async () => {
  const { queue, sendAction } = await startQueue(rejectAsOffline);
  await enqueueAction(queue, 'a');
  await jest.advanceTimersByTimeAsync(600_000);
  sendAction.mockResolvedValue(undefined);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(queue.getActions()).toEqual([]);
});

test('a rejected action can be queued again', async () => {
  const { queue, sendAction, listSentIds } = await startQueue();
  sendAction.mockRejectedValueOnce(createApiError());
  await enqueueAction(queue, 'a');
  await enqueueAction(queue, 'a');
  expect(listSentIds()).toEqual(['a', 'a']);
});

test('a rejected action keeps its reason and does not block the next', async () => {
  const { queue, sendAction, listSentIds } = await startQueue();
  sendAction.mockRejectedValueOnce(createApiError());
  await enqueueAction(queue, 'a');
  await enqueueAction(queue, 'b');
  expect(listSentIds()).toEqual(['a', 'b']);
  expect(queue.getActions()).toMatchObject([
    { recordId: 'a', status: 'rejected', errorMessage: 'This shift is full.' },
  ]);
});

test('a rejected action refreshes its data', async () => {
  const { queue, refreshData } = await startQueue(() =>
    Promise.reject(createApiError()),
  );
  await enqueueAction(queue, 'a');
  expect(refreshData).toHaveBeenCalledTimes(1);
});

test('five consecutive 5xx responses stall the queue', async () => {
  const { queue, listSentIds } = await startStalledQueue();
  expect(listSentIds()).toEqual(['a', 'a', 'a', 'a', 'a']);
  expect(queue.getActions().map(({ status }) => status)).toEqual([
    'stalled',
    'pending',
  ]);
});

test('discarding a stalled action sends the next', async () => {
  const { queue, listSentIds } = await startStalledQueue();
  await queue.discard(queue.getActions()[0]!);
  expect(listSentIds().slice(5)).toEqual(['b']);
});

test('retrying a stalled action sends it before the next', async () => {
  const { queue, sendAction, listSentIds } = await startStalledQueue();
  sendAction.mockResolvedValue(undefined);
  await queue.retry(queue.getActions()[0]!);
  expect(listSentIds().slice(5)).toEqual(['a', 'b']);
});

test('only an immediate repeat of an action is dropped', async () => {
  const { queue } = await startQueue(rejectAsOffline);
  for (const name of ['accept', 'accept', 'decline', 'accept'] as const)
    await enqueueAction(queue, 'a', name);
  expect(queue.getActions().map(({ label }) => label)).toEqual([
    'accept',
    'decline',
    'accept',
  ]);
});

test('two queues that share storage send an action once', async () => {
  const first = await startQueue();
  const second = await startQueue();
  first.sendAction.mockImplementationOnce(rejectAsOffline);
  await enqueueAction(first.queue, 'a');
  first.sendAction.mockClear();

  await Promise.all([first.queue.flush(), second.queue.flush()]);
  expect([...first.listSentIds(), ...second.listSentIds()]).toEqual(['a']);
});
