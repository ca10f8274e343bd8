import { beforeAll, expect, test } from 'vitest';
import type { Member } from '../support/marketplace';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();
let operator: Member;
beforeAll(async () => {
  operator = await shop.operator();
});

const apply = (member: Member, socialHandle: string) =>
  member.call('wardrobes', 'apply', { socialHandle, followerClaim: 12_000 });
const approve = (application: { applicationId: string }) =>
  operator.call('admin', 'decideApplication', { ...application, approve: true });

test('a link and a handle make one application, whose approval and revoking are safe to repeat', async () => {
  const member = await shop.member();
  const application = await apply(member, 'https://www.instagram.com/Mina.Closet/?igsh=1');
  expect(await apply(member, '@mina.closet')).toEqual(application);

  await approve(application);
  await approve(application);
  expect(await shop.get('users', member.id)).toMatchObject({
    role: 'influencer',
    verified: { platform: 'instagram', handle: 'mina.closet' },
  });

  const revocation = { userId: member.id, reason: 'Sold the account' };
  await operator.call('admin', 'revokeInfluencer', revocation);
  await operator.call('admin', 'revokeInfluencer', revocation);
  expect(await refusalOf(approve(application))).toEqual({ code: 'already_decided' });
  expect(await shop.get('users', member.id)).toMatchObject({ role: 'member', verified: null });
  const news = await shop.all('notifications', { userId: member.id });
  expect(news.map(({ type }) => type).sort()).toEqual(['application_approved', 'badge_revoked']);
});

test('a handle goes to the account that is approved, not to the first to apply, until revoked', async () => {
  const [squatter, owner, latecomer] = (await shop.members(3)) as [Member, Member, Member];
  const squat = await apply(squatter, '@famous');
  await approve(await apply(owner, '@famous'));

  expect(await refusalOf(approve(squat))).toEqual({ code: 'handle_taken' });
  expect(await refusalOf(apply(latecomer, 'FAMOUS'))).toEqual({ code: 'handle_taken' });
  expect(await refusalOf(apply(owner, '@second'))).toEqual({ code: 'already_verified' });

  await operator.call('admin', 'revokeInfluencer', { userId: owner.id, reason: 'Asked us to' });
  await approve(squat);
  expect((await shop.get('users', squatter.id)).role).toBe('influencer');
});

test('an approval cannot land on a handle that was swapped after the operator looked', async () => {
  const member = await shop.member();
  const seen = await apply(member, '@my.own');
  await apply(member, '@someone.else');
  expect(await refusalOf(approve(seen))).toEqual({ code: 'not_found' });
});

test('a rejection needs a reason, and the member applies again with the same proof code', async () => {
  const member = await shop.member();
  const first = await apply(member, '@again');
  const rejection = { ...first, approve: false };
  expect(await refusalOf(operator.call('admin', 'decideApplication', rejection))).toMatchObject({
    field: 'reason',
    problem: 'required',
  });
  await operator.call('admin', 'decideApplication', { ...rejection, reason: 'No code in the bio' });
  const { proofCode } = await shop.get('influencerApplications', first.applicationId);

  await apply(member, '@again');
  expect(await shop.all('influencerApplications', { userId: member.id })).toMatchObject([
    { state: 'pending', proofCode, reason: 'No code in the bio' },
  ]);
});

test('an operator neither applies nor approves an application of their own', async () => {
  expect(await refusalOf(apply(operator, '@boss'))).toEqual({ code: 'operator_cannot_apply' });

  const promoted = await shop.member();
  const own = { ...(await apply(promoted, '@promoted')), approve: true };
  await shop.db.doc('users', promoted.id).update({ role: 'admin' });
  expect(await refusalOf(promoted.call('admin', 'decideApplication', own))).toEqual({
    code: 'own_case',
  });
});

test('a link to a post is refused at its field', async () => {
  expect(await refusalOf(apply(await shop.member(), 'instagram.com/p/C1abc'))).toEqual({
    code: 'invalid_input',
    field: 'socialHandle',
    problem: 'not_a_profile_link',
  });
});
