import { EMPTY_RECORD, EMPTY_WARDROBE, nicknameKey, Refusal } from '@danchu/domain';
import { requireOwnPhotos } from '../../core/caller';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { releasePhotos } from '../photos/removal';
import { listInDirectory } from '../wardrobes/directory';
import { requireAvailableEmail } from './authUsers';
import { inheritFormerAccounts } from './formerAccounts';

async function claimNickname(tx: Tx, userId: string, nickname: string) {
  const key = nicknameKey(nickname);
  const claim = await tx.find('nicknames', key);
  if (claim && claim.userId !== userId) throw new Refusal('nickname_taken', { field: 'nickname' });
  tx.set('nicknames', key, { userId });
}

export const createProfile: Handler<'account', 'createProfile'> = async (
  ctx,
  { uid: id },
  { nickname, locale },
) => {
  const email = await requireAvailableEmail(ctx, id);
  await transact(ctx, async (tx) => {
    const [user, departure] = await Promise.all([tx.find('users', id), tx.find('departures', id)]);
    if (departure) throw new Refusal('sign_in_required');
    if (user) return;

    await claimNickname(tx, id, nickname);
    tx.create('users', id, {
      id,
      authId: id,
      nickname,
      avatarKey: null,
      role: 'member',
      bio: '',
      followerCount: 0,
      createdAt: tx.now,
      verified: null,
      record: EMPTY_RECORD,
      wardrobe: EMPTY_WARDROBE,
    });
    tx.create('accounts', id, {
      id,
      email,
      locale,
      termsAcceptedAt: tx.now,
      silencedTopics: [],
      followedIds: [],
      blockedIds: [],
    });
    await inheritFormerAccounts(tx, id, email);
  });
};

export const changeNickname: Handler<'account', 'changeNickname'> = (ctx, { id }, { nickname }) =>
  transact(ctx, async (tx) => {
    const user = await tx.get('users', id);
    await claimNickname(tx, id, nickname);
    const formerKey = nicknameKey(user.nickname);
    if (formerKey !== nicknameKey(nickname)) tx.delete('nicknames', formerKey);
    tx.update('users', id, { nickname });
    listInDirectory(tx, { ...user, nickname });
  });

export const changeAvatar: Handler<'account', 'changeAvatar'> = (ctx, { id }, { avatarKey }) =>
  transact(ctx, async (tx) => {
    const user = await tx.get('users', id);
    requireOwnPhotos(user, [avatarKey]);
    tx.update('users', id, { avatarKey });
    releasePhotos(tx, [user.avatarKey], [avatarKey]);
  });
