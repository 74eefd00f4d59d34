import { createAgency } from '@rotaloom/test/agency';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';
import { insertRows } from './bulkWriter';

const server = await startTestServer();
const { db } = server.services;

test.each([0, 1, 4001])(
  'insertRows inserts each of %i rows once',
  async (rowCount) => {
    const { id: orgId } = await createAgency(server);
    const names = Array.from(
      { length: rowCount },
      (_, index) => `"Client", [${index}]`,
    );
    await insertRows(
      db,
      'clients',
      names.map((name) => ({ orgId, name })),
    );
    const rows = await db
      .selectFrom('clients')
      .select('name')
      .where('orgId', '=', orgId)
      .execute();
    expect(rows.map((row) => row.name).sort()).toEqual(names.sort());
  },
);
