import { Refusal, type Item } from '@danchu/domain';
import { useState } from 'react';
import { call, useAction } from '../../api';
import { useMemberAction } from '../../session';
import { useGo } from '../../shell/go';
import { showError } from '../toast';

/** Buy, for any item on a screen: it leads through sign-in, reserves at the price shown, and opens Checkout. */
export function useBuy() {
  const go = useGo();
  const [wanted, setWanted] = useState<Item | null>(null);
  const wasMissed = (error: unknown) => error instanceof Refusal && error.code === 'just_sold';

  const reserve = useAction(
    async (item: Item) => {
      setWanted(item);
      const { id: itemId, price, shippingFee } = item;
      go.to('Checkout', await call('orders', 'reserve', { itemId, price, shippingFee }));
    },
    { onError: (error) => wasMissed(error) || showError(error) },
  );

  return {
    buy: useMemberAction((_member, item: Item) => reserve.run(item)),
    pendingItemId: reserve.isPending ? (wanted?.id ?? null) : null,
    /** The item that someone else got first. */
    missed: wasMissed(reserve.error) ? wanted : null,
    dismiss: reserve.reset,
  };
}
