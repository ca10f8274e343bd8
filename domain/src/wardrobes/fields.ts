import * as v from 'valibot';
import { problem } from '../calls/refusals';
import { countCharacters, lineField, normalizeNumericInput } from '../fields';
import { MAX_STYLE_TAGS } from './documents';

const MAX_TAG_LENGTH = 16;
const HEIGHT_CM = { min: 100, max: 230 };

function splitTags(typed: string): string[] {
  const tags = typed.split(/[,，、#＃]/).map((tag) => tag.trim());
  const folded = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, index) => tag !== '' && folded.indexOf(tag.toLowerCase()) === index);
}

/** A list, or one line such as `미니멀, 90s` or `#미니멀 #90s`. */
export const styleTagsField = v.pipe(
  v.union([v.string(), v.array(v.string())], problem('required')),
  v.transform((typed) => [typed].flat().join(',')),
  lineField({ min: 0, max: 120 }),
  v.transform(splitTags),
  v.maxLength(MAX_STYLE_TAGS, problem('too_many_tags', { max: MAX_STYLE_TAGS })),
  v.check(
    (tags) => tags.every((tag) => countCharacters(tag) <= MAX_TAG_LENGTH),
    problem('tag_too_long', { max: MAX_TAG_LENGTH }),
  ),
);

const TYPED_HEIGHT = /^(\d{3}(?:\.\d)?) ?(?:cm|센티|센치)?$/i;

function parseHeight(typed: string | number | null): number | null {
  const text = normalizeNumericInput(typed ?? '');
  return text === '' ? null : Math.round(Number(TYPED_HEIGHT.exec(text)?.[1]));
}

/** Whole centimetres from `168`, `168cm` or `167.5`; null when left empty. */
export const heightField = v.pipe(
  v.nullable(v.union([v.string(), v.number()], problem('invalid_height', HEIGHT_CM))),
  v.transform(parseHeight),
  v.check(
    (height) => height === null || (height >= HEIGHT_CM.min && height <= HEIGHT_CM.max),
    problem('invalid_height', HEIGHT_CM),
  ),
);
