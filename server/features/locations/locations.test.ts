import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { createAgency, generateEmail } from '@rotaloom/test/agency';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

test('a location counts only its active workers', async () => {
  const { admin, addMember, locationId } = await createAgency(server);
  await addMember();
  await addMember({ role: 'manager' });
  await admin.delete(`/members/${(await addMember()).id}`);
  await admin.post('/members', {
    email: generateEmail(),
    role: 'worker',
    locationIds: [locationId],
  });

  const { items } = await admin.call(locationEndpoints.list);

  expect(items).toMatchObject([{ name: 'Elm House', activeWorkerCount: 1 }]);
});
