import { formatWon } from '@danchu/domain';
import type { BookedPayment } from '../../standIns/gateway/books';
import { html } from './html';
import { page } from './layout';

const TEXT = {
  ko: {
    title: '테스트 결제',
    method: '결제 수단',
    card: '테스트 카드',
    merchant: '가맹점',
    approve: '결제 승인',
    decline: '결제 거절',
    back: '단추로 돌아가기',
    note: '개발용 결제창이에요. 실제로 돈이 나가지 않아요.',
    approved: '이미 승인된 결제예요.',
  },
  en: {
    title: 'Test payment',
    method: 'Pay with',
    card: 'Test card',
    merchant: 'Merchant',
    approve: 'Approve payment',
    decline: 'Decline',
    back: 'Back to Danchu',
    note: 'This page stands in for the payment gateway. No real money moves.',
    approved: 'This payment has been approved.',
  },
};

export function payPage({ title, amount, locale, returnUrl, status }: BookedPayment) {
  const text = TEXT[locale];
  const choice =
    status.state === 'open'
      ? html`<form method="post" class="stack">
          <button class="large primary" name="outcome" value="approve">${text.approve}</button>
          <button class="large" name="outcome" value="decline">${text.decline}</button>
        </form>`
      : html`<p class="inset">${status.state === 'declined' ? status.message : text.approved}</p>`;

  return page(
    text.title,
    locale,
    html`<main class="narrow stack">
      <h1>${text.title}</h1>
      <div class="card stack">
        <p>${title}</p>
        <p class="figure">${formatWon(amount, locale)}</p>
        <dl>
          <div class="row">
            <dt>${text.merchant}</dt>
            <dd>Danchu</dd>
          </div>
          <div class="row">
            <dt>${text.method}</dt>
            <dd>${text.card} ···· 4242</dd>
          </div>
        </dl>
      </div>
      ${choice}
      <a class="button plain" href="${returnUrl}">${text.back}</a>
      <p class="muted centred">${text.note}</p>
    </main>`,
  );
}
