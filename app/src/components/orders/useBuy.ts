import { Refusal, type Item } from '@danchu/domain';
import { useState } from 'react';
import { call, useAction } from '../../api';
import { useMemberAction } from '../../session';
import { useGo } from '../../shell/go';
import { showError } from '../toast';

const isJustSold = (error: unknown) => error instanceof Refusal && error.code === 'just_sold';

/** Buy, for any item on a screen: it leads through sign-in, reserves at the price shown, and opens Checkout. */
export function useBuy() {
  const go = useGo();
  const [requestedItem, setRequestedItem] = useState<Item | null>(null);

  const reserve = useAction(
    async (item: Item) => {
      setRequestedItem(item);
      const { id: itemId, price, shippingFee } = item;
      go.to('Checkout', await call('orders', 'reserve', { itemId, price, shippingFee }));
    },
    {
      onError(error) {
        if (!isJustSold(error)) showError(error);
      },
    },
  );

  return {
    buy: useMemberAction((_member, item: Item) => reserve.run(item)),
    pendingItemId: reserve.isPending ? (requestedItem?.id ?? null) : null,
    /** The item that someone else got first. */
    missed: isJustSold(reserve.error) ? requestedItem : null,
    dismiss: reserve.reset,
  };
}
