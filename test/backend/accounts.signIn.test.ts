import { HOUR, MINUTE, SECOND } from '@danchu/domain';
import { signInReturnLink } from '@danchu/functions/services/accounts/providerReturn';
import { describe, expect, test, vi } from 'vitest';
import { unique } from '../support/samples';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();
const newAddress = () => `${unique()}@danchu.test`;
const wrong = (code: string) => (code === '000000' ? '111111' : '000000');

const request = (email: string, fields = {}) =>
  shop.signedOut.call('account', 'requestCode', { email, ...fields });

async function mailedCode(email: string) {
  await request(email);
  return /\b\d{6}\b/.exec(shop.mails.at(-1)!.text)![0];
}

async function verify(email: string, code: string): Promise<string> {
  const { token } = await shop.signedOut.call('account', 'verifyCode', { email, code });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

const signIn = async (email: string) => verify(email, await mailedCode(email));

describe('a sign-in code', () => {
  test('makes a verified account, however the address and code are typed', async () => {
    const email = newAddress();
    const code = await mailedCode(`${email.toUpperCase()} `);
    const uid = await verify(email, ` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await shop.auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
    expect(await signIn(email)).toBe(uid);
  });

  test('is mailed in the reader’s language', async () => {
    await request(newAddress(), { locale: 'en' });
    await request(newAddress());
    expect(shop.mails.slice(-2).map(({ subject }) => subject)).toEqual([
      'Your Danchu sign-in code',
      '[단추] 로그인 인증번호',
    ]);
  });

  test('is stored with neither itself nor the address', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    const { docs } = await shop.db.collection('signInCodes').get();
    const stored = JSON.stringify(docs.map((document) => [document.id, document.data()]));

    expect(docs).not.toHaveLength(0);
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });

  test('works once, even when sent twice at the same moment', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    const answers = await Promise.allSettled([verify(email, code), verify(email, code)]);

    expect(answers.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await refusalOf(verify(email, code))).toEqual({ code: 'code_expired' });
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [newAddress(), newAddress()];
    const codes = [await mailedCode(early), await mailedCode(late)];

    shop.clock.advance(10 * MINUTE - 1);
    await expect(verify(early, codes[0])).resolves.toEqual(expect.any(String));
    shop.clock.advance(1);
    expect(await refusalOf(verify(late, codes[1]))).toEqual({ code: 'code_expired' });
  });

  test('is dead after five wrong tries, and a new one can be had at once', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    for (const count of [4, 3, 2, 1])
      expect(await refusalOf(verify(email, wrong(code)))).toEqual({ code: 'code_wrong', count });

    expect(await refusalOf(verify(email, wrong(code)))).toEqual({ code: 'code_tries_used' });
    expect(await refusalOf(verify(email, code))).toEqual({ code: 'code_tries_used' });
    await expect(signIn(email)).resolves.toEqual(expect.any(String));
  });

  test('is sent once in 30 seconds, and a later one takes its place', async () => {
    const email = newAddress();
    const first = await mailedCode(email);
    shop.clock.advance(29 * SECOND);
    await request(email);
    expect(shop.mailsTo({ email })).toHaveLength(1);

    shop.clock.advance(SECOND);
    const second = await mailedCode(email);
    expect(await refusalOf(verify(email, first))).toMatchObject({ code: 'code_wrong' });
    await expect(verify(email, second)).resolves.toEqual(expect.any(String));
  });

  test('can be asked for ten times an hour and twenty times a day', async () => {
    const email = newAddress();
    const askTenTimes = async () => {
      for (let count = 0; count < 10; count += 1) await request(email);
    };

    await askTenTimes();
    expect(await refusalOf(request(email))).toEqual({ code: 'too_many_requests', minutes: 60 });
    shop.clock.advance(HOUR);
    await askTenTimes();
    shop.clock.advance(HOUR);
    expect(await refusalOf(request(email))).toEqual({
      code: 'too_many_requests',
      minutes: 22 * 60,
    });
  });

  test('that the mail server refused is reported, logged without the address, and sent anew', async () => {
    const email = newAddress();
    shop.expectErrors(/Sign-in code not sent/);
    vi.spyOn(shop.ctx.mailer, 'send').mockRejectedValueOnce(new Error(`550 <${email}> refused`));

    expect(await refusalOf(request(email))).toEqual({ code: 'mail_not_sent' });
    expect(shop.errors.join()).not.toContain(email);
    await expect(signIn(email)).resolves.toEqual(expect.any(String));
  });
});

describe('whose account a code opens', () => {
  test.each([
    ['never verified it', { emailVerified: false }],
    ['holds a password to it', { emailVerified: true, password: 'known-to-a-stranger' }],
  ])('not that of someone who claimed the address and %s', async (_how, claim) => {
    const email = newAddress();
    const squatter = await shop.auth.createUser({ email, ...claim });

    expect(await signIn(email)).not.toBe(squatter.uid);
    await expect(shop.auth.getUser(squatter.uid)).rejects.toThrow(/no user record/);
  });

  test('not that of a member who switched to the address, and who gets their own back', async () => {
    const member = await shop.member();
    const email = newAddress();
    await shop.auth.updateUser(member.id, { email, emailVerified: false });

    expect(await signIn(email)).not.toBe(member.id);
    expect(await signIn(member.email)).toBe(member.id);
  });

  test('that of a member who changed their address in Auth, so they get no second account', async () => {
    const member = await shop.member();
    await shop.auth.updateUser(member.id, { email: newAddress(), emailVerified: false });
    expect(await signIn(member.email)).toBe(member.id);
  });

  test('the owner’s, even if the member who took the address cannot get their own back', async () => {
    const [owner, squatter] = await Promise.all([shop.member(), shop.member()]);
    await shop.auth.updateUser(owner.id, { email: newAddress() });
    await shop.auth.updateUser(squatter.id, { email: owner.email });
    await shop.auth.createUser({ email: squatter.email });
    expect(await signIn(owner.email)).toBe(owner.id);
  });

  test('that of a member whose Auth user was deleted', async () => {
    const member = await shop.member();
    await shop.auth.deleteUser(member.id);
    expect(await signIn(member.email)).toBe(member.id);
  });

  test('none that is disabled', async () => {
    const member = await shop.member();
    await shop.auth.updateUser(member.id, { disabled: true });
    expect(await refusalOf(signIn(member.email))).toEqual({ code: 'sign_in_refused' });
  });
});

describe('a provider’s posted answer', () => {
  test.each(['https://danchu.test/sign-in', 'danchu://sign-in'])('goes on to %s', (link) => {
    const form = { state: `r4nd0m~${link}`, id_token: 'a.b.c&x=1' };
    const [address, fragment] = signInReturnLink(shop.ctx, { ...form, user: '{}' })!.split('#');

    expect(address).toBe(link);
    expect(Object.fromEntries(new URLSearchParams(fragment))).toEqual(form);
  });

  test.each([
    { state: 'r4nd0m~https://elsewhere.test/sign-in' },
    { state: 'r4nd0m~https://danchu.test/items/a' },
    { state: ['danchu://sign-in'] },
    undefined,
  ])('goes nowhere with %j', (form) => {
    expect(signInReturnLink(shop.ctx, form)).toBeNull();
  });
});
