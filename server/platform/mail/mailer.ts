import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Settings } from '../settings';

const LOOPBACK_HOST = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/i;
const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Sends over shared connections, behind any mail already waiting for one. */
  sendPooled(message: MailMessage): Promise<void>;
  /** Sends over a new connection, so that it waits behind nothing. */
  sendImmediately(message: MailMessage): Promise<void>;
  close(): void;
}

const smtpErrorSchema = z.object({
  command: z.string(),
  responseCode: z.number(),
});

/** The SMTP status with which the server rejected this one message, or null if the failure affects all mail. */
export function getRejectionStatus(error: unknown): number | null {
  const { data } = smtpErrorSchema.safeParse(error);
  return data && ['RCPT TO', 'DATA'].includes(data.command)
    ? data.responseCode
    : null;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const isLoopback = LOOPBACK_HOST.test(new URL(SMTP_URL).hostname);
  const options = {
    url: SMTP_URL,
    requireTLS: !isLoopback,
    // A local relay usually has a self-signed certificate, and its traffic never leaves the machine.
    ignoreTLS: isLoopback,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 6 * SMTP_TIMEOUT_MS,
  };
  const pooledTransport = createTransport(
    { ...options, pool: true, maxRequeues: 0 },
    { from: MAIL_FROM },
  );
  const directTransport = createTransport(options, { from: MAIL_FROM });
  return {
    async sendPooled({ recipient, subject, text, html }) {
      await pooledTransport.sendMail({ to: recipient, subject, text, html });
    },
    async sendImmediately({ recipient, subject, text, html }) {
      await directTransport.sendMail({ to: recipient, subject, text, html });
    },
    close: () => pooledTransport.close(),
  };
}
