import { createAgency } from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  createAcceptedAssignment,
  createOfferedAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';
import { enqueueJob } from '../../platform/jobs/task';
import { shiftReminderTask } from './reminders';

const server = await startTestServer();
let agency;
let worker;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember();
});

async function runRemindersAt(time) {
  await server.setTime(time);
  await enqueueJob(server.db, shiftReminderTask, {});
  await server.runJobs();
  return listNotificationTexts(worker, 'shift_reminder');
}

test('a worker is reminded 12 hours before an accepted shift', async () => {
  await createAcceptedAssignment(agency, worker);
  expect(await runRemindersAt('2027-01-11T20:59Z')).toEqual([]);
  expect(await runRemindersAt('2027-01-11T21:00Z')).toEqual([
    'You are working Tue 12 Jan, 09:00–17:00 as Carer at Elm House.',
  ]);
});

test('a second run sends no second reminder', async () => {
  await createAcceptedAssignment(agency, worker);
  await runRemindersAt('2027-01-11T21:00Z');
  expect(await runRemindersAt('2027-01-11T21:05Z')).toHaveLength(1);
});

test('an offer that was not accepted gets no reminder', async () => {
  await createOfferedAssignment(agency, worker);
  expect(await runRemindersAt('2027-01-11T21:00Z')).toEqual([]);
});

test.each([
  { time: '08:59', unreadCount: 1 },
  { time: '09:00', unreadCount: 0 },
])(
  'a reminder of a 09:00 shift counts as $unreadCount unread at $time',
  async ({ time, unreadCount }) => {
    await createAcceptedAssignment(agency, worker);
    await runRemindersAt('2027-01-11T21:00Z');
    await server.setTime(`2027-01-12T${time}Z`);
    expect((await worker.get('/notifications/unread-count')).body).toEqual({
      unreadCount,
    });
  },
);
