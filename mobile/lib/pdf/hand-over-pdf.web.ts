import { MARGIN_POINTS, type Printout } from './printout';

const ID = 'printout';

const pageStyle = (orientation: Printout['orientation']) => `
  @page { size: ${orientation}; margin: ${MARGIN_POINTS}pt; }
  @media screen { #${ID} { display: none; } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important; }
    body > :not(#${ID}) { display: none !important; }
  }`;

let printing: AbortController | undefined;

/** Opens the print dialog, with the printout in the app's place on paper. */
export async function handOverPdf({ name, orientation, html }: Printout) {
  printing?.abort();
  const { signal } = (printing = new AbortController());

  const style = document.createElement('style');
  style.textContent = pageStyle(orientation);
  const paper = document.createElement('div');
  paper.id = ID;
  // A shadow root keeps the printout's style and the app's apart.
  paper.attachShadow({ mode: 'closed' }).innerHTML = html;
  document.body.append(style, paper);
  // "Save as PDF" names the file after the title.
  const { title } = document;
  document.title = name;

  signal.onabort = () => {
    style.remove();
    paper.remove();
    if (document.title === name) document.title = title;
  };
  // It stays until the user is back in the app: a phone's dialog may draw it again after `afterprint`.
  for (const event of ['pointerdown', 'keydown', 'popstate'])
    window.addEventListener(event, () => printing?.abort(), { capture: true, signal });
  window.print();
}
