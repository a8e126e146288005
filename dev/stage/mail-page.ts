import type { Mail } from '@tallyshift/server';
import escapeHtml from 'escape-html';
import { pageStart } from './page';

const shown = ({ to, subject, html }: Mail) => `
  <section class="phone">
    <header><div><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p></div></header>
    <iframe title="${escapeHtml(subject)}" srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>
  </section>`;

export const mailPage = (mails: Mail[]) => `${pageStart('Tallyshift’s outbox')}
  <header class="masthead">
    <img src="/dev/mark.svg" alt="" width="36" height="36" />
    <div>
      <h1>Outbox</h1>
      <p>What the server has mailed since it started, newest first. None of it is delivered.</p>
    </div>
    <a href="/dev/mail">Refresh</a>
  </header>
  <main>${mails.map(shown).reverse().join('') || '<p>No mail yet. Try “Forgot password?” in the app.</p>'}</main>
</html>`;
