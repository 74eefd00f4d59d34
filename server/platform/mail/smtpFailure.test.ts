import { expect, test } from 'vitest';
import { classifySmtpError } from './smtpFailure';

test.each([
  [
    'RCPT TO',
    '550 5.1.1 User unknown in relay recipient table',
    'invalidRecipient',
  ],
  ['RCPT TO', '450 4.2.0 Greylisted', 'deferred'],
  ['RCPT TO', '554 5.7.1 Relay access denied', 'deferred'],
  ['RCPT TO', '550 relay not permitted', 'deferred'],
  ['DATA', '554 Message rejected: sender is not verified', 'deferred'],
  ['RCPT TO', '421 4.3.2 Service shutting down', 'unavailable'],
  ['RCPT TO', '530 Authentication required', 'unavailable'],
  ['MAIL FROM', '550 Sender rejected', 'unavailable'],
])('%s with the response "%s" is %s', (command, response, expected) => {
  const error = {
    code: 'EENVELOPE',
    command,
    response,
    responseCode: parseInt(response),
  };
  expect(classifySmtpError(error)).toBe(expected);
});

test('a connection timeout is unavailable', () => {
  expect(classifySmtpError({ code: 'ETIMEDOUT', command: 'CONN' })).toBe(
    'unavailable',
  );
});
