import { z } from 'zod';

/**
 * - `invalidRecipient`: no retry can deliver to this address.
 * - `deferred`: this message failed, and may succeed later.
 * - `unavailable`: the failure affects all mail.
 */
type SmtpFailure = 'invalidRecipient' | 'deferred' | 'unavailable';

// nodemailer's other error codes concern the connection, TLS or the login.
const messageErrorSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  command: z.enum(['RCPT TO', 'DATA', 'API']),
  responseCode: z.number().default(0),
  response: z.string().default(''),
});

// "Service closing" and "authentication required" can follow any command.
const SESSION_STATUSES = [421, 530];
// Servers report a missing relay permission at RCPT TO, although the operator can fix it.
const POLICY_RESPONSE = /\b5\.7\.\d+\b|\brelay(ing)? (not|denied|access)/i;

export function classifySmtpError(error: unknown): SmtpFailure {
  const { data } = messageErrorSchema.safeParse(error);
  if (!data || SESSION_STATUSES.includes(data.responseCode))
    return 'unavailable';
  const isRecipientInvalid =
    data.command === 'RCPT TO' &&
    data.responseCode >= 500 &&
    !POLICY_RESPONSE.test(data.response);
  return isRecipientInvalid ? 'invalidRecipient' : 'deferred';
}
