import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import pLimit from 'p-limit';
import { ApiError } from './errors';

const MAX_HEAP_MB = 1024;

// One core stays free for requests.
const limitThreadCount = pLimit(Math.max(2, availableParallelism() - 1));

type ThreadMessage<Output> =
  | { type: 'progress'; fraction: number }
  | { type: 'result'; output: Output }
  | { type: 'apiError'; parameters: ConstructorParameters<typeof ApiError> };

interface ThreadOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** The entry `<name>.thread` beside the module at `moduleUrl`, in the source tree and in the build alike. */
export function resolveThreadUrl(name: string, moduleUrl: string): URL {
  return new URL(`${name}.thread${extname(moduleUrl)}`, moduleUrl);
}

function waitForOutput<Output>(
  worker: Worker,
  { onProgress, signal }: ThreadOptions,
): Promise<Output> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(signal?.reason);
    signal?.addEventListener('abort', handleAbort);
    worker.on('error', reject);
    worker.on('exit', (exitCode) => {
      signal?.removeEventListener('abort', handleAbort);
      reject(
        new Error(
          `Thread exited with code ${exitCode} before returning a result`,
        ),
      );
    });
    worker.on('message', (message: ThreadMessage<Output>) => {
      if (message.type === 'progress') onProgress?.(message.fraction);
      else if (message.type === 'result') resolve(message.output);
      else reject(new ApiError(...message.parameters));
    });
  });
}

/** Runs CPU-bound work off the request thread. The entry at `url` calls `serveThread`. */
export function runThread<Input, Output>(
  url: URL,
  input: Input,
  options: ThreadOptions = {},
): Promise<Output> {
  return limitThreadCount(async () => {
    options.signal?.throwIfAborted();
    const worker = new Worker(url, {
      workerData: input,
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    });
    try {
      return await waitForOutput<Output>(worker, options);
    } finally {
      await worker.terminate();
    }
  });
}

/** The body of a thread entry. An `ApiError` that `handler` throws reaches the caller of `runThread`. */
export async function serveThread<Input, Output>(
  handler: (
    input: Input,
    reportProgress: (fraction: number) => void,
  ) => Output | Promise<Output>,
): Promise<void> {
  const postMessage = (message: ThreadMessage<Output>): void =>
    parentPort?.postMessage(message);
  try {
    const output = await handler(workerData, (fraction) =>
      postMessage({ type: 'progress', fraction }),
    );
    postMessage({ type: 'result', output });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    postMessage({
      type: 'apiError',
      parameters: [error.status, error.code, error.message, error.extensions],
    });
  }
}
