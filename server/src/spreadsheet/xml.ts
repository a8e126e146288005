import escapeHtml from 'escape-html';

export const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const SPREADSHEET = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;

// A spreadsheet reads _x0041_ as the letter A. That spells such an underscore, and what XML cannot hold.
export const literal = (text: string) =>
  escapeHtml(text)
    .replaceAll('\r', '&#13;')
    .replace(
      /_(?=x[0-9a-f]{4})|(?![\t\n\x7f-\x9f])[\p{Cc}\ufffe\uffff]/giu,
      (sign) => `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );

export const counted = (tag: string, items: string[]) =>
  `<${tag} count="${items.length}">${items.join('')}</${tag}>`;
