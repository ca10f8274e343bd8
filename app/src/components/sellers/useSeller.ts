import type { User } from '@danchu/domain';
import { useRead, type Read } from '../../api';
import { sellerById } from '../../api/queries/trust';

/** One read a visit, however many screens name the seller. `StandingWatcher` keeps it true. */
export const useSellerRead = (sellerId: string, { live = false } = {}): Read<User | null> =>
  useRead(sellerById(sellerId), { live, keep: true });

/** Undefined until known, and null for a member who has left. */
export const useSeller = (sellerId: string): User | null | undefined =>
  useSellerRead(sellerId).data;
