import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Failure } from './failure';

const isOnline = () => onlineManager.isOnline();

/** True while the device has a network and the server answers over it. */
export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, isOnline);

export function requireOnline() {
  if (!isOnline()) throw new Failure('offline');
}
