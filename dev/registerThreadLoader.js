import { isMainThread } from 'node:worker_threads';

// tsx and Vitest compile TypeScript for the main thread only. Worker threads inherit this preload.
if (!isMainThread) {
  const { register } = await import('tsx/esm/api');
  register();
}
