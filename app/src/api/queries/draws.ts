import { idOf, MAX_WINNERS } from '@danchu/domain';
import { documentOf, queryOf } from '../descriptions';

export const drawById = (id: string) => documentOf('draws', id);

export const allDraws = queryOf('draws', { orderBy: [['closesAt', 'desc']], limit: 15 });

export const entryOf = (userId: string, drawId: string) =>
  documentOf('drawEntries', idOf(userId, drawId));

export const winnersOf = (drawId: string) =>
  queryOf('drawEntries', {
    where: [
      ['drawId', '==', drawId],
      ['won', '==', true],
    ],
    limit: MAX_WINNERS,
  });
