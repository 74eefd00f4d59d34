import { createAgency } from '@rotaloom/test/agency';
import { sendDuringWrite } from '@rotaloom/test/concurrency';
import { createClient } from '@rotaloom/test/pay';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

test('renaming a client keeps a concurrent change to its account code', async () => {
  const agency = await createAgency(server);
  const { id } = await createClient(agency);
  const { body } = await sendDuringWrite(
    server,
    (db) =>
      db
        .updateTable('clients')
        .set({ accountCode: 'ELM01' })
        .where('id', '=', id)
        .execute(),
    () => agency.admin.patch(`/clients/${id}`, { name: 'Elm Homes' }),
  );
  expect(body).toMatchObject({ name: 'Elm Homes', accountCode: 'ELM01' });
});
