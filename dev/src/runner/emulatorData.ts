import { urlOf, type Ports } from '../addresses';
import { postJson, request } from '../request';

export async function eraseProject(ports: Ports, projectId: string) {
  const erase = (port: number, what: string) =>
    request(`${urlOf(port)}/emulator/v1/projects/${projectId}/${what}`, { method: 'DELETE' });
  await Promise.all([
    erase(ports.firestore, 'databases/(default)/documents'),
    erase(ports.auth, 'accounts'),
  ]);
}

export const exportEmulators = (ports: Ports, path: string) =>
  postJson(`${urlOf(ports.hub)}/_admin/export`, { path });

/** Triggers manage some 75 events a second, far fewer than a seed or an erase makes. */
export async function withoutTriggers(ports: Ports, work: () => Promise<unknown>) {
  const turn = (how: 'enable' | 'disable') =>
    request(`${urlOf(ports.hub)}/functions/${how}BackgroundTriggers`, { method: 'PUT' });
  await turn('disable');
  await work().finally(() => turn('enable'));
}
