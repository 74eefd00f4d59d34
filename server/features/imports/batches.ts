import { splitIntoChunks } from '@rotaloom/core/collections';
import type { MemberContext } from '../../platform/actions/context';

const MIN_BATCH_SIZE = 1000;
// A batch can scan what earlier ones wrote, so a bounded count keeps the total linear.
const MAX_BATCH_COUNT = 10;

/**
 * Saves in the caller's transaction, and notifies the importer's app after each batch.
 * One statement for all of `items` would block the event loop while it is built.
 */
export async function saveInBatches<Item>(
  { services, actor }: MemberContext,
  items: readonly Item[],
  saveBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  const totalCount = items.length;
  const batchSize = Math.max(
    MIN_BATCH_SIZE,
    Math.ceil(totalCount / MAX_BATCH_COUNT),
  );
  let savedCount = 0;
  for (const batch of splitIntoChunks(items, batchSize)) {
    await saveBatch(batch);
    savedCount += batch.length;
    services.live.publishImportProgress(actor.id, { savedCount, totalCount });
  }
}
