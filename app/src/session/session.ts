import type { Account, User } from '@danchu/domain';
import { create } from 'zustand';

export interface Member {
  user: User;
  account: Account;
}

export type Session =
  | { status: 'unknown' | 'signed_out' | 'needs_profile'; user: null; account: null }
  | ({ status: 'member' } & Member);

export const useSession = create<Session>(() => ({ status: 'unknown', user: null, account: null }));

/** My live profile. Null unless a member is signed in. */
export const useMe = (): User | null => useSession((session) => session.user);

/** Unlike `useMe`, it causes no redraw when the profile changes. */
export const useMyId = (): string | null => useSession((session) => session.user?.id ?? null);

export const useAccount = (): Account | null => useSession((session) => session.account);

/** For screens whose route admits only members. */
export function useMember(): Member {
  const session = useSession();
  if (session.status !== 'member') throw new Error('useMember needs a route for members');
  return session;
}
