import { formatNumber, formatWon, type Locale } from '@danchu/domain';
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

function selectPluralForm(phrase: Phrase, count: Values[string] | undefined): string {
  if (typeof phrase === 'string') return phrase;
  if (count === 0) return phrase.zero ?? phrase.other;
  if (count === 1) return phrase.one ?? phrase.other;
  return phrase.other;
}

function show(name: string, value: string | number | undefined, locale: Locale): string {
  if (typeof value !== 'number') return value ?? '';
  if (name.endsWith('Won')) return formatWon(value, locale);
  return name === 'count' ? formatNumber(value) : String(value);
}

function translator<Key extends string>(phrases: Phrases<Key>, locale: Locale): Translate<Key> {
  // A key that is built from a newer server's data may have no phrase, and is then shown as it is.
  // Replacing in one pass leaves a placeholder that a member typed into a value unfilled.
  return (key, values = {}) =>
    selectPluralForm(phrases[locale][key] ?? key, values.count).replace(
      PLACEHOLDER,
      (_match, name: string) => show(name, values[name], locale),
    );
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
