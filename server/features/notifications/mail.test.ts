import { MINUTE_MS } from '@rotaloom/core/rules/time';
import { createAgency } from '@rotaloom/test/agency';
import { runOverlapping } from '@rotaloom/test/concurrency';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createShift,
  publishRota,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';
import { composeMailHandler } from './mail';

const server = await startTestServer();
let agency;
let worker;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember();
});

async function deliverMail() {
  await server.runJobs();
  return server.mail.listMessagesTo(worker.email);
}

test('publishing three shifts sends a worker one mail, which links to the rota', async () => {
  const shifts = [];
  for (const day of [12, 13, 14])
    shifts.push(
      await createShift(agency, { start: `2027-01-${day}T09:00:00.000Z` }),
    );
  for (const shift of shifts) await assignMember(agency, shift, worker);
  await publishRota(agency, shifts[0].rotaId);
  const link = `https://rotaloom.test/app/open?organisationId=${agency.id}&kind=rota_published&refId=${shifts[0].rotaId}`;
  expect(await deliverMail()).toMatchObject([
    {
      subject: 'New shifts – Harbour Care',
      text: expect.stringContaining(link),
      html: expect.stringContaining(link.replaceAll('&', '&amp;')),
    },
  ]);
});

test('a publish during a mail outage succeeds, and its mail arrives once afterwards', async () => {
  const shift = await createShift(agency);
  await assignMember(agency, shift, worker);
  server.mail.isAvailable = false;
  expect((await publishRota(agency, shift.rotaId)).status).toBe('published');
  expect(await deliverMail()).toHaveLength(0);
  server.mail.isAvailable = true;
  await deliverMail();
  expect(await deliverMail()).toHaveLength(1);
});

test('a burst of edits waits in one delayed job and goes as one mail', async () => {
  const { shift } = await createAcceptedAssignment(agency, worker);
  await deliverMail();
  for (const hour of [14, 15, 16])
    await agency.admin.patch(`/shifts/${shift.id}`, {
      end: `2027-01-12T${hour}:00:00Z`,
    });
  const { rows } = await server.services.pool.query(
    'select run_at > created_at as delayed from graphile_worker.jobs',
  );
  expect(rows).toEqual([{ delayed: true }]);
  expect(
    (await deliverMail()).slice(1).map((message) => message.subject),
  ).toEqual(['Shift changed – Harbour Care']);
});

test('a message that the mail server defers is sent later', async () => {
  server.mail.rejections.set(worker.email, 451);
  await createOfferedAssignment(agency, worker);
  expect(await deliverMail()).toHaveLength(0);
  server.mail.rejections.delete(worker.email);
  server.clock.advanceTime(MINUTE_MS);
  expect(await deliverMail()).toHaveLength(1);
});

test('a permanently rejected message leaves the outbox and blocks no other', async () => {
  const unreachable = await agency.addMember();
  server.mail.rejections.set(unreachable.email, 550);
  await createOfferedAssignment(agency, unreachable);
  await createOfferedAssignment(agency, worker, {
    start: '2027-01-13T09:00:00.000Z',
  });
  expect(await deliverMail()).toHaveLength(1);
  expect(
    await server.db.selectFrom('mailOutbox').select('id').execute(),
  ).toEqual([]);
});

test('markup in a name stays text in the HTML part', async () => {
  await agency.admin.patch(`/locations/${agency.locationId}`, {
    name: '<b>Elm</b> & "Oak"',
  });
  await createOfferedAssignment(agency, worker);
  const [message] = await deliverMail();
  expect(message.html).toContain(
    '&lt;b&gt;Elm&lt;/b&gt; &amp; &quot;Oak&quot;',
  );
});

test('a line break in a name stays inside the subject header', async () => {
  await agency.admin.patch('/organisation', {
    name: 'Harbour\r\nBcc: other@example.test',
  });
  await createOfferedAssignment(agency, worker);
  const [message] = await deliverMail();
  expect(message.subject).toBe('New shift – Harbour Bcc: other@example.test');
});

test('switching mail off stops the mail and keeps the notification', async () => {
  await worker.patch('/notification-preferences', {
    category: 'offers',
    mail: false,
  });
  await createOfferedAssignment(agency, worker);
  expect(await deliverMail()).toEqual([]);
  expect((await worker.get('/notifications')).body.items).toMatchObject([
    { kind: 'shift_offered', push: true },
  ]);
});

test('switching push off marks the notification and keeps the mail', async () => {
  await worker.patch('/notification-preferences', {
    category: 'offers',
    push: false,
  });
  await createOfferedAssignment(agency, worker);
  expect(await deliverMail()).toHaveLength(1);
  expect((await worker.get('/notifications')).body.items).toMatchObject([
    { push: false },
  ]);
});

test('mail that is being composed during its recipient’s removal is not sent', async () => {
  await createOfferedAssignment(agency, worker);
  await runOverlapping(
    server,
    () =>
      composeMailHandler.run(
        server.services,
        { orgId: agency.id, includeBatched: true },
        new AbortController().signal,
      ),
    () => agency.admin.delete(`/members/${worker.id}`),
    'mail_outbox',
  );
  expect(await deliverMail()).toMatchObject([
    { subject: 'Shifts cancelled – Harbour Care' },
  ]);
});
