import { Refusal } from '@danchu/domain';
import type { Tx } from '../../core/transaction';

/** Reads inside the transaction, so that no write lands between a suspension and its hiding of items. */
export async function requireGoodStanding(tx: Tx, sellerId: string) {
  if (await tx.find('suspensions', sellerId)) throw new Refusal('seller_suspended');
}
