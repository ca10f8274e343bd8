import { expect, test } from 'vitest';
import { orderNotices } from './notices';

test('a refund notification stored without an event has no cause in its body', () => {
  const [, body] = orderNotices.order_refunded.en({ orderId: 'a', title: 'Coat', amount: 53_000 });
  expect(body).toBe('You get back all ₩53,000 that you paid for “Coat”.');
});
