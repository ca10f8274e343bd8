import type { Account, User } from '@danchu/domain';
import { useEffect, useLayoutEffect } from 'react';
import { endAuthSession } from '../api/auth';
import { documentOf } from '../api/descriptions';
import { useOnline } from '../api/online';
import { useRead } from '../api/useRead';
import { commit, updating } from '../api/writes';
import { useDevice } from '../device/storage';
import { useLocale } from '../i18n';
import { useOwnership } from './owner';
import { useMyId, useSession, type Session } from './session';

const LIVE = { live: true, keep: true };
const NOBODY = { user: null, account: null };

function signedInAs(user: User | null | undefined, account: Account | null | undefined): Session {
  if (user && account) return { status: 'member', user, account };
  return { status: user === null || account === null ? 'needs_profile' : 'unknown', ...NOBODY };
}

/** Mail and push are worded by the server, in the language that the app was last used in. */
function useLanguageOnAccount() {
  const myId = useMyId();
  const locale = useLocale();
  const isOnline = useOnline();
  useEffect(() => {
    if (!myId || !isOnline || useSession.getState().account?.locale === locale) return;
    // The next start tries again.
    commit(updating('accounts', myId, { locale })).catch(() => undefined);
  }, [myId, locale, isOnline]);
}

/** Draws nothing. It keeps `useSession` true to the live profile and account. */
export function SessionKeeper() {
  const uid = useDevice((device) => device.owner);
  const isConfirmed = useOwnership((ownership) => ownership.isConfirmed);
  const user = useRead(uid ? documentOf('users', uid) : null, LIVE).data;
  const account = useRead(uid ? documentOf('accounts', uid) : null, LIVE).data;

  useLayoutEffect(() => {
    const next: Session = uid
      ? signedInAs(user, account)
      : { status: isConfirmed ? 'signed_out' : 'unknown', ...NOBODY };
    const wasDeleted = useSession.getState().status === 'member' && user === null;
    if (wasDeleted) void endAuthSession();
    // The two documents change together, but their listeners answer one after the other.
    else if (!(user && account === null)) useSession.setState(next, true);
  }, [uid, isConfirmed, user, account]);

  useLanguageOnAccount();
  return null;
}
