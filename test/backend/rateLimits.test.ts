import { after, HOUR, idOf } from '@danchu/domain';
import { expect, test } from 'vitest';
import type { Member } from '../support/marketplace';
import { OPENING_TIME, refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();

const SEND = {
  publish: (member: Member) => shop.item(member),
  follow: (member: Member, { id }: Member) =>
    member.call('wardrobes', 'follow', { influencerId: id }),
  report: (member: Member, { id }: Member) =>
    member.call('wardrobes', 'report', { subject: 'seller', subjectId: id, reason: 'abusive' }),
};

test.each([
  ['publish', 3_000],
  ['follow', 1_000],
  ['report', 30],
])('%s is refused after %i calls until the hour ends', async (action, limit) => {
  shop.clock.set(OPENING_TIME);
  const [member, influencer] = await Promise.all([shop.member(), shop.influencer()]);
  const send = () => SEND[action](member, influencer);
  const expiresAt = after(OPENING_TIME, HOUR);
  const counterId = idOf(member.id, action, expiresAt.getTime());
  await shop.db.doc('rateLimits', counterId).set({ count: limit - 1, expiresAt });

  await send();
  expect(await refusalOf(send())).toEqual({ code: 'too_many_requests', minutes: 60 });
  shop.clock.set(expiresAt);
  await expect(send()).resolves.toBeDefined();
});
