import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { createDeployment } from './deployment';

const { variables, mail } = await createDeployment(afterAll);

test.each([
  [
    'a missing key',
    { SECRET_KEY: '' },
    /^SECRET_KEY must be 32 characters or more\n$/,
  ],
  [
    'an unknown database',
    {
      DATABASE_URL: variables.DATABASE_URL.replace('_temporary_', '_unknown_'),
    },
    /^DATABASE_URL does not answer: .*\n$/,
  ],
  [
    'a password that is not percent-encoded',
    { DATABASE_URL: 'postgres://rotaloom:p#ss@localhost/rotaloom' },
    /^DATABASE_URL is not a valid address: .*\n$/,
  ],
  [
    'a directory below a regular file',
    { FILES_URL: `${import.meta.url}/files` },
    /^FILES_URL is not a writable directory: .*\n$/,
  ],
  [
    'a port in use',
    { PORT: new URL(mail.url).port },
    /^HOST and PORT cannot be used: .*\n$/,
  ],
])(
  '%s stops npm start with one line',
  async (_description, overrides, expectedLine) => {
    await expect(
      promisify(execFile)('npm', ['start', '--silent'], {
        env: { ...process.env, ...variables, ...overrides },
      }),
    ).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(expectedLine),
    });
  },
);
