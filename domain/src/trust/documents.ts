import type { PlatformId, SocialProfile } from './handles';
import type { Report, ReportCase } from './reports';

export interface VerifiedHandle extends SocialProfile {
  verifiedAt: Date;
}

/** How an order went for its buyer. `late` covers an order that was never shipped. */
export type Experience = 'smooth' | 'late' | 'refunded';

/** What the server knows about a seller. It is public, and the same size after any number of orders. */
export interface SellerRecord {
  completedSales: number;
  distinctBuyers: number;
  shippedOnTime: number;
  shippedLate: number;
  neverShipped: number;
  /** An unshipped order refunds itself after a week, so this has seven keys at most. */
  parcelsByDaysToShip: Record<number, number>;
  disputeRefunds: number;
  firstSaleAt: Date | null;
  /** The latest different buyers, by how their last order went. */
  recentBuyers: Record<Experience, number>;
  /** Totals over the reviews that are shown. */
  reviews: { count: number; stars: number; asDescribed: number };
  payoutAccountVerified: boolean;
  /** Lets screens drop the seller's items before the job has hidden each one. */
  suspended: boolean;
  /** When the badge or a suspension last came or went. Open apps watch for it. */
  standingChangedAt?: Date;
}

export const EMPTY_RECORD: SellerRecord = {
  completedSales: 0,
  distinctBuyers: 0,
  shippedOnTime: 0,
  shippedLate: 0,
  neverShipped: 0,
  parcelsByDaysToShip: {},
  disputeRefunds: 0,
  firstSaleAt: null,
  recentBuyers: { smooth: 0, late: 0, refunded: 0 },
  reviews: { count: 0, stars: 0, asDescribed: 0 },
  payoutAccountVerified: false,
  suspended: false,
};

/** One seller's dealings with one buyer, under both ids. No client can read it. */
export interface Customer {
  sellerId: string;
  hasCompletedOrder?: true;
  /** Of the last order that counts for the Trusted seller mark. */
  experience?: Experience;
  endedAt?: Date;
}

/** Under its order's id. */
export interface Review {
  id: string;
  sellerId: string;
  /** Both are null once the buyer's account is deleted. */
  buyerId: string | null;
  buyerNickname: string | null;
  itemTitle: string;
  rating: number;
  asDescribed: boolean;
  text: string;
  /** The seller's one answer. Its text is null once the operator removes it. */
  answer: { text: string | null; createdAt: Date } | null;
  /** Public queries ask for this. A hidden review stays readable to its two sides. */
  listed: boolean;
  hiddenReason: string | null;
  createdAt: Date;
}

/** A member has one at most. Another handle gets a new id, so an approval covers only what the operator saw. */
export interface InfluencerApplication {
  id: string;
  userId: string;
  platform: PlatformId;
  socialHandle: string;
  followerClaim: number;
  /** The applicant puts it in the profile's bio, which shows that the profile is theirs. */
  proofCode: string;
  state: 'pending' | 'approved' | 'rejected' | 'revoked';
  /** Why it was rejected or revoked; while pending, why the one before was. */
  reason: string | null;
  createdAt: Date;
  decidedAt: Date | null;
}

/** Exists only while a seller is suspended or banned, under their uid. */
export interface Suspension {
  id: string;
  state: 'under_review' | 'banned';
  /** The operator's latest words, which the seller reads. */
  reason: string;
  /** The latest orders that led to it. */
  orderIds: string[];
  createdAt: Date;
}

export interface TrustCollections {
  customers: Customer;
  reviews: Review;
  influencerApplications: InfluencerApplication;
  /** Under platform and handle: the one account that a verified handle belongs to. */
  handles: { userId: string };
  reports: Report;
  reportCases: ReportCase;
  suspensions: Suspension;
}
