import { MAX_QUERY_LIMIT } from '@danchu/domain';
import { countOf, queryOf } from '../descriptions';
import { countOn, piecesOn, type Rail } from './wardrobes';

/** A wardrobe's public rails, and the one that only its owner sees. */
export type OwnRail = Rail | 'hidden';

const hiddenBy = (sellerId: string) =>
  [
    ['listed', '==', false],
    ['sellerId', '==', sellerId],
  ] as const;

export const ownListings = (sellerId: string, rail: OwnRail) =>
  rail === 'hidden'
    ? queryOf('items', { where: hiddenBy(sellerId), orderBy: [['listedAt', 'desc']], limit: 24 })
    : piecesOn(sellerId, rail, { category: null, sizeKey: null, sort: 'newest' });

export const ownListingCount = (sellerId: string, rail: OwnRail) =>
  rail === 'hidden'
    ? countOf('items', { where: hiddenBy(sellerId), limit: MAX_QUERY_LIMIT })
    : countOn(sellerId, rail);
