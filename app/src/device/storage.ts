import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const ROOT = 'danchu/';
const OWNER_KEY = `${ROOT}owner`;

const prefixOf = (owner: string | null) => `${ROOT}${owner ?? 'guest'}/`;

interface DeviceState {
  /** The uid whose things the device holds. Null for a guest. */
  owner: string | null;
  /** A mirror of the storage, so that a first render need not wait for it. */
  entries: Readonly<Record<string, string>>;
}

export const useDevice = create<DeviceState>(() => ({ owner: null, entries: {} }));

/** A full or locked storage costs only the next start its head start. */
const ignore = () => undefined;

async function dropAllBut(owner: string | null): Promise<string[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(ROOT) && key !== OWNER_KEY,
  );
  const isOwn = (key: string) => key.startsWith(prefixOf(owner));
  const others = keys.filter((key) => !isOwn(key));
  if (others.length > 0) await AsyncStorage.multiRemove(others);
  return keys.filter(isOwn);
}

async function load() {
  const owner = await AsyncStorage.getItem(OWNER_KEY);
  useDevice.setState({ owner, entries: {} });
  const stored = await AsyncStorage.multiGet(await dropAllBut(owner));
  const entries = stored.map(([key, text]) => [key.slice(prefixOf(owner).length), text ?? '']);
  useDevice.setState({ entries: Object.fromEntries(entries) });
}

/** Reads what the last visit kept, without waiting for Auth to say whose device this is. */
export const loadDevice = (): Promise<void> => load().catch(ignore);

/** Gives the device to another account, or to a guest, and drops all that it held. */
export async function handDeviceTo(owner: string | null) {
  useDevice.setState({ owner, entries: {} });
  const naming = owner
    ? AsyncStorage.setItem(OWNER_KEY, owner)
    : AsyncStorage.removeItem(OWNER_KEY);
  await Promise.all([naming, dropAllBut(owner)]).catch(ignore);
}

/** Null removes the entry. A write that arrives after its owner has left is dropped. */
export function writeEntry(owner: string | null, name: string, text: string | null) {
  const device = useDevice.getState();
  const { [name]: previous = null, ...others } = device.entries;
  if (owner !== device.owner || text === previous) return;

  useDevice.setState({ entries: text === null ? others : { ...others, [name]: text } });
  const key = prefixOf(owner) + name;
  (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text)).catch(ignore);
}
