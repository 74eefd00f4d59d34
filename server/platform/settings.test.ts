import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const requiredVariables = {
  DATABASE_URL: 'postgres://localhost/rotaloom',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Rotaloom <rota@rotaloom.test>',
  PUBLIC_URL: 'https://rotaloom.test/',
  SECRET_KEY: 'k'.repeat(32),
  FILES_URL: 'file:///srv/files',
};

test('optional settings default to loopback and port 3000', () => {
  expect(parseSettings(requiredVariables)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: ['loopback'],
  });
});

test('a trailing slash is removed from PUBLIC_URL', () => {
  expect(parseSettings(requiredVariables).PUBLIC_URL).toBe(
    'https://rotaloom.test',
  );
});

test.each(Object.keys(requiredVariables))(
  'a blank %s gives one line that names it',
  (name) => {
    expect(() => parseSettings({ ...requiredVariables, [name]: ' ' })).toThrow(
      new RegExp(`^${name} [^\\n]+$`),
    );
  },
);

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['SMTP_URL', 'http://localhost'],
  ['MAIL_FROM', 'nobody'],
  ['PUBLIC_URL', 'rotaloom.test'],
  ['SECRET_KEY', 'k'.repeat(31)],
  ['FILES_URL', '/srv/files'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'everyone'],
])('%s=%s gives one line that names it', (name, value) => {
  expect(() => parseSettings({ ...requiredVariables, [name]: value })).toThrow(
    new RegExp(`^${name} [^\\n]+$`),
  );
});
