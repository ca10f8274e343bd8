import { html } from './html';
import { page } from './layout';

const TITLES = { terms: '이용약관 · Terms', privacy: '개인정보 처리방침 · Privacy policy' };

export const legalPage = (name: keyof typeof TITLES) =>
  page(
    TITLES[name],
    'ko',
    html`<main class="narrow stack">
      <h1>${TITLES[name]}</h1>
      <p>개발용 페이지예요. 배포한 앱은 설정에 적힌 운영사의 문서를 열어요.</p>
      <p lang="en">
        This page stands in for the operating company’s own document, whose address is a setting of
        the released app.
      </p>
    </main>`,
  );
