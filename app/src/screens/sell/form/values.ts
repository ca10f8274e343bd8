import {
  CATEGORIES,
  CONDITIONS,
  ERAS,
  listingOf,
  MEASUREMENTS,
  PHOTO_MARKS,
  type Listing,
  type listingSchema,
} from '@danchu/domain';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { isPending } from '../../../components/photos/uploads';
import { formats } from '../../../i18n/formats';

export type ListingValues = v.InferInput<typeof listingSchema>;

export interface SectionProps {
  control: Control<ListingValues>;
}

const USUAL_SHIPPING_FEE = '3,000';

const typed = (blank = '') =>
  v.nullish(v.pipe(v.union([v.string(), v.number()]), v.transform(String)), blank);

/** A listing at any stage of being written. What is missing starts blank. */
export const unfinishedSchema = v.object({
  // An upload that was under way did not outlive the app.
  photoKeys: v.optional(
    v.pipe(
      v.array(v.string()),
      v.filterItems((key) => !isPending(key)),
    ),
    [],
  ),
  category: v.optional(v.picklist(CATEGORIES)),
  title: typed(),
  brand: typed(),
  size: typed(),
  condition: v.optional(v.picklist(CONDITIONS)),
  description: typed(),
  price: typed(),
  shippingFee: typed(USUAL_SHIPPING_FEE),
  story: typed(),
  evidence: v.optional(
    v.object({
      markedPhotos: v.optional(
        v.array(v.object({ key: v.string(), mark: v.picklist(PHOTO_MARKS) })),
        [],
      ),
      boughtFrom: typed(),
      boughtYear: typed(),
      era: v.nullish(v.picklist(ERAS), null),
      measurements: v.optional(v.object(v.entriesFromList(MEASUREMENTS, typed())), {}),
      purchaseCountry: typed(),
      soldOutInShops: v.optional(v.boolean(), false),
    }),
    {},
  ),
});

export type Unfinished = v.InferOutput<typeof unfinishedSchema>;

export const BLANK: Unfinished = v.parse(unfinishedSchema, {});

export const valuesOf = (listing: Listing): Unfinished =>
  v.parse(unfinishedSchema, {
    ...listingOf(listing),
    price: formats.en.number(listing.price),
    shippingFee: formats.en.number(listing.shippingFee),
  });

/** What the pieces of one wardrobe tend to have in common. */
export const sharedValuesOf = ({
  category,
  size,
  condition,
  shippingFee,
}: ListingValues): Unfinished =>
  v.parse(unfinishedSchema, { category, size, condition, shippingFee });
