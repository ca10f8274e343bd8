import { formatWon, type Locale } from '@danchu/domain';
import { I18n } from 'i18n-js';
import { useLocale } from './locale';

/** The `count` value picks among a plural's forms. */
type Phrase = string | { zero?: string; one?: string; other: string };

export type Phrases<Key extends string> = Record<Locale, Record<Key, Phrase>>;

/** Values for `%{name}`. A number whose name ends in `Won` is shown as money. */
type Values = Record<string, string | number>;

export type Translate<Key extends string> = (key: Key, values?: Values) => string;

export interface Catalogue<Key extends string> {
  phrases: Phrases<Key>;
  in: Record<Locale, Translate<Key>>;
}

export const PLACEHOLDER = /%\{(\w+)\}/g;

const PLURAL_FORMS = ['zero', 'one'];

function show(name: string, value: string | number | undefined, locale: Locale): string {
  if (typeof value !== 'number') return value ?? '';
  if (name.endsWith('Won')) return formatWon(value, locale);
  return name === 'count' ? value.toLocaleString('en-US') : String(value);
}

function translator<Key extends string>(phrases: Phrases<Key>, locale: Locale): Translate<Key> {
  // Keys are flat, so a dot in one is no separator.
  const i18n = new I18n({ [locale]: phrases[locale] }, { locale, defaultSeparator: '/' });
  i18n.pluralization.register(locale, (_, count) => [PLURAL_FORMS[count] ?? 'other', 'other']);
  // One pass: the library's own would fill a placeholder that a member typed into a title.
  i18n.interpolate = (_, phrase, { values }) =>
    phrase.replace(PLACEHOLDER, (_match, name: string) => show(name, values[name], locale));
  return (key, values = {}) =>
    i18n.t(key, { values, count: typeof values.count === 'number' ? values.count : Infinity });
}

/** An area's words. English must have exactly the keys that Korean has. */
export const defineText = <Key extends string>(phrases: {
  ko: Record<Key, Phrase>;
  en: Record<NoInfer<Key>, Phrase>;
}): Catalogue<Key> => ({
  phrases,
  in: { ko: translator(phrases, 'ko'), en: translator(phrases, 'en') },
});

export const useText = <Key extends string>(catalogue: Catalogue<Key>): Translate<Key> =>
  catalogue.in[useLocale()];
