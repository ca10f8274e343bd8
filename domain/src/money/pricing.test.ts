import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ledgerLines } from './ledger';
import { buyerPays, largestBonus, sellerGets, worthOf } from './pricing';

const amount = (value) => ({ value, valueType: 'amount', capPerOrder: 30_000 });
const percent = (value, capPerOrder = 30_000) => ({ value, valueType: 'percent', capPerOrder });

test.each([
  [100_000, 3_000, 5_000, 98_000],
  [35_990, 0, 1_790, 34_200],
  [1_000, 0, 50, 950],
  [1_199, 0, 50, 1_149],
  [50_000_000, 50_000, 2_500_000, 47_550_000],
])(
  '%i + %i shipping has a fee of %i and pays the seller %i',
  (itemPrice, shippingFee, fee, paid) => {
    expect(sellerGets({ itemPrice, shippingFee })).toEqual({ fee, amount: paid });
  },
);

test.each([
  ['a percent', 100_000, 3_000, percent(20), 20_000, 83_000],
  ['a percent, rounded down to 10 won', 12_345, 0, percent(15), 1_850, 10_495],
  ['a percent at its cap', 1_800_000, 0, percent(20), 30_000, 1_770_000],
  ['more than the price', 3_000, 3_000, amount(5_000), 3_000, 3_000],
  ['the whole total', 5_000, 0, amount(5_000), 5_000, 0],
  ['all but 50 won', 5_050, 0, amount(5_000), 4_950, 100],
  ['no coupon', 50_000, 3_000, null, 0, 53_000],
])('a discount of %s', (_name, itemPrice, shippingFee, coupon, discount, total) => {
  expect(buyerPays({ itemPrice, shippingFee }, coupon)).toEqual({ discount, total });
});

test('the largest bonus goes by its worth on the item', () => {
  const bonuses = [amount(3_000), percent(5)];
  expect(largestBonus(bonuses, 50_000)).toBe(bonuses[0]);
  expect(largestBonus(bonuses, 100_000)).toBe(bonuses[1]);
});

test('any sale can be charged, and leaves escrow empty whichever way it ends', () => {
  const benefit = fc.oneof(
    fc.integer({ min: 1, max: 9_000 }).map(amount),
    fc.integer({ min: 1, max: 100 }).map((value) => percent(value)),
  );
  const prices = fc.record({
    itemPrice: fc.integer({ min: 1_000, max: 8_000 }),
    shippingFee: fc.nat(150),
  });
  const balance = (entries, account) =>
    entries.reduce((sum, lines) => sum + (lines[account] ?? 0), 0);

  fc.assert(
    fc.property(prices, benefit, benefit, (price, coupon, promotion) => {
      const sale = buyerPays(price, coupon);
      expect(sale.total === 0 || sale.total >= 100).toBe(true);
      expect(sale.discount).toBeLessThanOrEqual(price.itemPrice);

      const payout = { ...sellerGets(price), bonus: worthOf(promotion, price.itemPrice) };
      const charge = ledgerLines.acceptedCharge(sale);
      const paidOut = [
        charge,
        ledgerLines.release(payout),
        ledgerLines.transfer(payout.amount + payout.bonus),
      ];
      const refunded = [charge, ledgerLines.reversal(sale), ledgerLines.refund(sale.total)];
      expect([
        balance(paidOut, 'escrow'),
        balance(refunded, 'escrow'),
        balance(refunded, 'gateway'),
      ]).toEqual([0, 0, 0]);
      expect(balance(paidOut, 'gateway')).toBe(payout.fee - sale.discount - payout.bonus);
    }),
    { seed: 5, numRuns: 500 },
  );
});
