import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useOnline } from '../api';
import { openSystemSettings } from '../components/externalLinks';
import { showToast } from '../components/toast';
import type { PushPermission } from '../integrations/pushService';
import { useServices } from '../integrations/services';
import { useGo } from '../shell/go';
import { useMyId } from './session';

export const usePushRegistration = create<{ userId?: string; permission?: PushPermission }>(
  () => ({}),
);

const clearRegistration = () => usePushRegistration.setState({}, true);

/** Opens the system settings, and registers again on return, because the permission may have changed. */
export function openPushSettings() {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    clearRegistration();
  });
  return openSystemSettings();
}

/** Draws nothing. It registers the member's device, and raises a toast for each push. */
export function PushReceiver() {
  const { push } = useServices();
  const go = useGo();
  const userId = useMyId();
  const isOnline = useOnline();
  const isRegistered = usePushRegistration((registration) => registration.userId === userId);

  useEffect(() => {
    if (!userId || !isOnline || isRegistered) return;
    push?.register(userId).then(
      (permission) => usePushRegistration.setState({ userId, permission }),
      // The list has every notification meanwhile, and the next reconnection tries again.
      () => undefined,
    );
  }, [push, userId, isOnline, isRegistered]);

  useEffect(() => {
    if (!userId) return;
    const stop = push?.onReceive(({ title, body, path, wasTapped }) => {
      if (wasTapped) go.open(path);
      else showToast({ title, message: body, tone: 'info', onPress: () => go.open(path) });
    });
    return () => {
      stop?.();
      clearRegistration();
    };
  }, [push, userId, go]);

  return null;
}
