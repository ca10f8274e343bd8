import { html, type Markup } from './html';

/** A button that posts its fields to the stand-in server. */
export const postButton = (label: string, path: string, fields: object = {}) =>
  html`<form method="post" action="${path}">
    ${Object.entries(fields).map(
      ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
    )}
    <button>${label}</button>
  </form>`;

export const panel = (id: string, title: string, content: Markup) =>
  html`<section class="card stack" id="${id}" aria-label="${title}">
    <h2>${title}</h2>
    ${content}
  </section>`;

export const rowsOr = (whenEmpty: string, rows: Markup[]) =>
  rows.length > 0 ? html`<div>${rows}</div>` : html`<p class="inset">${whenEmpty}</p>`;

export const row = (title: string, detail: string, end: Markup) =>
  html`<div class="row">
    <p>${title}<br /><span class="muted">${detail}</span></p>
    ${end}
  </div>`;
