import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

const LOOPBACK_HOST = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/i;
const SMTP_TIMEOUT_MS = 10_000;
export const SMTP_CONNECTION_COUNT = 5;

export interface MailMessage {
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Sends over shared connections. `id` becomes the Message-ID, so that a mailbox can drop a repeat. */
  sendPooled(message: MailMessage & { id: string }): Promise<void>;
  /** Sends over a new connection, so that it waits behind nothing. */
  sendImmediately(message: MailMessage): Promise<void>;
  close(): void;
}

export function createMailer({
  SMTP_URL,
  MAIL_FROM,
  PUBLIC_URL,
}: Settings): Mailer {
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
    {
      ...options,
      pool: true,
      maxConnections: SMTP_CONNECTION_COUNT,
      maxRequeues: 0,
    },
    { from: MAIL_FROM },
  );
  const directTransport = createTransport(options, { from: MAIL_FROM });
  const { hostname } = new URL(PUBLIC_URL);
  return {
    async sendPooled({ id, recipient, subject, text, html }) {
      await pooledTransport.sendMail({
        messageId: `<${id}@${hostname}>`,
        to: recipient,
        subject,
        text,
        html,
      });
    },
    async sendImmediately({ recipient, subject, text, html }) {
      await directTransport.sendMail({ to: recipient, subject, text, html });
    },
    close: () => pooledTransport.close(),
  };
}
