import { Refusal } from '@danchu/domain';
import type { UserRecord } from 'firebase-admin/auth';
import type { Context } from '../../core/context';
import { ignoring } from '../../core/errors';

// Auth's public API lets anyone sign up with, or change to, an e-mail address that is not theirs.
// So `accounts.email`, which never changes, decides whose an address is.

const ignoreUserNotFound = ignoring(
  (error) => error instanceof Error && 'code' in error && error.code === 'auth/user-not-found',
);

/** A password may have been set by someone else before the owner verified the address. */
const hasVerifiedEmail = ({ emailVerified, providerData }: UserRecord) =>
  emailVerified && !providerData.some(({ providerId }) => providerId === 'password');

export async function findAccountByEmail({ db }: Pick<Context, 'db'>, email: string) {
  const [account] = await db.list(db.collection('accounts').where('email', '==', email).limit(1));
  return account;
}

/** The e-mail address for a new account: verified, and not that of another account. */
export async function requireAvailableEmail(ctx: Context, uid: string): Promise<string> {
  const authUser = await ctx.auth.getUser(uid).catch(ignoreUserNotFound);
  if (!authUser) throw new Refusal('sign_in_required');
  if (!authUser.email || !hasVerifiedEmail(authUser)) throw new Refusal('email_not_verified');

  const email = authUser.email.toLowerCase();
  const account = await findAccountByEmail(ctx, email);
  // This refusal's message asks for sign-in by code, which leads to the existing account.
  if (account && account.id !== uid) throw new Refusal('email_not_verified');
  return email;
}

export const deleteAuthUser = ({ auth }: Context, uid: string) =>
  auth.deleteUser(uid).catch(ignoreUserNotFound);

/** A member keeps their Auth user, and gets their own address back at their next sign-in by code. */
async function releaseEmail(ctx: Context, uid: string) {
  if (await ctx.db.find('accounts', uid)) {
    await ctx.auth.updateUser(uid, {
      email: `${ctx.db.newId()}@released.invalid`,
      emailVerified: false,
    });
  } else {
    await deleteAuthUser(ctx, uid);
  }
}

/** The Auth user for an address that the caller has just verified. It is created if need be. */
export async function resolveAuthUser(ctx: Context, email: string): Promise<UserRecord> {
  const [account, holder] = await Promise.all([
    findAccountByEmail(ctx, email),
    ctx.auth.getUserByEmail(email).catch(ignoreUserNotFound),
  ]);
  if (holder) {
    const isOwner = account
      ? holder.uid === account.id
      : hasVerifiedEmail(holder) && !(await ctx.db.find('accounts', holder.uid));
    if (isOwner) return holder;
    await releaseEmail(ctx, holder.uid);
  }
  const properties = { email, emailVerified: true };
  const restored =
    account && (await ctx.auth.updateUser(account.id, properties).catch(ignoreUserNotFound));
  return restored ?? ctx.auth.createUser({ uid: account?.id, ...properties });
}
