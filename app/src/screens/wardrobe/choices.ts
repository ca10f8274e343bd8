import { CATEGORIES, type Item } from '@danchu/domain';
import type { RailFilters } from '../../api/queries/wardrobes';

const LETTER_SIZES = ['xxs', 'xs', 's', 'm', 'l', 'xl', 'xxl', 'xxxl', 'free'];

/** Letters from small to large, then figures, then the rest. */
function rankOf(sizeKey: string): number {
  const letter = LETTER_SIZES.indexOf(sizeKey);
  if (letter >= 0) return letter - LETTER_SIZES.length;
  return Number.isFinite(Number(sizeKey)) ? Number(sizeKey) : Number.MAX_SAFE_INTEGER;
}

/** The chips worth offering for the pieces loaded so far. A chosen one stays, so it can be cleared. */
export function choicesAmong(
  pieces: Pick<Item, 'category' | 'sizeKey'>[],
  hasMore: boolean,
  chosen: Omit<RailFilters, 'sort'>,
) {
  const known = [...pieces, chosen];
  const categories = CATEGORIES.filter(
    (category) => hasMore || known.some((each) => each.category === category),
  );
  const sizeKeys = [...new Set(known.flatMap(({ sizeKey }) => sizeKey || []))]
    .sort()
    .sort((a, b) => rankOf(a) - rankOf(b));
  return {
    categories: categories.length > 1 || chosen.category ? categories : [],
    sizeKeys: sizeKeys.length > 1 || hasMore || chosen.sizeKey ? sizeKeys : [],
  };
}
