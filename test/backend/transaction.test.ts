import { transact } from '@danchu/functions/core/transaction';
import { GrpcStatus, Transaction } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openShop } from '../support/shop';

test('a transaction is retried when a query finds it closed', async () => {
  const shop = openShop();
  const closedError = Object.assign(new Error('Transaction is invalid or closed.'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  const getSpy = vi.spyOn(Transaction.prototype, 'get').mockRejectedValueOnce(closedError);
  onTestFinished(() => getSpy.mockRestore());

  await transact(shop.ctx, (tx) => tx.list(tx.db.collection('items')));

  expect(getSpy).toHaveBeenCalledTimes(2);
});
