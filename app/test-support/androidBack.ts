import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type Listener = Parameters<typeof BackHandler.addEventListener>[1];

let listeners: Listener[] = [];

// Tests run the iOS files, whose BackHandler discards its listeners.
BackHandler.addEventListener = (_eventName, listener) => {
  listeners = [listener, ...listeners];
  return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
};

/** Like Android, calls the listeners from newest to oldest until one returns true. */
export const pressAndroidBack = () =>
  act(async () => listeners.some((listener) => listener({} as never)));
