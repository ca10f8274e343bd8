import { idOf, MAX_QUERY_LIMIT, type Category, type SearchSort } from '@danchu/domain';
import { countOf, documentOf, queryOf, type QueryDescription } from '../descriptions';

const LISTED = ['listed', '==', true] as const;

const ORDER_BY = {
  newest: ['listedAt', 'desc'],
  price_asc: ['price', 'asc'],
  price_desc: ['price', 'desc'],
} as const;

const ON_RAIL = {
  available: ['state', 'in', ['active', 'reserved']],
  sold: ['state', '==', 'sold'],
} as const;

export type Rail = keyof typeof ON_RAIL;

export interface RailFilters {
  category: Category | null;
  sizeKey: string | null;
  sort: SearchSort;
}

const onRail = (sellerId: string, rail: Rail) =>
  [LISTED, ['sellerId', '==', sellerId], ON_RAIL[rail]] as const;

export const piecesOn = (sellerId: string, rail: Rail, { category, sizeKey, sort }: RailFilters) =>
  queryOf('items', {
    where: [
      ...onRail(sellerId, rail),
      ...(category ? [['category', '==', category] as const] : []),
      ...(sizeKey ? [['sizeKey', '==', sizeKey] as const] : []),
    ],
    orderBy: [ORDER_BY[sort]],
    limit: 24,
  });

export const countOn = (sellerId: string, rail: Rail) =>
  countOf('items', { where: onRail(sellerId, rail), limit: MAX_QUERY_LIMIT });

export const piecesById = (ids: string[]) =>
  queryOf('items', { where: [LISTED, ['id', 'in', ids]], limit: ids.length });

/** Of up to 30 sellers. */
export const newestPiecesOf = (
  sellerIds: string[],
  range: Pick<QueryDescription, 'limit' | 'after' | 'through'>,
) =>
  queryOf('items', {
    where: [LISTED, ['sellerId', 'in', sellerIds]],
    orderBy: [ORDER_BY.newest],
    ...range,
  });

export const followOf = (followerId: string, influencerId: string) =>
  documentOf('follows', idOf(followerId, influencerId));

export const followsBy = (followerId: string) =>
  queryOf('follows', {
    where: [['followerId', '==', followerId]],
    orderBy: [['createdAt', 'desc']],
    limit: 10,
  });

export const mostFollowed = queryOf('users', {
  where: [['role', '==', 'influencer']],
  orderBy: [['followerCount', 'desc']],
  limit: 8,
});
