import { createContext, use, type ComponentType } from 'react';
import type { MediaStore } from './mediaStore';
import type { PushService } from './pushService';
import type { Settings } from './settings';

export interface SignInSlotProps {
  /** Signs in with a Firebase custom token; the screen then carries on as after any sign-in. */
  signInWithToken: (token: string) => Promise<void>;
}

/** What an entry point hands in. Without an optional service, only the actions that need it fail. */
export interface Services {
  settings: Settings;
  media?: MediaStore;
  push?: PushService;
  /** Further ways to sign in, shown under the screen's own. */
  SignInSlot?: ComponentType<SignInSlotProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the app’s root above it');
  return services;
}
