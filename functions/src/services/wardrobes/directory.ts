import { type User } from '@danchu/domain';
import { nameKeysOf, readNameQuery } from '@danchu/domain/src/indexing';
import { FieldPath } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import type { Tx } from '../../core/transaction';

const PAGE_SIZE = 20;
const MAX_READS = 200;

/** Call it with the values as they will be, in each change to a nickname or a verified handle. */
export function listInDirectory(tx: Tx, user: Pick<User, 'id' | 'nickname' | 'verified'>) {
  tx.update('users', user.id, { 'wardrobe.nameKeys': nameKeysOf(user) });
}

const cursorAt = ({ followerCount, id }: User) => `${followerCount}:${id}`;

function candidates({ db }: Context, key: string, cursor: string | null) {
  const all = db
    .collection('users')
    .where('role', '==', 'influencer')
    .orderBy('followerCount', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const named = key ? all.where('wardrobe.nameKeys', 'array-contains', key) : all;
  if (!cursor) return named;
  const [followerCount, id] = cursor.split(':');
  return named.startAfter(Number(followerCount), id);
}

export const findInfluencers: Handler<'wardrobes', 'findInfluencers'> = async (ctx, _, input) => {
  const { key, matches } = readNameQuery(input.text);
  const influencers: User[] = [];
  let reads = 0;
  for await (const page of ctx.db.pages(candidates(ctx, key, input.cursor), PAGE_SIZE)) {
    for (const user of page.map((row) => row.data())) {
      if (matches(user) && !user.record.suspended) influencers.push(user);
      reads += 1;
      if (influencers.length === PAGE_SIZE || reads === MAX_READS)
        return { influencers, cursor: cursorAt(user) };
    }
  }
  return { influencers, cursor: null };
};
