import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import type { RequestParts } from './apiClient';
import { ApiError, UNEXPECTED_RESPONSE_CODE } from './apiErrors';
import { runWithLock } from './lock';
import { createRandomId } from './randomId';

export interface ActionSummary {
  /** The id of the record that shows the pending state. */
  recordId: string;
  /** The user's word for the action, such as "Accept". */
  label: string;
  /** Identifies the record to the user if the action fails, such as "Thu 14 Jan, 22:00–06:00". */
  description: string;
  /** Shown as a toast when the server has confirmed the action. */
  successMessage?: string;
}

export interface QueuedAction extends ActionSummary {
  idempotencyKey: string;
  endpoint: Endpoint;
  input: RequestParts;
  /** `rejected` follows a 4xx response and `stalled` repeated 5xx responses. */
  status: 'pending' | 'rejected' | 'stalled';
  serverErrorCount: number;
  errorMessage?: string;
}

interface QueueTransport {
  sendAction(action: QueuedAction): Promise<unknown>;
  /** Reloads the data that `action` affects. */
  refreshData(action: QueuedAction): Promise<void>;
  onSuccess?: (action: QueuedAction) => void;
}

const MAX_SERVER_ERRORS = 5;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// After a 401 the action waits for the same user to sign in again.
const RETRYABLE_STATUSES = [401, 408, 429];

/**
 * A durable first-in, first-out queue of POST requests. Storage is the source of truth,
 * because browser tabs share it.
 */
export class ActionQueue {
  private readonly storageKey: string;
  private readonly listeners = new Set<() => void>();
  private actions: readonly QueuedAction[] = [];
  private transport: QueueTransport | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(storageKey: string) {
    this.storageKey = storageKey;
  }

  getActions = (): readonly QueuedAction[] => this.actions;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(transport: QueueTransport): Promise<void> {
    this.transport = transport;
    return this.flush();
  }

  stop(): void {
    this.transport = null;
    clearTimeout(this.retryTimer);
  }

  /** Resolves when the action is stored, before it is sent. */
  async enqueue(
    { method, path, summary, access, topics }: Endpoint,
    input: RequestParts,
    actionSummary: ActionSummary,
  ): Promise<void> {
    const action: QueuedAction = {
      ...actionSummary,
      idempotencyKey: createRandomId(),
      endpoint: { method, path, summary, access, topics },
      input,
      status: 'pending',
      serverErrorCount: 0,
    };
    await this.updateActions((actions) =>
      isDuplicate(action, actions) ? actions : [...actions, action],
    );
    void this.flush();
  }

  async retry(action: QueuedAction): Promise<void> {
    await this.patchAction(action, { status: 'pending', serverErrorCount: 0 });
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    await this.flush();
  }

  async discard(action: QueuedAction): Promise<void> {
    await this.removeAction(action);
    await this.flush();
  }

  /** Sends pending actions in order until none is left or one has to wait. */
  flush(): Promise<void> {
    return runWithLock(`${this.storageKey}send`, async () => {
      clearTimeout(this.retryTimer);
      let canContinue = true;
      while (canContinue) canContinue = await this.sendNextAction();
    });
  }

  /** Resolves to true if the server gave a final response. */
  private async sendNextAction(): Promise<boolean> {
    await this.updateActions((actions) => actions);
    const { transport } = this;
    const action = this.actions.find(({ status }) => status !== 'rejected');
    if (!transport || action?.status !== 'pending') return false;

    try {
      await transport.sendAction(action);
    } catch (error) {
      return this.handleError(action, error, transport);
    }
    // Refreshing first keeps the old state from showing between "pending" and the new state.
    await transport.refreshData(action);
    await this.removeAction(action);
    this.transport?.onSuccess?.(action);
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    return true;
  }

  private async handleError(
    action: QueuedAction,
    error: unknown,
    transport: QueueTransport,
  ): Promise<boolean> {
    if (
      !(error instanceof ApiError) ||
      RETRYABLE_STATUSES.includes(error.problem.status)
    ) {
      this.scheduleRetry();
      return false;
    }
    // A proxy's own error page, such as a 404 during a deployment, is not the server's response.
    if (
      error.problem.status >= 500 ||
      error.problem.code === UNEXPECTED_RESPONSE_CODE
    ) {
      const serverErrorCount = action.serverErrorCount + 1;
      const status =
        serverErrorCount < MAX_SERVER_ERRORS ? 'pending' : 'stalled';
      await this.patchAction(action, { serverErrorCount, status });
      this.scheduleRetry();
      return false;
    }
    await transport.refreshData(action);
    await this.patchAction(action, {
      status: 'rejected',
      errorMessage: error.problem.detail,
    });
    return true;
  }

  private scheduleRetry(): void {
    if (!this.transport) return;
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private patchAction(
    { idempotencyKey }: QueuedAction,
    changes: Partial<QueuedAction>,
  ): Promise<void> {
    return this.updateActions((actions) =>
      actions.map((action) =>
        action.idempotencyKey === idempotencyKey
          ? { ...action, ...changes }
          : action,
      ),
    );
  }

  private removeAction({ idempotencyKey }: QueuedAction): Promise<void> {
    return this.updateActions((actions) =>
      actions.filter((action) => action.idempotencyKey !== idempotencyKey),
    );
  }

  private updateActions(
    update: (actions: QueuedAction[]) => QueuedAction[],
  ): Promise<void> {
    return runWithLock(`${this.storageKey}write`, async () => {
      const storedJson = (await AsyncStorage.getItem(this.storageKey)) ?? '[]';
      const actions = update(JSON.parse(storedJson));
      const json = JSON.stringify(actions);
      if (json !== storedJson)
        await AsyncStorage.setItem(this.storageKey, json);
      if (json === JSON.stringify(this.actions)) return;
      this.actions = actions;
      for (const listener of this.listeners) listener();
    });
  }
}

/** Detects a double tap. */
function isDuplicate(added: QueuedAction, actions: QueuedAction[]): boolean {
  const previous = actions.findLast(
    ({ recordId, status }) =>
      recordId === added.recordId && status !== 'rejected',
  );
  return previous?.endpoint.path === added.endpoint.path;
}
