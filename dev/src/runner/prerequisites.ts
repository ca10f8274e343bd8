import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

const PROGRAMS = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools',
  java: 'Java is not on PATH. The Firestore emulator needs Java 21, or 17 with firebase-tools 14.',
};

export async function requirePrograms() {
  for (const [program, advice] of Object.entries(PROGRAMS)) {
    if (!(await which(program, { nothrow: true }))) throw new Error(advice);
  }
}

export async function requireFreePorts(ports: Record<string, number>, host: string) {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop what holds it, and try again.`);
    });
    await once(probe.close(), 'close');
  }
}
