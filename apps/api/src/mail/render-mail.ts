import type { Language } from '@casita/contracts';
import escapeHtml from 'escape-html';

export interface MailText {
  subject: string;
  introduction: string;
  link?: { label: string; url: string };
  footer: string;
}

export interface MailContent extends MailText {
  language: Language;
  code: string;
}

export function renderPlainText({ introduction, code, link, footer }: MailContent): string {
  const linkParagraphs = link ? [`${link.label}:\n${link.url}`] : [];
  return `${[introduction, code, ...linkParagraphs, footer].join('\n\n')}\n`;
}

export function renderHtml({ language, introduction, code, link, footer }: MailContent): string {
  const button = link
    ? `<p><a href="${escapeHtml(link.url)}" style="display:inline-block;padding:14px 24px;border-radius:20px;background:#C9353B;color:#FFFFFF;font-weight:600;text-decoration:none">${escapeHtml(link.label)}</a></p>`
    : '';
  return `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;background:#FFF8F6;color:#111827;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:480px;margin:auto;padding:24px;border-radius:24px;background:#FFFFFF">
<h1 style="margin:0;color:#C9353B;font-size:24px">Casita</h1>
<p>${escapeHtml(introduction)}</p>
<p style="font:700 26px ui-monospace,monospace">${escapeHtml(code)}</p>
${button}
<p style="color:#6B7280;font-size:14px">${escapeHtml(footer)}</p>
</div>
</body>
</html>`;
}
