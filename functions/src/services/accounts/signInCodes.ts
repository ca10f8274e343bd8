import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { after, before, DAY, MINUTE, Refusal, SIGN_IN_CODE, type SignInCode } from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { describeError } from '../../core/errors';
import { transact } from '../../core/transaction';
import { resolveAuthUser } from './authUsers';
import { codeMail } from './codeMail';

const { length, lifetime, tries, resendAfter, requestLimits } = SIGN_IN_CODE;

const idFor = (email: string) => createHash('sha256').update(email).digest('hex');

/** Slow on purpose: there are only a million codes to try against a leaked hash. */
const hashOf = (code: string, salt: string) =>
  promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);

function requireRoom(requests: SignInCode['requests'], now: Date) {
  const waits = requestLimits.map(({ calls, minutes }) => {
    const oldest = requests.at(-calls);
    return oldest ? oldest.madeAt.getTime() + minutes * MINUTE - now.getTime() : 0;
  });
  const wait = Math.max(...waits);
  if (wait > 0) throw new Refusal('too_many_requests', { minutes: Math.ceil(wait / MINUTE) });
}

/** Answers alike whether or not the address has an account. */
export const requestCode: Handler<'account', 'requestCode'> = async (ctx, _caller, input) => {
  const id = idFor(input.email);
  const code = String(randomInt(10 ** length)).padStart(length, '0');
  const salt = randomBytes(16).toString('hex');

  const stored = await transact(ctx, async (tx) => {
    const latest = await tx.find('signInCodes', id);
    const requests = latest?.requests.filter(({ madeAt }) => madeAt > before(tx.now, DAY)) ?? [];
    requireRoom(requests, tx.now);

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
      requests: [...requests, { madeAt: tx.now }],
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

export const verifyCode: Handler<'account', 'verifyCode'> = async (ctx, _caller, input) => {
  const id = idFor(input.email);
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
