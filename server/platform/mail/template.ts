import escapeHtml from 'escape-html';
import type { MailMessage } from './mailer';

export interface MailSection {
  text: string;
  /** Large and bold, for a sign-in code. */
  emphasised?: boolean;
  link?: { label: string; url: string };
}

export interface MailContent {
  recipient: string;
  subject: string;
  sections: MailSection[];
}

function renderTextSection({ text, link }: MailSection): string {
  return link ? `${text}\n${link.label}: ${link.url}` : text;
}

function renderHtmlSection({ text, emphasised, link }: MailSection): string {
  const textStyle = emphasised
    ? 'font-size:32px;font-weight:700;letter-spacing:4px'
    : 'font-size:16px;line-height:24px';
  const paragraph = `<p style="margin:16px 0;${textStyle}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`;
  if (!link) return paragraph;
  const buttonStyle =
    'display:inline-block;padding:12px 20px;border-radius:8px;background:#2563eb;color:#ffffff;font-weight:600;text-decoration:none';
  return `${paragraph}<p><a href="${escapeHtml(link.url)}" style="${buttonStyle}">${escapeHtml(link.label)}</a></p>`;
}

export function renderMail({
  recipient,
  subject,
  sections,
}: MailContent): MailMessage {
  const html = `<!doctype html>
<html lang="en-GB">
<body style="margin:0;padding:24px;background:#f9fafb;color:#111827;font-family:system-ui,sans-serif">
<div style="max-width:520px;margin:0 auto;padding:24px;border:1px solid #e5e7eb;border-radius:12px;background:#ffffff">
<p style="margin:0;color:#2563eb;font-size:20px;font-weight:700">Rotaloom</p>
${sections.map(renderHtmlSection).join('\n')}
</div>
</body>
</html>`;
  return {
    recipient,
    subject,
    text: `${sections.map(renderTextSection).join('\n\n')}\n`,
    html,
  };
}
