import { expect, test } from 'vitest';
import type { Order } from '../orders';
import { EMPTY_RECORD, type SellerRecord } from './documents';
import { isLateAt, reviewFigures, shippingFigures } from './record';
import { isTrustedSeller } from './trustedSeller';

const seoul = (time: string) => new Date(`${time}:00+09:00`);
const CHUSEOK = { '2026-09-24': '추석', '2026-09-25': '추석' };

test.each([
  ['Monday', '2026-05-11T10:00', '2026-05-14T10:00'],
  ['Friday', '2026-05-15T10:00', '2026-05-20T00:00'],
  ['the eve of Chuseok', '2026-09-23T23:30', '2026-09-30T00:00'],
])('paid on %s (%s), a parcel is late from %s', (_, paid, late) => {
  const order = { timeline: [{ event: 'pay', happenedAt: seoul(paid) }] } as Order;
  expect(isLateAt(order, new Date(seoul(late).getTime() - 1), CHUSEOK)).toBe(false);
  expect(isLateAt(order, seoul(late), CHUSEOK)).toBe(true);
});

test('shares appear with the fifth sale, and never round up', () => {
  const record: SellerRecord = {
    ...EMPTY_RECORD,
    completedSales: 4,
    shippedOnTime: 299,
    neverShipped: 1,
    parcelsByDaysToShip: { 3: 20, 1: 140, 2: 139 },
    reviews: { count: 3, stars: 14, asDescribed: 2 },
  };
  expect(shippingFigures(record)).toBeNull();
  expect(reviewFigures(record)).toEqual({ count: 3, average: '4.6', asDescribedPercent: null });

  const fifth = { ...record, completedSales: 5 };
  expect(shippingFigures(fifth)).toEqual({ onTimePercent: 99, usualDays: 2 });
  expect(reviewFigures(fifth)?.asDescribedPercent).toBe(66);
});

const BARELY_TRUSTED: SellerRecord = {
  ...EMPTY_RECORD,
  firstSaleAt: seoul('2026-04-01T10:00'),
  recentBuyers: { smooth: 10, late: 2, refunded: 1 },
  payoutAccountVerified: true,
};

test.each<Partial<SellerRecord>>([
  { recentBuyers: { smooth: 9, late: 0, refunded: 0 }, completedSales: 500 },
  { recentBuyers: { smooth: 17, late: 3, refunded: 0 } },
  { recentBuyers: { smooth: 18, late: 0, refunded: 2 } },
  { firstSaleAt: seoul('2026-04-01T10:01') },
  { payoutAccountVerified: false },
  { suspended: true },
])('the Trusted seller mark is lost with %j', (change) => {
  const now = seoul('2026-05-01T10:00');
  expect(isTrustedSeller(BARELY_TRUSTED, now)).toBe(true);
  expect(isTrustedSeller({ ...BARELY_TRUSTED, ...change }, now)).toBe(false);
});
