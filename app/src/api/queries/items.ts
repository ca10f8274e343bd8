import type { Category } from '@danchu/domain';
import { documentOf, queryOf } from '../descriptions';

export const itemById = (itemId: string) => documentOf('items', itemId);

export const newestIn = (category: Category, limit: number) =>
  queryOf('items', {
    where: [
      ['listed', '==', true],
      ['category', '==', category],
    ],
    orderBy: [['listedAt', 'desc']],
    limit,
  });

export const likeListOf = (userId: string) => documentOf('likeLists', userId);
