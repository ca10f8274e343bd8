import { expect, test } from 'vitest';
import { unique } from '../support/samples';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();
const TAKEN = { code: 'nickname_taken', field: 'nickname' };

const join = ({ call }: typeof shop.signedOut, nickname: string, fields = {}) =>
  call('account', 'createProfile', { nickname, acceptTerms: true, ...fields });

test('a profile is a plain member’s, with the address kept on the private account', async () => {
  const person = await shop.newcomer();
  await join(person, ' 민지 옷장 ', { locale: 'en', role: 'admin', followerCount: 9 });

  const user = await shop.get('users', person.id);
  expect(user).toMatchObject({
    authId: person.id,
    nickname: '민지 옷장',
    role: 'member',
    followerCount: 0,
  });
  expect(JSON.stringify(user)).not.toContain(person.email);
  expect(await shop.get('accounts', person.id)).toMatchObject({
    email: person.email,
    locale: 'en',
    termsAcceptedAt: shop.clock.now(),
  });
});

test('a repeat changes nothing', async () => {
  const member = await shop.influencer();
  const before = await shop.get('users', member.id);
  await join(member, member.nickname);
  await join(member, 'another');

  expect(await shop.get('users', member.id)).toEqual(before);
  expect(await shop.all('nicknames', { userId: member.id })).toHaveLength(1);
});

test('of two who want one nickname, in any case or width, one gets it', async () => {
  const [one, other] = await Promise.all([shop.newcomer(), shop.newcomer()]);
  const answers = await Promise.allSettled([join(one, '__Mina__'), join(other, '__ｍｉｎａ__')]);

  const refused = answers.filter((answer) => answer.status === 'rejected');
  expect(refused.map(({ reason }) => reason.code)).toEqual(['nickname_taken']);
});

test('joining needs consent', async () => {
  expect(await refusalOf(join(await shop.newcomer(), 'joon', { acceptTerms: false }))).toEqual({
    code: 'invalid_input',
    field: 'acceptTerms',
    problem: 'terms_not_accepted',
  });
});

test.each([
  ['no address', { email: undefined }],
  ['an unverified address', { emailVerified: false }],
  ['a password', { emailVerified: true, password: 'a-long-password' }],
])('an Auth user with %s gets no profile', async (_what, fields) => {
  const { uid } = await shop.auth.createUser({ email: `${unique()}@danchu.test`, ...fields });
  expect(await refusalOf(join({ call: shop.callAs(uid) }, 'joon'))).toEqual({
    code: 'email_not_verified',
  });
});

test('a second Auth user with a member’s address gets no profile', async () => {
  const member = await shop.member();
  await shop.auth.deleteUser(member.id);
  expect(await refusalOf(join(await shop.newcomer(member.email), 'twin'))).toEqual({
    code: 'email_not_verified',
  });
});

test('a new nickname must be free, and frees the old one', async () => {
  const [member, other] = await Promise.all([shop.member({ nickname: 'first' }), shop.member()]);
  const rename = (who: typeof member, nickname: string) =>
    who.call('account', 'changeNickname', { nickname });

  await rename(member, 'FIRST');
  expect(await refusalOf(rename(other, 'first'))).toEqual(TAKEN);

  await rename(member, 'second');
  await rename(member, 'second');
  await rename(other, 'first');
  expect((await shop.get('users', member.id)).nickname).toBe('second');
  expect(await refusalOf(rename(other, 'Second'))).toEqual(TAKEN);
});

test('each call refuses the wrong caller', async () => {
  const { signedOut } = shop;
  const newcomer = await shop.newcomer();
  const refusals = await Promise.all(
    [
      join(signedOut, 'joon'),
      signedOut.call('account', 'deleteAccount', {}),
      newcomer.call('account', 'changeNickname', { nickname: 'joon' }),
    ].map(refusalOf),
  );
  expect(refusals.map(({ code }) => code)).toEqual([
    'sign_in_required',
    'sign_in_required',
    'profile_required',
  ]);
});
