import { endAuthSession } from '../api/auth';
import { useServices } from '../integrations/services';
import { useMyId } from './session';

/** Ends the session, offline too. All that the device kept for the member goes with it. */
export function useSignOut(): () => Promise<void> {
  const { push } = useServices();
  const myId = useMyId();
  return async () => {
    if (myId) await push?.unregister(myId).catch(() => undefined);
    await endAuthSession();
  };
}
