import { isNewSeller, isTrustedSeller, type SellerRecord } from '@danchu/domain';
import { serverNow } from '../../api';

export type Standing = 'suspended' | 'trusted' | 'new' | 'established';

/** The one word that a card leads with. */
export function standingOf(record: SellerRecord): Standing {
  if (record.suspended) return 'suspended';
  if (isTrustedSeller(record, serverNow())) return 'trusted';
  return isNewSeller(record) ? 'new' : 'established';
}
