import { formatWon } from '@danchu/domain';
import { FAULT_NAMES, FAULTS } from '../../standIns/gateway/faults';
import type { StandInGateway } from '../../standIns/gateway/gateway';
import { MISMATCH_ENDING } from '../../standIns/gateway/holderCheck';
import { html } from './html';
import { panel, postButton, row, rowsOr } from './parts';

const PAYMENTS_SHOWN = 6;

export function paymentsPanel(gateway: StandInGateway) {
  const totals = Object.entries(gateway.books()).map(([kind, movements]) => {
    const sum = movements.reduce((total, { amount }) => total + amount, 0);
    return html`<p class="inset total">${kind}<strong>${formatWon(sum, 'en')}</strong></p>`;
  });
  const latest = gateway.records.payments.slice(-PAYMENTS_SHOWN).reverse();
  const rows = latest.map(({ id, title, amount, status: { state } }) =>
    row(
      title,
      formatWon(amount, 'en'),
      state === 'open'
        ? html`<a class="button" href="/pay/${id}">Open pay page</a>`
        : html`<span class="tag ${state}">${state}</span>`,
    ),
  );
  return panel(
    'payments',
    'Payments',
    html`<div class="wrap">${totals}</div>
      ${rowsOr('No one has tapped Pay yet.', rows)}`,
  );
}

export function faultsPanel({ faults, records }: StandInGateway) {
  const pending = records.outgoing.filter(({ outcome }) => outcome.state === 'pending');
  const switches = FAULT_NAMES.map((fault) => {
    const isOn = faults.has(fault);
    return html`<form method="post" action="/gateway/faults">
      <input type="hidden" name="fault" value="${fault}" />
      <input type="hidden" name="turn" value="${isOn ? 'off' : 'on'}" />
      <button id="${fault}" role="switch" aria-checked="${isOn}">${FAULTS[fault]}</button>
    </form>`;
  });
  return panel(
    'faults',
    'Gateway faults',
    html`<div>${switches}</div>
      <div class="wrap">
        ${postButton(`Finish pending (${pending.length})`, '/gateway/finish-pending')}
        ${postButton(`Release webhooks (${records.lateEvents.length})`, '/gateway/release-webhooks')}
      </div>
      <p class="muted">A bank account whose number ends in ${MISMATCH_ENDING} fails its check.</p>`,
  );
}
