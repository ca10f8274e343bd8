import { Refusal } from '@danchu/domain';
import type { UserRecord } from 'firebase-admin/auth';
import type { Context } from '../../core/context';
import { ignoring } from '../../core/errors';

const ifGone = ignoring(
  (error) => error instanceof Error && 'code' in error && error.code === 'auth/user-not-found',
);

/** Anyone can sign up to Auth with a password and another's address, and wait for them to verify it. */
const hasProvenAddress = ({ emailVerified, providerData }: UserRecord) =>
  emailVerified && !providerData.some(({ providerId }) => providerId === 'password');

export async function provenAddressOf({ auth }: Context, uid: string): Promise<string> {
  const user = await auth.getUser(uid).catch(ifGone);
  if (!user) throw new Refusal('sign_in_required');
  if (!user.email || !hasProvenAddress(user)) throw new Refusal('email_not_verified');
  return user.email;
}

export const deleteAuthUser = ({ auth }: Context, uid: string) =>
  auth.deleteUser(uid).catch(ifGone);

/** The account of someone who has just proved an address. Whoever only claimed it loses it. */
export async function uidFor(ctx: Context, email: string): Promise<string> {
  const holder = await ctx.auth.getUserByEmail(email).catch(ifGone);
  if (holder) {
    const account = await ctx.db.find('accounts', holder.uid);
    if (account ? account.email === email : hasProvenAddress(holder)) {
      if (holder.disabled) throw new Refusal('sign_in_refused');
      return holder.uid;
    }
    if (account)
      await ctx.auth.updateUser(holder.uid, { email: account.email, emailVerified: true });
    else await deleteAuthUser(ctx, holder.uid);
  }
  return (await ctx.auth.createUser({ email, emailVerified: true })).uid;
}
