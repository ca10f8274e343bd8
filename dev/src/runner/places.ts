import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { LOOPBACK, portsAround } from '../addresses';
import type { Place } from '../place';
import { workFolderOf } from './folders';

/** On loopback, with data that the next start throws away. */
export function scratchPlace(appPort: number): Place {
  const ports = portsAround(appPort);
  return { ports, host: LOOPBACK, dataFolder: join(workFolderOf(ports), 'data') };
}

export const localNetworkAddress = (): string | undefined =>
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
