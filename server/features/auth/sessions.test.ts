import { DAY_MS } from '@rotaloom/core/rules/time';
import { createUser } from '@rotaloom/test/agency';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

async function getSessionStatus(user) {
  return (await user.get('/me/sessions')).status;
}

test('a session ends after 30 days unused', async () => {
  const user = await createUser(server);
  server.clock.advanceTime(30 * DAY_MS);
  expect(await getSessionStatus(user)).toBe(401);
});

test('a session in regular use ends after 90 days', async () => {
  const user = await createUser(server);
  const statuses = [];
  for (const dayCount of [29, 29, 29, 3]) {
    server.clock.advanceTime(dayCount * DAY_MS);
    statuses.push(await getSessionStatus(user));
  }
  expect(statuses).toEqual([200, 200, 200, 401]);
});

test('signing out ends only that session', async () => {
  const phone = await createUser(server);
  const laptop = await createUser(server, phone.email);
  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect([
    await getSessionStatus(phone),
    await getSessionStatus(laptop),
  ]).toEqual([401, 200]);
});

test('a user can sign out another of their devices', async () => {
  const phone = await createUser(server);
  const laptop = await createUser(server, phone.email);
  const phoneSession = (await laptop.get('/me/sessions')).body.items.find(
    (session) => !session.current,
  );
  await laptop.delete(`/me/sessions/${phoneSession.id}`);
  expect([
    await getSessionStatus(phone),
    await getSessionStatus(laptop),
  ]).toEqual([401, 200]);
});

test("a user cannot sign out someone else's device", async () => {
  const owner = await createUser(server);
  const [session] = (await owner.get('/me/sessions')).body.items;
  const otherUser = await createUser(server);
  expect((await otherUser.delete(`/me/sessions/${session.id}`)).status).toBe(
    404,
  );
});

test('120 sessions created in the same millisecond are each listed once', async () => {
  const user = await createUser(server);
  for (let count = 1; count < 120; count++)
    await createUser(server, user.email);
  const first = (await user.get('/me/sessions')).body;
  const second = (await user.get(`/me/sessions?cursor=${first.nextCursor}`))
    .body;
  const third = (await user.get(`/me/sessions?cursor=${second.nextCursor}`))
    .body;
  expect([first.total, second.total, third.nextCursor]).toEqual([
    120,
    undefined,
    null,
  ]);
  expect(
    new Set(
      [first, second, third].flatMap((page) =>
        page.items.map((item) => item.id),
      ),
    ).size,
  ).toBe(120);
});
