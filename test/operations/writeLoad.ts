import type { ScriptClient } from '@rotaloom/dev/scriptClient';
import type { Services } from '@rotaloom/server/platform/services';
import { expect } from 'vitest';

const WRITER_COUNT = 8;
const WRITE_COUNT = 80;

/**
 * Creates `WRITE_COUNT` locations concurrently, and calls `injectFault` halfway. Like the app, it
 * repeats a request with the same Idempotency-Key after a network error or a 503.
 */
export async function runWriteLoad(
  clients: ScriptClient[],
  injectFault: () => Promise<unknown>,
): Promise<string[]> {
  const acknowledgedIds: string[] = [];
  let requestCount = 0;
  let nextIndex = 0;

  async function createLocation(name: string): Promise<void> {
    let response;
    await expect
      .poll(async () => {
        response = await clients[requestCount++ % clients.length].post(
          '/locations',
          { name },
          { 'idempotency-key': name },
        );
        return response.status;
      })
      .not.toBe(503);
    expect(response).toMatchObject({ status: 201 });
    acknowledgedIds.push(response.body.id);
  }

  async function runWriter(): Promise<void> {
    while (nextIndex < WRITE_COUNT) {
      const index = nextIndex++;
      if (index === WRITE_COUNT / 2) await injectFault();
      await createLocation(`Site ${index}`);
    }
  }

  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
  return acknowledgedIds.sort();
}

/** One id for each audit entry of each location that `runWriteLoad` created. */
export async function listStoredWrites(
  { db }: Services,
  orgId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('locations')
    .leftJoin('auditEntries', 'auditEntries.locationId', 'locations.id')
    .select('auditEntries.locationId')
    .where('locations.orgId', '=', orgId)
    .where('locations.name', 'like', 'Site %')
    .execute();
  return rows.map((row) => row.locationId).sort();
}
