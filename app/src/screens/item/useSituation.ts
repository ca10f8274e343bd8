import type { Item } from '@danchu/domain';
import { useState } from 'react';
import { documentOf, useOnline, useRead, VISIT } from '../../api';
import { useItemStatus, type ItemStatus } from '../../components/items/useItemStatus';
import { useMyId } from '../../session';

/** `held` lasts until it is known whose hold it is. */
export type Situation = ItemStatus | 'own' | 'held' | 'myHold' | 'justSold' | 'bought' | 'offline';

interface Buying {
  isBuying: boolean;
  /** The "Just sold" sheet is open. */
  isToldOfMiss: boolean;
}

/** Where the viewer stands with an item. Only `active` can be bought. */
export function useSituation(item: Item, { isBuying, isToldOfMiss }: Buying): Situation {
  const myId = useMyId();
  const isOnline = useOnline();
  const status = useItemStatus(item);
  const [wasSeenOnSale, setWasSeenOnSale] = useState(false);
  if (status === 'active' && !wasSeenOnSale) setWasSeenOnSale(true);

  const isMine = item.sellerId === myId;
  // The item does not say who its buyer is; the order is denied to anyone else, and so reads as null.
  const order = useRead(
    myId && !isMine && item.liveOrder ? documentOf('orders', item.liveOrder.id) : null,
    { maxAge: VISIT },
  );
  const amBuyer = order.data?.buyerId === myId;

  // The item turns reserved a moment before Buy's answer comes.
  if (isBuying) return 'active';
  if (isMine) return 'own';
  if (status === 'sold') return amBuyer ? 'bought' : 'sold';
  if (!isOnline) return 'offline';
  if (status !== 'reserved') return status;
  if (myId && order.status === 'loading') return 'held';
  if (amBuyer) return 'myHold';
  return wasSeenOnSale && !isToldOfMiss ? 'justSold' : 'reserved';
}
