import escapeHtml from 'escape-html';

export interface Markup {
  html: string;
}

type Part = string | number | Markup | Part[];

function write(part: Part): string {
  if (Array.isArray(part)) return part.map(write).join('');
  return typeof part === 'object' ? part.html : escapeHtml(String(part));
}

/** A template of HTML in which every value stays text, unless it is markup itself. */
export const markup = (tags: TemplateStringsArray, ...parts: Part[]): Markup => ({
  html: tags.map((tag, index) => tag + write(parts[index] ?? '')).join(''),
});
