import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import {
  after,
  before,
  DAY,
  idOf,
  MINUTE,
  Refusal,
  SIGN_IN_CODE,
  type RateLimit,
  type SignInCode,
} from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { describeError } from '../../core/errors';
import { countAgainst } from '../../core/rateLimit';
import { transact } from '../../core/transaction';
import { resolveAuthUser } from './authUsers';
import { codeMail } from './codeMail';
import { hashEmail } from './emailHash';

const { length, lifetime, tries, resendAfter } = SIGN_IN_CODE;

/** High, because a mobile carrier puts many subscribers behind one IP address. */
const REQUESTS_PER_CLIENT: RateLimit = { calls: 300, minutes: 60 };
/** Bounds the guesses at one account. It is more than one client can use up. */
const REQUESTS_PER_EMAIL: RateLimit = { calls: 60, minutes: 24 * 60 };
const REQUESTS_PER_CLIENT_AND_EMAIL: RateLimit[] = [
  { calls: 10, minutes: 60 },
  { calls: 20, minutes: 24 * 60 },
];
/** Without it, a client could poll `verifyCode` and spend the tries of each new code. */
const VERIFICATIONS_PER_CLIENT_AND_EMAIL: RateLimit = { calls: 60, minutes: 60 };

/** Slow on purpose: there are only a million codes to try against a leaked hash. */
const hashOf = (code: string, salt: string) =>
  promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);

function checkRequestLimits(requests: SignInCode['requests'], clientKey: string | null, now: Date) {
  const getWait = (counted: SignInCode['requests'], { calls, minutes }: RateLimit) => {
    const oldest = counted.at(-calls);
    return oldest ? oldest.madeAt.getTime() + minutes * MINUTE - now.getTime() : 0;
  };
  const clientRequests = requests.filter((request) => request.clientKey === clientKey);
  const wait = Math.max(
    getWait(requests, REQUESTS_PER_EMAIL),
    ...REQUESTS_PER_CLIENT_AND_EMAIL.map((limit) => getWait(clientRequests, limit)),
  );
  if (wait > 0) throw new Refusal('too_many_requests', { minutes: Math.ceil(wait / MINUTE) });
}

/** Answers alike whether or not the address has an account. */
export const requestCode: Handler<'account', 'requestCode'> = async (
  ctx,
  _caller,
  input,
  clientKey = null,
) => {
  if (clientKey) await countAgainst(ctx, idOf(clientKey, 'requestCode'), REQUESTS_PER_CLIENT);
  const id = hashEmail(input.email);
  const code = String(randomInt(10 ** length)).padStart(length, '0');
  const salt = randomBytes(16).toString('hex');

  const stored = await transact(ctx, async (tx) => {
    const latest = await tx.find('signInCodes', id);
    const requests = latest?.requests.filter(({ madeAt }) => madeAt > before(tx.now, DAY)) ?? [];
    checkRequestLimits(requests, clientKey, tx.now);

    const isRepeat = latest && latest.triesLeft > 0 && tx.now < after(latest.sentAt, resendAfter);
    const secret = isRepeat
      ? latest
      : {
          salt,
          hash: (await hashOf(code, salt)).toString('hex'),
          sentAt: tx.now,
          triesLeft: tries,
        };
    tx.set('signInCodes', id, {
      ...secret,
      requests: [...requests, { madeAt: tx.now, clientKey }],
      expiresAt: after(tx.now, DAY),
    });
    return secret;
  });

  if (stored.salt === salt) {
    await ctx.mailer
      .send(codeMail(input.email, code, input.locale))
      .catch(async (error: unknown) => {
        ctx.log.error('Sign-in code not sent', { error: describeError(error) });
        await ctx.db.doc('signInCodes', id).update({ triesLeft: 0 });
        throw new Refusal('mail_not_sent');
      });
  }
  return { resendAt: after(stored.sentAt, resendAfter) };
};

export const verifyCode: Handler<'account', 'verifyCode'> = async (
  ctx,
  _caller,
  input,
  clientKey,
) => {
  const id = hashEmail(input.email);
  if (clientKey) {
    await countAgainst(ctx, idOf(clientKey, 'verifyCode', id), VERIFICATIONS_PER_CLIENT_AND_EMAIL);
  }
  // A refusal is returned, because throwing it would undo the count of tries.
  const refusal = await transact(ctx, async (tx) => {
    const stored = await tx.find('signInCodes', id);
    if (!stored || tx.now >= after(stored.sentAt, lifetime)) return new Refusal('code_expired');
    if (stored.triesLeft === 0) return new Refusal('code_tries_used');

    if (timingSafeEqual(await hashOf(input.code, stored.salt), Buffer.from(stored.hash, 'hex'))) {
      tx.delete('signInCodes', id);
      return null;
    }
    const count = stored.triesLeft - 1;
    tx.update('signInCodes', id, { triesLeft: count });
    return count > 0 ? new Refusal('code_wrong', { count }) : new Refusal('code_tries_used');
  });
  if (refusal) throw refusal;

  const { uid, disabled } = await resolveAuthUser(ctx, input.email);
  if (disabled) throw new Refusal('sign_in_refused');
  return { token: await ctx.auth.createCustomToken(uid) };
};
