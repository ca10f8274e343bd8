import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { unique } from '../support/samples';

export const EVERYONE = ['signedOut', 'stranger', 'owner', 'operator'];

/** Four clients under the real rules. Each signed-in one has its name as its uid. */
export function fourClients() {
  let environment: RulesTestEnvironment;
  const clients = new Map();

  const store = (path: string, data: object) =>
    environment.withSecurityRulesDisabled((server) => setDoc(doc(server.firestore(), path), data));

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: `demo-${unique()}`,
      firestore: { rules },
    });
    clients.set('signedOut', environment.unauthenticatedContext().firestore());
    for (const uid of EVERYONE.slice(1)) {
      clients.set(uid, environment.authenticatedContext(uid).firestore());
      await store(`users/${uid}`, {
        role: uid === 'operator' ? 'admin' : 'member',
        bio: '',
        avatarKey: null,
      });
    }
  });
  afterAll(() => environment.cleanup());

  /** Those for whom the rules let an attempt through. */
  async function whoCan(attempt: (db) => Promise<unknown>) {
    const allowed = [];
    for (const [name, db] of clients) {
      try {
        await attempt(db);
        allowed.push(name);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowed;
  }

  const createClient = (uid: string, provider = 'custom') =>
    environment.authenticatedContext(uid, { firebase: { sign_in_provider: provider } }).firestore();

  return { store, whoCan, createClient };
}
