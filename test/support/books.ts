import type { Member } from './marketplace';
import type { Shop } from './shop';

export const stateOf = async (shop: Shop, orderId: string) =>
  (await shop.get('orders', orderId)).state;

export const eventsOf = async (shop: Shop, orderId: string) =>
  (await shop.get('orders', orderId)).timeline.map(({ event }) => event);

export const noticesOf = async (shop: Shop, member: Member, type: string) =>
  shop.all('notifications', { userId: member.id, type });

/** The amounts that the gateway moved, by kind. */
export function amountsMoved(shop: Shop) {
  return Object.fromEntries(
    Object.entries(shop.gateway.books()).map(([kind, movements]) => [
      kind,
      movements.map(({ amount }) => amount),
    ]),
  );
}

/** The ledger's accounts that are not at zero. */
export async function balances(shop: Shop) {
  const sums: Record<string, number> = {};
  for (const { lines } of await shop.all('ledger')) {
    for (const [account, amount] of Object.entries(lines))
      sums[account] = (sums[account] ?? 0) + amount;
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}
