import type { Context } from '../../core/context';
import { findAccountByEmail } from '../accounts/authUsers';

/** Gives or takes the operator's role. No call reaches this: it needs the project's own credentials. */
export async function setOperator(
  { db }: Pick<Context, 'db'>,
  email: string,
  isOperator: boolean,
): Promise<{ nickname: string }> {
  const account = await findAccountByEmail({ db }, email);
  const user = account && (await db.find('users', account.id));
  if (!user)
    throw new Error(`${email} is not a member yet. Sign in to the app and pick a nickname first.`);
  if (user.role === 'influencer')
    throw new Error(`${email} is an influencer. An operator needs an account of their own.`);

  await db.doc('users', user.id).update({ role: isOperator ? 'admin' : 'member' });
  return user;
}
