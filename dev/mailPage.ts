import { once } from 'node:events';
import { createServer } from 'node:http';
import type { MailMessage } from '@rotaloom/server/platform/mail/mailer';
import escapeHtml from 'escape-html';
import type { MailCatcher } from './mailCatcher';
import { LOOPBACK_ADDRESS } from './network';

const MAX_SHOWN_MESSAGES = 100;

const STYLES = `
  body { max-width: 680px; margin: 0 auto; padding: 20px; background: #f9fafb; color: #111827; font: 14px system-ui }
  article { margin: 12px 0; padding: 16px; border: 1px solid #e5e7eb; border-left: 4px solid #2563eb; border-radius: 12px; background: white }
  h2 { margin: 0 0 4px; font-size: 16px }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
  iframe { width: 100%; height: 420px; border: 0 }`;

function renderMessage({
  recipient,
  subject,
  text,
  html,
}: MailMessage): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>To ${escapeHtml(recipient)}
    <pre>${escapeHtml(text)}</pre>
    <details><summary>HTML version</summary>
      <iframe sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escapeHtml(`<base target="_blank">${html}`)}"></iframe>
    </details>
  </article>`;
}

function renderPage(messages: MailMessage[]): string {
  const articles = messages
    .slice(-MAX_SHOWN_MESSAGES)
    .reverse()
    .map(renderMessage)
    .join('');
  return `<!doctype html><html lang="en-GB"><title>Rotaloom mail</title><style>${STYLES}</style>
    <h1>Caught mail</h1><p>Newest first. <a href="/">Refresh</a></p>${articles || '<p>No mail yet.</p>'}</html>`;
}

/** Always on loopback, even with --lan, because it shows every sign-in code. */
export async function startMailPage(
  mail: MailCatcher,
  port: number,
): Promise<{ url: string; stop(): Promise<void> }> {
  const server = createServer((_request, response) => {
    response
      .setHeader('content-type', 'text/html; charset=utf-8')
      .end(renderPage(mail.messages));
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
