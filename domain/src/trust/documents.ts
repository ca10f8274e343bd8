export interface VerifiedHandle {
  platform: string;
  handle: string;
  verifiedAt: Date;
}

export interface SellerRecord {
  completedSales: number;
  payoutAccountVerified: boolean;
}

export const EMPTY_RECORD: SellerRecord = { completedSales: 0, payoutAccountVerified: false };

/** Exists only while a seller is suspended or banned, under their uid. */
export interface Suspension {
  id: string;
  state: 'under_review' | 'banned';
  reason: string;
  createdAt: Date;
}

export interface TrustCollections {
  suspensions: Suspension;
}
