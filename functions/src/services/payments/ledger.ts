import { idOf, type LedgerEntry } from '@danchu/domain';
import type { Tx } from '../../core/transaction';

/** Booking the same thing twice fails the whole transaction. */
export function book(tx: Tx, entry: Omit<LedgerEntry, 'id' | 'createdAt'>) {
  const id = idOf(entry.kind, entry.reference);
  const amounts = Object.values(entry.lines);
  if (!amounts.every(Number.isSafeInteger) || amounts.reduce((sum, amount) => sum + amount) !== 0) {
    throw new Error(`Ledger entry ${id} does not balance`);
  }
  tx.create('ledger', id, { ...entry, id, createdAt: tx.now });
}
