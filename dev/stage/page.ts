import { palettes } from '../../mobile/constants/theme';
import { DEMO_LOGINS, DEMO_PASSWORD, RECORDER_PIN } from '../demo/logins';
import { PANES } from './panes';

const colours = Object.entries(palettes.dark).map(([name, colour]) => `--${name}: ${colour};`);

const panes = Object.entries(PANES).map(
  ([name, { title, hint }], index) => `
    <section class="${name}">
      <header>
        <span class="step">${index + 1}</span>
        <div><h2>${title}</h2><p>${hint}</p></div>
        <button value="${name}" title="Wipe this device and sign it in again">Reset</button>
      </header>
      <iframe name="${name}" title="${title}" src="/"></iframe>
    </section>`,
);

const facts = [
  ...DEMO_LOGINS.map(({ role, email }) => [role, email]),
  ['Password', DEMO_PASSWORD],
  ['Recorder PIN', RECORDER_PIN],
].map(([label, value]) => `<div><dt>${label}</dt><dd>${value}</dd></div>`);

export const pageStart = (title: string) => `<!doctype html>
<html lang="en" style="${colours.join(' ')}">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${title}</title>
  <link rel="icon" href="/dev/mark.svg" />
  <link rel="stylesheet" href="/dev/stage.css" />`;

export const stagePage = `${pageStart('Tallyshift, side by side')}
  <script type="module" src="/dev/reset-pane.js"></script>
  <header class="masthead">
    <img src="/dev/mark.svg" alt="" width="36" height="36" />
    <div>
      <h1>Tallyshift</h1>
      <p>Three devices on the real server. A relay between the frames stands in for NFC.</p>
    </div>
    <a href="/dev/mail" target="_blank">Outbox</a>
    <a href="/" target="_blank">Open the app on its own</a>
  </header>
  <main>${panes.join('')}</main>
  <footer><dl>${facts.join('')}</dl></footer>
</html>`;
