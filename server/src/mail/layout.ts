import escapeHtml from 'escape-html';
import type { Letter } from './letters';
import type { Mail } from './mailer';

// The app's light look. Mail programs drop style sheets, so each element carries its own style.
const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#F2F2F7;color:#11181C;font:16px/1.5 Inter,Helvetica,Arial,sans-serif',
  column: 'max-width:480px;margin:0 auto;overflow-wrap:break-word',
  brand: 'margin:0 0 12px;color:#AE3C0D;font-size:20px;font-weight:700',
  card: 'padding:24px;border-radius:16px;background:#FFFFFF',
  heading: 'margin:0;font-size:22px;line-height:1.3',
  paragraph: 'margin:12px 0 0',
  code: 'margin:20px 0 0;padding:16px 8px;border-radius:14px;background:#FCE9DF;color:#AE3C0D;font-size:28px;font-weight:700;letter-spacing:4px;text-align:center',
  item: 'margin:12px 0 0;padding:12px 16px;border-radius:14px;background:#F2F2F7',
  button:
    'display:block;margin:20px 0 0;padding:13px;border-radius:14px;background:#D2470B;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none',
  smallPrint: 'margin:16px 0 0;color:#5F6467;font-size:13px',
};

/** A line break in a name must not start a header, or a line that looks like ours. */
const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ');

const asHtml = (text: string) => escapeHtml(oneLine(text));

const paragraph = (style: keyof typeof STYLES, html: string) =>
  `<p style="${STYLES[style]}">${html}</p>`;

function htmlOf({ subject, paragraphs, code, items = [], smallPrint }: Letter, link?: string) {
  const card = [
    `<h1 style="${STYLES.heading}">${asHtml(subject)}</h1>`,
    ...paragraphs.map((text) => paragraph('paragraph', asHtml(text))),
    code && paragraph('code', asHtml(code)),
    ...items.map(({ title, text }) =>
      paragraph('item', `<strong>${asHtml(title)}</strong><br>${asHtml(text)}`),
    ),
    link && `<a href="${asHtml(link)}" style="${STYLES.button}">Open Tallyshift</a>`,
  ];
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${asHtml(subject)}</title></head>
<body style="${STYLES.page}"><div style="${STYLES.column}">
${paragraph('brand', 'Tallyshift')}
<div style="${STYLES.card}">${card.filter(Boolean).join('\n')}</div>
${paragraph('smallPrint', asHtml(smallPrint))}
</div></body>
</html>`;
}

const textOf = ({ paragraphs, code, items = [], smallPrint }: Letter, link?: string) =>
  [
    ...paragraphs,
    code,
    ...items.map(({ title, text }) => `- ${title}: ${text}`),
    link && `Open Tallyshift: ${link}`,
    smallPrint,
  ]
    .flatMap((line) => (line ? oneLine(line) : []))
    .join('\n\n');

export function layOut(letter: Letter, publicUrl: string | undefined): Mail {
  const link = letter.opensApp ? publicUrl : undefined;
  return {
    to: letter.to,
    subject: oneLine(letter.subject),
    text: textOf(letter, link),
    html: htmlOf(letter, link),
  };
}
