import { TIME_TO_SHIP } from '../orders/deadlines';
import type { Order } from '../orders/documents';
import { after, DAY, dayAfter, dayOf, nextBusinessDay, startOf, type Holidays } from '../time';
import type { SellerRecord } from './documents';

/** Below this many completed sales a share says nothing, so none is shown. */
export const NEW_SELLER_SALES = 5;

export const isNewSeller = (record: SellerRecord): boolean =>
  record.completedSales < NEW_SELLER_SALES;

/** Rounds down, so that 100% means every one. */
const percent = (part: number, whole: number) => Math.floor((100 * part) / whole);

/** Orders that were never shipped count as not on time. Null for a new seller. */
export function shippingFigures(record: SellerRecord) {
  if (isNewSeller(record)) return null;
  const shipped = record.shippedOnTime + record.shippedLate;
  let counted = 0;
  const median = Object.entries(record.parcelsByDaysToShip).find(
    ([, parcels]) => (counted += parcels) > shipped / 2,
  );
  return {
    onTimePercent: percent(record.shippedOnTime, shipped + record.neverShipped),
    usualDays: Number(median?.[0]),
  };
}

/** Null without reviews. A new seller's have no share. */
export function reviewFigures(record: SellerRecord) {
  const { count, stars, asDescribed } = record.reviews;
  if (count === 0) return null;
  return {
    count,
    average: (Math.floor((10 * stars) / count) / 10).toFixed(1),
    asDescribedPercent: isNewSeller(record) ? null : percent(asDescribed, count),
  };
}

/** The seller's time runs from the payment, and afresh after a dispute that ends in "go ahead". */
function clockStart({ timeline, createdAt }: Order): Date {
  const starts = timeline.filter(({ event }) => event === 'pay' || event === 'resume');
  return starts.at(-1)?.happenedAt ?? createdAt;
}

/** Late takes both the shipping deadline and two whole business days, so a holiday harms no one. */
export function isLateAt(order: Order, time: Date, holidays: Holidays): boolean {
  const start = clockStart(order);
  const secondBusinessDay = nextBusinessDay(nextBusinessDay(dayOf(start), holidays), holidays);
  return time >= after(start, TIME_TO_SHIP) && time >= startOf(dayAfter(secondBusinessDay));
}

/** 1 within a day of the payment, 2 within two, and so on. */
export const daysToShip = (order: Order, shippedAt: Date): number =>
  Math.max(1, Math.ceil((shippedAt.getTime() - clockStart(order).getTime()) / DAY));

export type Ending = keyof Pick<SellerRecord, 'completedSales' | 'neverShipped' | 'disputeRefunds'>;

/** The count that a finished order adds to. Null if it says nothing about the seller. */
export function endingOf(order: Order, holidays: Holidays): Ending | null {
  if (order.state === 'confirmed') return 'completedSales';
  if (order.cancelAskedAt && !order.shippedAt) return null;
  const last = order.timeline.at(-1);
  switch (last?.event) {
    case 'buyer_cancel':
      return isLateAt(order, last.happenedAt, holidays) ? 'neverShipped' : null;
    case 'seller_cancel':
    case 'auto_refund':
      return 'neverShipped';
    case 'refund':
    case 'receive_return':
    case 'waive_return':
      return 'disputeRefunds';
    default:
      return null;
  }
}
