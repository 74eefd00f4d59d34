import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { createAgency, createUser } from '@rotaloom/test/agency';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';
import { routes } from '../../application';

const server = await startTestServer();
const anonymous = new ScriptClient(server.url);
const { admin } = await createAgency(server);

async function postRawBody(path, body, contentType = 'application/json') {
  const headers = { ...admin.getHeaders(), 'content-type': contentType };
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers,
    body,
  });
  return { status: response.status, code: (await response.json()).code };
}

test('/health responds without a session', async () => {
  expect((await anonymous.get('/health')).status).toBe(200);
});

test('/ leads to /app', async () => {
  const response = await fetch(server.url, { redirect: 'manual' });
  expect(response.headers.get('location')).toBe('/app');
});

test('/openapi.json has one operation for every route', async () => {
  const { paths } = (await anonymous.get('/openapi.json')).body;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
});

test('/openapi.json describes request bodies from the contract', async () => {
  const { paths } = (await anonymous.get('/openapi.json')).body;
  expect(
    paths['/auth/verify'].post.requestBody.content['application/json'].schema
      .required,
  ).toEqual(['email', 'code']);
});

test.each([
  ['/no-such-path', 404],
  ['/members/%E0%A4%A', 400],
])('%s gives a %i problem', async (path, expectedStatus) => {
  const { status, headers } = await admin.get(path);
  expect([status, headers.get('content-type')]).toEqual([
    expectedStatus,
    'application/problem+json; charset=utf-8',
  ]);
});

test('an action with no fields accepts an empty JSON body', async () => {
  expect((await postRawBody('/notifications/read-all', '')).status).toBe(200);
});

test.each([
  ['malformed JSON', '{"name":', 'application/json', 400, 'invalid_input'],
  [
    'an array nested 100,000 deep',
    '['.repeat(1e5) + ']'.repeat(1e5),
    'application/json',
    400,
    'invalid_input',
  ],
  [
    'a __proto__ key',
    '{"__proto__":{"name":"x"}}',
    'application/json',
    400,
    'invalid_input',
  ],
  [
    'more than 1 MB',
    JSON.stringify({ name: 'x'.repeat(1024 * 1024) }),
    'application/json',
    413,
    'body_too_large',
  ],
  ['XML', '<name/>', 'application/xml', 415, 'unsupported_media_type'],
])(
  'a body of %s is rejected',
  async (_name, body, contentType, status, code) => {
    expect(await postRawBody('/locations', body, contentType)).toEqual({
      status,
      code,
    });
  },
);

test('a missing Organisation-Id header gives 400, not 401', async () => {
  const user = await createUser(server);
  expect((await user.get('/notifications')).status).toBe(400);
});

test('responses are not cached', async () => {
  expect((await admin.get('/notifications')).headers.get('cache-control')).toBe(
    'no-store',
  );
});

test("each request counts against its session's rate limit", async () => {
  const user = await createUser(server);
  expect(
    (await user.get('/me/sessions')).headers.get('x-ratelimit-remaining'),
  ).toBe('119999');
});
