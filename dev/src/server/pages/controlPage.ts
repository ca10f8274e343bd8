import { DAY, MINUTE, SEOUL } from '@danchu/domain';
import type { Mail } from '@danchu/functions/integrations/mailer';
import type { Controls } from '../controls';
import { faultsPanel, paymentsPanel } from './gatewayPanels';
import { html } from './html';
import { page } from './layout';
import { parcelsPanel } from './parcelsPanel';
import { panel, postButton, rowsOr } from './parts';

const TITLE = 'Danchu stand-ins';
const MAILS_SHOWN = 12;

function clockPanel(now: Date) {
  const inSeoul = (style: Intl.DateTimeFormatOptions) =>
    now.toLocaleString('en-GB', { timeZone: SEOUL, ...style });
  return panel(
    'clock',
    'Clock',
    html`<p>
        <span class="figure">${inSeoul({ timeStyle: 'short' })}</span><br />
        ${inSeoul({ dateStyle: 'full' })}, in Seoul
      </p>
      <div class="wrap">
        ${postButton('+15 minutes', '/clock', { ahead: 15 * MINUTE })}
        ${postButton('+1 day', '/clock', { ahead: DAY })}
        ${postButton('+7 days', '/clock', { ahead: 7 * DAY })}
        ${postButton('Next business day', '/clock/next-business-day')}
      </div>
      <p class="muted">Holds end, orders confirm and payouts leave as the time passes.</p>`,
  );
}

function inboxPanel(mails: Mail[]) {
  const rows = mails.slice(0, MAILS_SHOWN).map(
    ({ to, subject, text }, index) =>
      html`<details ${index === 0 ? 'open' : ''}>
        <summary>${subject}<br /><span class="muted">${to}</span></summary>
        <p class="inset letter">${text}</p>
      </details>`,
  );
  return panel('inbox', 'Inbox', rowsOr('Sign-in codes and order news arrive here.', rows));
}

const startingPage = page(
  TITLE,
  'en',
  html`<meta http-equiv="refresh" content="2" />
    <main class="narrow"><h1>Starting…</h1></main>`,
);

export async function controlPage({ standIns, db, isReady }: Controls, appUrl: string) {
  if (!isReady) return startingPage;
  const { clock, inbox, gateway } = standIns;
  return page(
    TITLE,
    'en',
    html`<header class="wrap">
        <img src="/assets/button.svg" alt="" width="36" height="36" />
        <h1>${TITLE}</h1>
        <form method="post" action="/reset" data-ask="Erase everything and start again?">
          <button>Reset demo</button>
        </form>
        <form method="post" action="/market" target="_blank">
          <button>Open a market in 60 seconds</button>
        </form>
        <a class="button primary" href="${appUrl}" target="_blank">Open the app</a>
      </header>
      <main class="columns">
        <p id="failure" class="inset letter declined" role="alert" hidden></p>
        <div class="stack">${inboxPanel(inbox.mails)}</div>
        <div class="stack">
          ${clockPanel(clock.now())} ${await parcelsPanel(db)} ${paymentsPanel(gateway)}
        </div>
        <div class="stack">${faultsPanel(gateway)}</div>
      </main>
      <script type="module" src="/assets/controlPage.js"></script>`,
  );
}
