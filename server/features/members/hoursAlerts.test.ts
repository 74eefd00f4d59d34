import { createAgency } from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createAcceptedAssignment } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

/** The manager's alerts after capping a worker who has 16 hours booked. */
async function listAlertsAfterCap(maxWeeklyHours: number) {
  const agency = await createAgency(server);
  const manager = await agency.addMember({ role: 'manager' });
  const worker = await agency.addMember({ displayName: 'Ann Reid' });
  await createAcceptedAssignment(agency, worker);
  await createAcceptedAssignment(agency, worker, {
    start: '2027-01-13T09:00:00.000Z',
  });
  await agency.admin.patch(`/members/${worker.id}`, { maxWeeklyHours });
  return listNotificationTexts(manager, 'hours_exceeded');
}

test('a cap below the booked hours alerts the manager', async () => {
  expect(await listAlertsAfterCap(15)).toEqual([
    'Ann Reid is booked for Tue 12 Jan, 09:00–17:00 at Elm House and 1 later shift but is now over their weekly hours limit.',
  ]);
});

test('a cap equal to the booked hours alerts nobody', async () => {
  expect(await listAlertsAfterCap(16)).toEqual([]);
});
