import { setImmediate } from 'node:timers/promises';

const MAX_BLOCKING_MS = 10;

/** Yields to the event loop at intervals, so that a long list does not delay other requests. */
export async function visitRows<Row>(
  rows: readonly Row[],
  visitRow: (row: Row) => void,
): Promise<void> {
  let lastYieldAt = performance.now();
  for (const row of rows) {
    visitRow(row);
    if (performance.now() - lastYieldAt < MAX_BLOCKING_MS) continue;
    await setImmediate();
    lastYieldAt = performance.now();
  }
}
