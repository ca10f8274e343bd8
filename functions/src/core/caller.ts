import { Refusal, uploaderOf, type Access, type Role, type User } from '@danchu/domain';
import type { CallableRequest } from 'firebase-functions/https';
import type { Context } from './context';

/** What a verified ID token says. */
export interface Identity {
  uid: string;
}

/** firestore.rules has the same list. */
const REJECTED_PROVIDERS = ['password', 'anonymous'];

/**
 * A session that was opened with no proof of an e-mail address counts as signed out. Otherwise it
 * would gain the account once the address's owner signs in to the same Auth user with Google.
 */
export function getIdentity(auth: CallableRequest['auth']): Identity | null {
  if (!auth || REJECTED_PROVIDERS.includes(auth.token.firebase?.sign_in_provider)) return null;
  return { uid: auth.uid };
}

export type Caller<A extends Access> = A extends 'anyone'
  ? Identity | null
  : A extends 'signed_in'
    ? Identity
    : User;

const REQUIRED_ROLE: Partial<Record<Access, Role>> = {
  influencer: 'influencer',
  operator: 'admin',
};

/** The role comes from the profile, not the token, so that taking it away works at once. */
export async function admit(
  ctx: Context,
  access: Access,
  identity: Identity | null,
): Promise<Caller<Access>> {
  if (access === 'anyone') return identity;
  if (!identity) throw new Refusal('sign_in_required');
  if (access === 'signed_in') return identity;

  const user = await ctx.db.find('users', identity.uid);
  if (!user) throw new Refusal('profile_required');
  const role = REQUIRED_ROLE[access];
  if (role && user.role !== role) throw new Refusal('not_allowed');
  return user;
}

export function requireOwnPhotos(user: User, keys: (string | null)[]) {
  if (keys.some((key) => key !== null && uploaderOf(key) !== user.id))
    throw new Refusal('photo_not_yours');
}
