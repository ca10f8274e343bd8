import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import { problem } from '../calls/refusals';

/** Controls, direction overrides, zero-width spaces and halves of surrogate pairs. Joiners stay, for emoji. */
const UNPRINTABLE =
  /(?!\n)[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

/** Room for a family emoji in each place, so that stacked accents cannot bloat a document. */
const MAX_UNITS_PER_CHARACTER = 12;

/** Unicode's stream-safe limit is 30 in a row. Normalization is quadratic in the length of a run. */
const EXCESS_COMBINING_MARKS = /\p{M}{31}/u;

/** Excludes the Hangul fillers and joiners, which render as nothing. */
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const cleanParagraphs = (typed: string): string =>
  typed.replace(/\r\n?/g, '\n').replace(/\t/g, ' ').replace(UNPRINTABLE, '').trim();

const cleanLine = (typed: string): string => cleanParagraphs(typed).replace(/\s+/g, ' ');

/** Length as people count it: a Hangul syllable or an emoji is one. */
export const countCharacters = (text: string): number => countGraphemes(text);

interface Length {
  /** 1 unless given; 0 lets the field stay empty. */
  min?: number;
  max: number;
}

const textField = (clean: (typed: string) => string, { min = 1, max }: Length) => {
  const tooLong = problem('too_long', { max });
  const isSafeToNormalize = (text: string) =>
    text.length <= max * MAX_UNITS_PER_CHARACTER && !EXCESS_COMBINING_MARKS.test(text);
  return v.pipe(
    v.string(problem('required')),
    v.transform(clean),
    v.check((text) => min === 0 || VISIBLE_CHARACTER.test(text), problem('required')),
    v.check(isSafeToNormalize, tooLong),
    v.normalize('NFC'),
    v.check((text) => countCharacters(text) <= max, tooLong),
    v.check((text) => min <= 1 || countCharacters(text) >= min, problem('too_short', { min })),
  );
};

export const lineField = (length: Length) => textField(cleanLine, length);
export const paragraphsField = (length: Length) => textField(cleanParagraphs, length);

export const choiceField = <const Options extends readonly string[]>(options: Options) =>
  v.picklist(options, problem('required'));

/** Why an operator decided as they did; the people concerned read it. */
export const reasonField = paragraphsField({ max: 500 });
