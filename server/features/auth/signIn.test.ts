import { MINUTE_MS } from '@rotaloom/core/rules/time';
import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { createUser, generateEmail } from '@rotaloom/test/agency';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, onTestFinished, test } from 'vitest';

// Some tests cause failures that the server logs.
const server = await startTestServer({ LOG_LEVEL: 'silent' });
const client = new ScriptClient(server.url);

// These addresses only appear in a header. Every request goes to loopback.
function requestCode(email, address = '192.0.2.1') {
  return client.post(
    '/auth/request',
    { email },
    { 'x-forwarded-for': address },
  );
}

function verifyCode(email, code, address = '192.0.2.1') {
  return client.post(
    '/auth/verify',
    { email, code },
    { 'x-forwarded-for': address },
  );
}

async function obtainCode(email, address?) {
  await requestCode(email, address);
  return server.mail.findSignInCode(email);
}

async function collectStatuses(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.map((response) => response.status).sort();
}

describe('codes', () => {
  test('the mailed code yields a working 256-bit session token', async () => {
    const email = generateEmail();
    const { body } = await verifyCode(email, await obtainCode(email));
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
    expect(
      (await new ScriptClient(server.url, body).get('/me/sessions')).status,
    ).toBe(200);
  });

  test('the mail holds no link', async () => {
    const email = generateEmail();
    await requestCode(email);
    const [message] = server.mail.listMessagesTo(email);
    expect(message.text + message.html).not.toMatch(/https?:|href/);
  });

  test('a wrong code is rejected with the message from the spec', async () => {
    const response = await verifyCode(generateEmail(), '12345678');
    expect(response.headers.get('content-type')).toContain(
      'application/problem+json',
    );
    expect(response).toMatchObject({
      status: 400,
      body: { code: 'code_invalid', detail: 'Code not valid or expired' },
    });
  });

  test('a code works once, even when sent five times at once', async () => {
    const email = generateEmail();
    const code = await obtainCode(email);
    expect(await collectStatuses(5, () => verifyCode(email, code))).toEqual([
      200, 400, 400, 400, 400,
    ]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('a code that is %i ms old gives %i', async (ageMs, expectedStatus) => {
    const email = generateEmail();
    const code = await obtainCode(email);
    server.clock.advanceTime(ageMs);
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test('only the newest three codes work', async () => {
    const email = generateEmail();
    const codes = [];
    for (let count = 0; count < 4; count++) codes.push(await obtainCode(email));
    const responses = await Promise.all(
      codes.map((code) => verifyCode(email, code)),
    );
    expect(responses.map((response) => response.status)).toEqual([
      400, 200, 200, 200,
    ]);
  });

  test("a code does not work for another person's address", async () => {
    const code = await obtainCode(generateEmail());
    expect((await verifyCode(generateEmail(), code)).status).toBe(400);
  });

  test('spaces in a pasted code are ignored', async () => {
    const email = generateEmail();
    const code = await obtainCode(email);
    expect(
      (await verifyCode(email, ` ${code.slice(0, 4)} ${code.slice(4)}\n`))
        .status,
    ).toBe(200);
  });

  test('an address is trimmed and compared without case', async () => {
    const email = generateEmail();
    expect(
      (await verifyCode(` ${email.toUpperCase()} `, await obtainCode(email)))
        .status,
    ).toBe(200);
  });

  test('a known and an unknown address get the same response', async () => {
    const known = await requestCode((await createUser(server)).email);
    const unknown = await requestCode(generateEmail());
    expect([known.status, known.body]).toEqual([204, unknown.body]);
    expect(unknown.status).toBe(204);
  });

  test('neither the code nor the token is stored', async () => {
    const email = generateEmail();
    const code = await obtainCode(email);
    const { token } = (await verifyCode(email, code)).body;
    const codeRows = await server.db
      .selectFrom('signInCodes')
      .select('codeHash as hash')
      .execute();
    const sessionRows = await server.db
      .selectFrom('sessions')
      .select('tokenHash as hash')
      .execute();
    const storedBytes = Buffer.concat(
      [...codeRows, ...sessionRows].map((row) => row.hash),
    );
    expect(
      [code, token, Buffer.from(token, 'base64url')].filter((secret) =>
        storedBytes.includes(secret),
      ),
    ).toEqual([]);
  });

  test('a mail outage gives 503', async () => {
    server.mail.isAvailable = false;
    onTestFinished(() => {
      server.mail.isAvailable = true;
    });
    expect(await requestCode(generateEmail())).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  test('an address that the mail server defers gives 503', async () => {
    const email = generateEmail();
    server.mail.rejections.set(email, 451);
    expect((await requestCode(email)).status).toBe(503);
  });

  test('an address that the mail server rejects gives an error on the email field', async () => {
    const email = generateEmail();
    server.mail.rejections.set(email, 550);
    expect(await requestCode(email)).toMatchObject({
      status: 400,
      body: { errors: { email: expect.any(String) } },
    });
  });
});

describe('rate limits', () => {
  test('one client gets five codes for an address', async () => {
    const email = generateEmail();
    expect(await collectStatuses(6, () => requestCode(email))).toEqual([
      204, 204, 204, 204, 204, 429,
    ]);
  });

  test('the code limit resets after 15 minutes', async () => {
    const email = generateEmail();
    await collectStatuses(5, () => requestCode(email));
    expect((await requestCode(email)).headers.get('retry-after')).toBe('900');
    server.clock.advanceTime(15 * MINUTE_MS);
    expect((await requestCode(email)).status).toBe(204);
  });

  test('after ten wrong codes a new, correct code is rejected too', async () => {
    const email = generateEmail();
    expect(await collectStatuses(10, () => verifyCode(email, 'wrong'))).toEqual(
      Array(10).fill(400),
    );
    expect((await verifyCode(email, await obtainCode(email))).status).toBe(429);
  });

  test('a third party on another network cannot lock a user out', async () => {
    const email = generateEmail();
    await collectStatuses(60, () => requestCode(email, '192.0.2.66'));
    await collectStatuses(110, () => verifyCode(email, 'wrong', '192.0.2.66'));
    expect((await verifyCode(email, await obtainCode(email))).status).toBe(200);
  });

  test('an address gets 100 wrong codes across all networks', async () => {
    const email = generateEmail();
    const statuses = await collectStatuses(101, (index) =>
      verifyCode(email, 'wrong', `198.51.100.${index}`),
    );
    expect(statuses).toEqual([...Array(100).fill(400), 429]);
  });

  test('the addresses of one IPv6 /64 count as one client', async () => {
    const email = generateEmail();
    for (const suffix of [1, 2, 3, 4, 5])
      await requestCode(email, `2001:db8::${suffix}`);
    expect((await requestCode(email, '2001:db8::6')).status).toBe(429);
  });

  test('one network gets 600 sign-in requests', async () => {
    for (let batch = 0; batch < 12; batch++) {
      expect(
        await collectStatuses(50, () =>
          verifyCode(generateEmail(), 'wrong', '203.0.113.9'),
        ),
      ).not.toContain(429);
    }
    expect((await requestCode(generateEmail(), '203.0.113.9')).status).toBe(
      429,
    );
  });
});
