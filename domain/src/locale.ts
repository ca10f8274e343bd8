export const LOCALES = ['ko', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

// `toLocaleString` builds a new formatter for each call, which on Hermes is a call into the OS.
const numberFormat = new Intl.NumberFormat('en-US');

/** `83,000`, in both languages. */
export const formatNumber = (value: number): string => numberFormat.format(value);

/** `83,000원` in Korean, `₩83,000` in English. */
export function formatWon(amount: number, locale: Locale): string {
  const sign = amount < 0 ? '−' : '';
  const figure = formatNumber(Math.abs(amount));
  return locale === 'ko' ? `${sign}${figure}원` : `${sign}₩${figure}`;
}
