import type { PostalAddress } from '../fields';
import type { Locale } from '../locale';
import type { NoticeTopic } from '../notices';
import type { Holds } from '../orders';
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

export const MAX_ADDRESSES = 20;

export interface Address extends PostalAddress {
  id: string;
  userId: string;
  isDefault: boolean;
}

/** An address's latest code, under the hash of the address. No client can read it. */
export interface SignInCode {
  salt: string;
  hash: string;
  sentAt: Date;
  triesLeft: number;
  /** Those since the address last signed in. */
  requests: { madeAt: Date; clientKey?: string | null }[];
  /** Firestore's time-to-live removes it then, when its requests no longer count. */
  expiresAt: Date;
}

/** The tombstone of a deleted account, under its uid. Buy obeys it at once. */
export interface Departure {
  id: string;
  /** Whether the deletion covers the member's photos. Where it is missing, a sweep schedules their removal. */
  includesPhotos?: true;
  createdAt: Date;
}

/**
 * What a new account inherits from a deleted one with the same e-mail address, under the deleted
 * uid. It exists only while it can matter, and no client can read it.
 */
export interface FormerAccount {
  id: string;
  emailHash: string;
  /** The latest account that was created with the address. */
  successorId: string | null;
  usedCouponPromotionIds: string[];
  abandonedHolds: Holds['abandoned'];
  /** A suspension that was decided while the member had no account. */
  suspension: { reason: string; orderId: string | null; createdAt: Date } | null;
  /** When the sweep next checks whether it is still needed. */
  dueAt: Date;
}

export interface AccountCollections {
  users: User;
  accounts: Account;
  addresses: Address;
  nicknames: { userId: string };
  signInCodes: SignInCode;
  departures: Departure;
  formerAccounts: FormerAccount;
}
