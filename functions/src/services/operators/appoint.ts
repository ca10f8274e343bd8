import type { Context } from '../../core/context';
import { ignoring } from '../../core/errors';

const isUnknownAddress = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'auth/user-not-found';

/** Gives or takes the operator's role. No call reaches this: it needs the project's own credentials. */
export async function setOperator(
  { auth, db }: Pick<Context, 'auth' | 'db'>,
  email: string,
  isOperator: boolean,
): Promise<{ nickname: string }> {
  const login = await auth.getUserByEmail(email).catch(ignoring(isUnknownAddress));
  const user = login?.emailVerified && (await db.find('users', login.uid));
  if (!user)
    throw new Error(`${email} is not a member yet. Sign in to the app and pick a nickname first.`);
  if (user.role === 'influencer')
    throw new Error(`${email} is an influencer. An operator needs an account of their own.`);

  await db.doc('users', user.id).update({ role: isOperator ? 'admin' : 'member' });
  return user;
}
