import { contract, orderActions } from '@danchu/domain';
import { beforeAll, expect, test } from 'vitest';
import { ADDRESS, newParcel } from '../support/samples';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();

const actions = Object.entries(contract).flatMap(([area, declared]) =>
  Object.entries(declared).map(([name, { access }]) => ({ area, name, access })),
);

const NO_PROFILE = { signedOut: 'sign_in_required', newcomer: 'profile_required' };
const TURNED_AWAY = {
  signed_in: { signedOut: 'sign_in_required' },
  member: NO_PROFILE,
  influencer: { ...NO_PROFILE, member: 'not_allowed', operator: 'not_allowed' },
  operator: { ...NO_PROFILE, member: 'not_allowed', influencer: 'not_allowed' },
};

const callers = {};
beforeAll(async () => {
  for (const kind of ['newcomer', 'member', 'influencer', 'operator'])
    callers[kind] = await shop[kind]();
  callers.signedOut = shop.signedOut;
});

test('only browsing and signing in are open to anyone, and the admin area only to operators', () => {
  const open = actions.filter(({ access }) => access === 'anyone').map(({ name }) => name);
  expect(open.sort()).toEqual([
    'findInfluencers',
    'requestCode',
    'search',
    'serverTime',
    'verifyCode',
  ]);
  expect(
    actions.filter(({ area, access }) => (area === 'admin') !== (access === 'operator')),
  ).toEqual([]);
});

test.each(actions.filter(({ access }) => access !== 'anyone'))(
  '$area $name turns the wrong caller away',
  async ({ area, name, access }) => {
    for (const [who, code] of Object.entries(TURNED_AWAY[access])) {
      expect(await refusalOf(callers[who].call(area, name, {})), who).toEqual({ code });
    }
  },
);

const WHOSE_STEP = {
  buyer: [
    'pay',
    'checkPayment',
    'askToCancel',
    'givePrizeAddress',
    'markDelivered',
    'confirm',
    'dispute',
    'withdrawDispute',
    'shipReturn',
  ],
  seller: ['ship', 'acceptRefund', 'giveReturnAddress', 'receiveReturn'],
  either: ['cancel', 'addStatement'],
};

test('no step of an order can be taken by a stranger, an operator or the other side', async () => {
  expect(['reserve', ...Object.values(WHOSE_STEP).flat()].sort()).toEqual(
    Object.keys(orderActions).sort(),
  );
  const { orderId, buyer, seller } = await shop.order('disputed');
  await seller.call('orders', 'acceptRefund', { orderId, returnAddress: ADDRESS });
  const before = await shop.get('orders', orderId);
  const fields = {
    orderId,
    id: 's1',
    address: ADDRESS,
    reason: 'other',
    note: '메모',
    ...newParcel(),
  };
  const otherSide = { buyer: [seller], seller: [buyer], either: [] };

  for (const [side, names] of Object.entries(WHOSE_STEP)) {
    for (const name of names) {
      for (const caller of [callers.member, callers.operator, ...otherSide[side]]) {
        expect(await refusalOf(caller.call('orders', name, fields)), name).toEqual({
          code: 'not_allowed',
        });
      }
    }
  }
  expect(await shop.get('orders', orderId)).toEqual(before);
});
