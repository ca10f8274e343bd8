import type { Locale } from '@danchu/domain';
import { html } from './html';
import { page } from './layout';

const NAMES = { google: 'Google', apple: 'Apple' };

const TEXT = {
  ko: {
    title: (provider: string) => `${provider} 테스트 로그인`,
    note: '개발용 로그인 화면이에요. 어떤 주소든 인증된 것으로 처리해요.',
    email: '이메일 주소',
    proceed: '계속',
    cancel: '취소',
  },
  en: {
    title: (provider: string) => `Test sign-in for ${provider}`,
    note: 'This page stands in for the provider. It treats any address as verified.',
    email: 'E-mail address',
    proceed: 'Continue',
    cancel: 'Cancel',
  },
};

export function providerPage(provider: keyof typeof NAMES, locale: Locale, cancelUrl: string) {
  const text = TEXT[locale];
  const title = text.title(NAMES[provider]);
  return page(
    title,
    locale,
    html`<main class="narrow stack">
      <h1>${title}</h1>
      <p class="muted">${text.note}</p>
      <form method="post" class="stack">
        <label for="email">${text.email}</label>
        <input id="email" name="email" type="email" required autofocus />
        <button class="large primary">${text.proceed}</button>
      </form>
      <a class="button plain" href="${cancelUrl}">${text.cancel}</a>
    </main>`,
  );
}
