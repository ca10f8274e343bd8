import * as v from 'valibot';
import { problem } from '../calls/refusals';
import {
  choiceField,
  lineField,
  MAX_PHOTOS,
  mediaKeyField,
  normalizeNumericInput,
  paragraphsField,
  photoKeysField,
  priceField,
  shippingFeeField,
} from '../fields';
import { CATEGORIES, CONDITIONS, ERAS, MEASUREMENTS, PHOTO_MARKS } from './documents';

export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_STORY_LENGTH = 200;
export const MAX_BRAND_LENGTH = 40;
export const MAX_SIZE_LENGTH = 20;

const optionalLine = (max: number) => v.nullish(lineField({ min: 0, max }), '');

/** A figure as people type it, with or without its unit. Null when left empty. */
const optionalFigure = (form: RegExp, min: number, max: number, message: string) =>
  v.pipe(
    v.nullish(v.union([v.string(), v.number()], message), ''),
    v.transform(normalizeNumericInput),
    v.transform((typed) =>
      typed === '' ? null : Number(form.exec(typed)?.[1]?.replace(',', '.')),
    ),
    v.check((figure) => figure === null || (figure >= min && figure <= max), message),
  );

const yearField = optionalFigure(/^(\d{4}) ?년?$/, 1900, 2199, problem('invalid_year'));

// In some regions the decimal keypad on iOS has a comma and no point.
const centimetresField = optionalFigure(
  /^(\d+(?:[.,]\d{1,2})?) ?(?:cm|센티|센치)?$/i,
  0.1,
  300,
  problem('invalid_measurement'),
);

const evidenceSchema = v.object({
  markedPhotos: v.nullish(
    v.pipe(
      v.array(v.object({ key: mediaKeyField, mark: choiceField(PHOTO_MARKS) })),
      v.maxLength(MAX_PHOTOS, problem('too_many_photos', { max: MAX_PHOTOS })),
    ),
    [],
  ),
  boughtFrom: optionalLine(60),
  boughtYear: yearField,
  era: v.nullish(choiceField(ERAS), null),
  measurements: v.pipe(
    v.nullish(v.record(v.picklist(MEASUREMENTS), centimetresField), {}),
    v.transform((typed) => {
      const given: Partial<Record<keyof typeof typed, number>> = {};
      for (const name of MEASUREMENTS) {
        const centimetres = typed[name];
        if (centimetres) given[name] = centimetres;
      }
      return given;
    }),
  ),
  purchaseCountry: optionalLine(30),
  soldOutInShops: v.nullish(v.boolean(), false),
});

/** What the Sell form and the server both check. */
export const listingSchema = v.object({
  title: lineField({ max: MAX_TITLE_LENGTH }),
  description: v.nullish(paragraphsField({ min: 0, max: MAX_DESCRIPTION_LENGTH }), ''),
  category: choiceField(CATEGORIES),
  brand: lineField({ max: MAX_BRAND_LENGTH }),
  size: lineField({ max: MAX_SIZE_LENGTH }),
  condition: choiceField(CONDITIONS),
  price: priceField,
  shippingFee: shippingFeeField,
  photoKeys: photoKeysField({ min: 1 }),
  thumbnailKey: v.nullish(mediaKeyField, null),
  story: optionalLine(MAX_STORY_LENGTH),
  evidence: v.nullish(evidenceSchema, {}),
});
