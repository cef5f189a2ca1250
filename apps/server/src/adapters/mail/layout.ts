import type { Brand } from '@airline/domain/airline';
import type { Language } from '@airline/domain/language';
import type { Mail } from './mailer.ts';

const QUESTIONS: Record<Language, string> = { en: 'Questions?', nb: 'Spørsmål?' };
const FONT = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const MUTED = '#55627a';
const LINE = '#e1e6ee';

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`).replace(/\r?\n/g, '<br>');
}

function footer({ language }: Mail, { name, contact }: Brand): string {
  return `${QUESTIONS[language]} ${name} · ${contact.phone} · ${contact.email}`;
}

export function mailText(mail: Mail, brand: Brand): string {
  const blocks = [
    mail.heading,
    ...mail.paragraphs,
    mail.code,
    mail.rows?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    mail.button && `${mail.button.label}:\n${mail.button.url}`,
    mail.note,
    footer(mail, brand),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

function rowsHtml(rows: NonNullable<Mail['rows']>): string {
  const cell = `padding:10px 0;border-top:1px solid ${LINE};vertical-align:top`;
  const lines = rows.map(
    ({ label, value, strong }) =>
      `<tr><th scope="row" align="left" style="${cell};${strong ? '' : `font-weight:400;color:${MUTED}`}">${escaped(label)}</th>` +
      `<td align="right" style="${cell};padding-left:16px;${strong ? 'font-weight:700' : ''}">${escaped(value)}</td></tr>`,
  );
  return `<table width="100%" cellspacing="0" style="margin:0 0 20px;font-size:15px">${lines.join('')}</table>`;
}

/** Tables and inline styles, because mail programs drop style sheets. It loads no image, so it tracks nobody. */
export function mailHtml(mail: Mail, brand: Brand): string {
  const { primary, accent } = brand.colors;
  const body = [
    `<h1 style="margin:0 0 16px;font-size:24px;line-height:1.25">${escaped(mail.heading)}</h1>`,
    ...mail.paragraphs.map((paragraph) => `<p style="margin:0 0 16px">${escaped(paragraph)}</p>`),
    mail.code &&
      `<p style="margin:0 0 20px;font-size:34px;font-weight:700;letter-spacing:6px">${escaped(mail.code)}</p>`,
    mail.rows && rowsHtml(mail.rows),
    mail.button &&
      `<p style="margin:24px 0"><a href="${escaped(mail.button.url)}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:${primary};color:#fff;font-weight:600;text-decoration:none">${escaped(mail.button.label)}</a></p>`,
    mail.note && `<p style="margin:0;font-size:14px;color:${MUTED}">${escaped(mail.note)}</p>`,
  ];
  return `<!doctype html>
<html lang="${mail.language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escaped(mail.subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#f2f4f8;font:16px/1.5 ${FONT};color:#101828">
<table role="presentation" align="center" width="100%" cellspacing="0" style="max-width:560px">
<tr><td style="padding:20px 28px;border-radius:16px 16px 0 0;border-bottom:4px solid ${accent};background:${primary};color:#fff;font-size:18px;font-weight:700">${escaped(brand.name)}</td></tr>
<tr><td style="padding:28px;border-radius:0 0 16px 16px;background:#fff;overflow-wrap:anywhere">
${body.filter(Boolean).join('\n')}
</td></tr>
<tr><td style="padding:16px 28px;font-size:13px;color:${MUTED}">${escaped(footer(mail, brand))}</td></tr>
</table>
</body>
</html>
`;
}
