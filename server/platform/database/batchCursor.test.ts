import { startTestServer } from '@rotaloom/test/testServer';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { generateBatches } from './batchCursor';

const server = await startTestServer();

test.each([0, 4, 5])(
  'generateBatches reads each of %i rows once, in order',
  async (rowCount) => {
    const query = sql<{
      index: number;
    }>`select generate_series(0, ${rowCount - 1}) as index`;
    const indexes: number[] = [];
    await server.services.db.transaction().execute(async (db) => {
      for await (const batch of generateBatches(db, query, 2))
        indexes.push(...batch.map((row) => row.index));
    });
    expect(indexes).toEqual([...Array(rowCount).keys()]);
  },
);
