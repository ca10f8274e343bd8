export const LOCALES = ['ko', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** `83,000원` in Korean, `₩83,000` in English. */
export function formatWon(amount: number, locale: Locale): string {
  const sign = amount < 0 ? '−' : '';
  const figure = Math.abs(amount).toLocaleString('en-US');
  return locale === 'ko' ? `${sign}${figure}원` : `${sign}₩${figure}`;
}
