// First, so that its mocks apply to the imports below.
import { flushUpdates, launchApp, pressButton, resetDevice } from '../../../test-support/renderApp';
import { after, before, DAY, dayOf } from '@danchu/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { backend, client } from '../../../test-support/fakeFirebase';
import { queryClient } from '../../api';
import { ordersWaitingOn } from '../../api/queries/accounts';

const now = new Date();

const getDocument = (collection: string, id: string) =>
  backend.getState().documents[collection].find((document) => document.id === id);

const setCollections = (collections: Record<string, object[]>) =>
  backend.setState(({ documents }) => ({ documents: { ...documents, ...collections } }));

describe('coupons at Checkout', () => {
  const coupon = { id: 'me_welcome', userId: 'me', promotionId: 'welcome' };

  test('Pay claims an unclaimed coupon before it uses it', async () => {
    await launchApp('danchu://checkout/unpaid');
    fireEvent.press(screen.getByRole('radio', { name: /₩5,000 off/ }));
    client.functions.send.mockClear();
    await pressButton('Pay ₩75,000');

    const [claimCall, payCall] = client.functions.send.mock.calls;
    expect(claimCall.slice(1, 3)).toEqual(['claimCoupon', { promotionId: 'welcome' }]);
    expect(payCall.slice(1, 3)).toMatchObject(['pay', { couponId: coupon.id }]);
  });

  test('a used coupon is not offered', async () => {
    setCollections({ coupons: [{ ...coupon, usedOrderId: 'shipped' }] });
    await launchApp('danchu://checkout/unpaid');
    expect(screen.getByRole('button', { name: 'Pay ₩80,000' })).toBeEnabled();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('the coupon of a promotion with no uses left is disabled', async () => {
    setCollections({
      promotions: [{ ...getDocument('promotions', 'welcome'), maxUses: 1 }],
      promotionUses: [{ id: 'welcome', count: 1 }],
    });
    await launchApp('danchu://checkout/unpaid');
    expect(screen.getByRole('radio', { name: /used up/ })).toBeDisabled();
  });
});

describe('My', () => {
  test('selects Selling when a sale arrives after the first render', async () => {
    await launchApp('danchu://my');
    const sale = { ...getDocument('orders', 'others'), sellerId: 'me', state: 'paid' };
    act(() => void queryClient.setQueryData([ordersWaitingOn('me')], [sale]));
    await flushUpdates();
    expect(screen.getByRole('tab', { name: /Selling/ })).toBeSelected();
  });

  test('marks a purchase that is past its shipping deadline', async () => {
    const dates = { shipByAt: before(now, DAY), autoRefundAt: after(now, 3 * DAY) };
    setCollections({ orders: [{ ...getDocument('orders', 'shipped'), state: 'paid', ...dates }] });
    await launchApp('danchu://my');
    expect(screen.getByText(/^Late\. Automatic refund in/)).toBeOnTheScreen();
  });
});

test.each([
  ['tomorrow', after(now, DAY), /^Due on /],
  ['yesterday', before(now, DAY), 'Goes out on the earliest business day.'],
])('the status of a payout scheduled for %s', async (_day, scheduledAt, expectedText) => {
  const amounts = { itemPrice: 80_000, shippingFee: 0, fee: 4_000, amount: 76_000, bonus: 0 };
  const scheduledFor = dayOf(scheduledAt);
  setCollections({
    payouts: [{ ...amounts, id: 'others', sellerId: 'me', state: 'scheduled', scheduledFor }],
  });
  await launchApp('danchu://payouts');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('after a ruling of a refund with a return', () => {
  const ruling = { by: 'operator', reason: 'The hem is torn', upheld: 'not_as_described' };

  beforeEach(async () => {
    await resetDevice('admin');
    const order = getDocument('orders', 'shipped');
    const itemReturn = { ruling, address: null, parcel: null, stepEndsAt: after(now, DAY) };
    const claim = { reason: ruling.upheld, note: '', photoKeys: [], statements: [] };
    const loggedCall = {
      action: 'resolveDispute',
      fields: { outcome: 'refund', returnFirst: 'true' },
    };
    setCollections({
      orders: [{ ...order, state: 'disputed', itemReturn }],
      disputes: [{ ...order, ...claim, orderId: order.id, title: 'Trench coat', state: 'open' }],
      operatorLog: [
        { ...loggedCall, id: 'entry', operatorId: 'me', outcome: 'done', createdAt: now },
      ],
    });
  });

  test('the queue and the case tell an operator that it is decided', async () => {
    await launchApp('danchu://admin/disputes');
    await pressButton(/Return in progress/);
    expect(screen.getByText(/Decide again only if/)).toBeOnTheScreen();
  });

  test('the parties see the reason', async () => {
    await launchApp('danchu://orders/shipped/dispute');
    expect(screen.getByText(ruling.reason)).toBeOnTheScreen();
  });

  test('the operator log names the return', async () => {
    await launchApp('danchu://admin/log');
    expect(screen.getByText(/Refund after a return/)).toBeOnTheScreen();
  });
});
