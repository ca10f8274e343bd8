import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '../api';
import { showToast } from '../components/toast';
import type { PushPermission } from '../integrations/pushService';
import { useServices } from '../integrations/services';
import { useGo } from '../shell/go';
import { useMyId } from './session';

export const usePushRegistration = create<{ userId?: string; permission?: PushPermission }>(
  () => ({}),
);

/** Draws nothing. It registers the member's device, and raises a toast for each push. */
export function PushReceiver() {
  const { push } = useServices();
  const go = useGo();
  const userId = useMyId();
  const isOnline = useOnline();

  useEffect(() => {
    if (!userId || !isOnline || usePushRegistration.getState().userId === userId) return;
    push?.register(userId).then(
      (permission) => usePushRegistration.setState({ userId, permission }),
      // The list has every notification meanwhile, and the next reconnection tries again.
      () => undefined,
    );
  }, [push, userId, isOnline]);

  useEffect(() => {
    if (!userId) return;
    const stop = push?.onReceive(({ title, body, path, wasTapped }) => {
      if (wasTapped) go.open(path);
      else showToast({ title, message: body, tone: 'info', onPress: () => go.open(path) });
    });
    return () => {
      stop?.();
      usePushRegistration.setState({}, true);
    };
  }, [push, userId, go]);

  return null;
}
