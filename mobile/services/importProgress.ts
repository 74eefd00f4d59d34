import type { LiveEvents, SaveProgress } from '@rotaloom/core/contract/live';

const listeners = new Set<LiveEvents['importProgress']>();

/** Returns a function that unsubscribes. */
export function subscribeToImportProgress(
  listener: LiveEvents['importProgress'],
): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function emitImportProgress(progress: SaveProgress): void {
  for (const listener of listeners) listener(progress);
}
