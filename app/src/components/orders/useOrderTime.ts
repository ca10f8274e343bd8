import { allowedEvents, pendingTimer, type Actor, type Order } from '@danchu/domain';
import { serverNow, useHasPassed } from '../../api';

/** The server's time, with a redraw at each instant that changes what the order allows. */
export function useOrderTime(order: Order): Date {
  useHasPassed(order.shipByAt);
  useHasPassed(pendingTimer(order, serverNow())?.dueAt ?? null);
  return serverNow();
}

/** The buttons to show, from the table that the server applies. */
export const useAllowedEvents = (order: Order, by: Actor) =>
  allowedEvents(order, by, useOrderTime(order));
