import { createAgency } from '@rotaloom/test/agency';
import { createOfferedAssignment } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let agency;
let worker;
let notifications;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember();
  const { shift } = await createOfferedAssignment(agency, worker);
  await agency.admin.patch(`/shifts/${shift.id}`, { notes: 'Side door' });
  notifications = (await worker.get('/notifications')).body.items;
});

test('notifications of the same millisecond are listed newest first', () => {
  expect(notifications.map((notification) => notification.kind)).toEqual([
    'shift_changed',
    'shift_offered',
  ]);
});

test('a notification that is read leaves the unread list', async () => {
  await worker.post(`/notifications/${notifications[0].id}/read`);
  expect((await worker.get('/notifications?unread=true')).body.items).toEqual([
    notifications[1],
  ]);
});

test('marking all as read clears the unread count', async () => {
  expect((await worker.get('/notifications/unread-count')).body).toEqual({
    unreadCount: 2,
  });
  expect((await worker.post('/notifications/read-all')).body).toEqual({
    unreadCount: 0,
  });
});

test("an Admin cannot mark a worker's notification as read", async () => {
  expect(
    (await agency.admin.post(`/notifications/${notifications[0].id}/read`))
      .status,
  ).toBe(404);
});
