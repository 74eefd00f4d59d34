import pLimit, { type Limit } from 'p-limit';

const MAX_DOWNLOADS_PER_MEMBER = 2;

/** Held while an export reads its rows into a `Spool`, which occupies a database connection. */
export const limitCursorCount = pLimit(4);

const queuesByMemberId = new Map<
  string,
  { limitCount: Limit; length: number }
>();

/** Held until the client has read the export, so that one member can fill neither the disk nor `limitCursorCount`. */
export async function limitMemberDownloads(
  memberId: string,
  sendExport: () => Promise<void>,
): Promise<void> {
  const queue = queuesByMemberId.get(memberId) ?? {
    limitCount: pLimit(MAX_DOWNLOADS_PER_MEMBER),
    length: 0,
  };
  queuesByMemberId.set(memberId, queue);
  queue.length += 1;
  try {
    await queue.limitCount(sendExport);
  } finally {
    queue.length -= 1;
    if (queue.length === 0) queuesByMemberId.delete(memberId);
  }
}
