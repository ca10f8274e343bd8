import { useCallback, useLayoutEffect, useRef } from 'react';
import { useGo } from '../shell/go';
import { useSession, type Member, type Session } from './session';

type Intent = (member: Member) => unknown;

let waitingIntent: Intent | null = null;

/** What was tapped before sign-in, once only. Sign-in runs it on success, and drops it otherwise. */
export function takeIntent(): Intent | null {
  const intent = waitingIntent;
  waitingIntent = null;
  return intent;
}

/** A tap in the first moment of a start must not send a member to Sign-in. */
const knownSession = () =>
  new Promise<Session>((resolve) => {
    const stop = useSession.subscribe((session) => {
      if (session.status === 'unknown') return;
      stop();
      resolve(session);
    });
  });

async function runAsMember(intent: Intent, openSignIn: () => void) {
  const current = useSession.getState();
  const session = current.status === 'unknown' ? await knownSession() : current;
  if (session.status === 'member') return void (await intent(session));
  waitingIntent = intent;
  openSignIn();
}

/**
 * A handler for something that needs an account. Tapped signed out, it leads through sign-in and
 * runs afterwards, even if its button has left the screen, so `action` is told who the member is.
 */
export function useMemberAction<Args extends unknown[]>(
  action: (member: Member, ...args: Args) => unknown,
): (...args: Args) => Promise<void> {
  const go = useGo();
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });
  return useCallback(
    (...args) =>
      runAsMember(
        (member) => latest.current(member, ...args),
        () => go.to('SignIn'),
      ),
    [go],
  );
}
