import type { PostalAddress } from '../fields';
import type { Locale } from '../locale';
import type { NoticeTopic } from '../notices';
import type { SellerRecord, VerifiedHandle } from '../trust';
import type { Wardrobe } from '../wardrobes';

export type Role = 'member' | 'influencer' | 'admin';

/** A member's public profile. Its id is the Auth uid. */
export interface User {
  id: string;
  authId: string;
  nickname: string;
  /** A media key, not an address, so that no profile can make phones fetch from a third party. */
  avatarKey: string | null;
  role: Role;
  bio: string;
  followerCount: number;
  createdAt: Date;
  verified: VerifiedHandle | null;
  record: SellerRecord;
  wardrobe: Wardrobe;
}

/** The private side of a member, under the same id. */
export interface Account {
  id: string;
  email: string;
  locale: Locale;
  termsAcceptedAt: Date;
  /** Topics that reach the in-app list but raise no push. */
  silencedTopics: NoticeTopic[];
  followedIds: string[];
  blockedIds: string[];
}

export interface Address extends PostalAddress {
  id: string;
  userId: string;
  isDefault: boolean;
}

export interface AccountCollections {
  users: User;
  accounts: Account;
  addresses: Address;
  nicknames: { userId: string };
}
