import { idOf, MAX_WINNERS } from '@danchu/domain';
import { documentOf, queryOf } from '../descriptions';

/** The most values that Firestore takes in one `in`. */
const MAX_IDS = 30;

export const drawById = (id: string) => documentOf('draws', id);

export const allDraws = queryOf('draws', { orderBy: [['closesAt', 'desc']], limit: 15 });

export const entryOf = (userId: string, drawId: string) =>
  documentOf('drawEntries', idOf(userId, drawId));

export const entriesAmong = (userId: string, drawIds: string[]) =>
  queryOf('drawEntries', {
    where: [
      ['userId', '==', userId],
      ['drawId', 'in', drawIds.slice(0, MAX_IDS)],
    ],
    limit: MAX_IDS,
  });

export const winnersOf = (drawId: string) =>
  queryOf('drawEntries', {
    where: [
      ['drawId', '==', drawId],
      ['won', '==', true],
    ],
    limit: MAX_WINNERS,
  });
