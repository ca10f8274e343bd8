import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { unique } from '../support/samples';

export const EVERYONE = ['signedOut', 'stranger', 'owner', 'operator'];

/** Four clients under the real rules. Each signed-in one has its name as its uid. */
export function setUpClients() {
  let environment: RulesTestEnvironment;
  const clients = new Map();

  const storeDocument = (path: string, data: object) =>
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
      await storeDocument(`users/${uid}`, {
        role: uid === 'operator' ? 'admin' : 'member',
        bio: '',
        avatarKey: null,
      });
    }
  });
  afterAll(() => environment.cleanup());

  /** The names of the clients for which the rules allow `request`. */
  async function listAllowedClients(request: (db) => Promise<unknown>) {
    const allowed = [];
    for (const [name, db] of clients) {
      try {
        await request(db);
        allowed.push(name);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowed;
  }

  const whoCan = {
    get: (path: string) => listAllowedClients((db) => getDoc(doc(db, path))),
    set: (path: string, data: object) => listAllowedClients((db) => setDoc(doc(db, path), data)),
    update: (path: string, fields: object) =>
      listAllowedClients((db) => updateDoc(doc(db, path), fields)),
    delete: (path: string) => listAllowedClients((db) => deleteDoc(doc(db, path))),
    list(name: string, equalFields: object = {}, pageSize?: number) {
      const filters = Object.entries(equalFields).map(([field, value]) =>
        where(field, '==', value),
      );
      const limits = pageSize ? [limit(pageSize)] : [];
      return listAllowedClients((db) =>
        getDocs(query(collection(db, name), ...filters, ...limits)),
      );
    },
  };

  function getAsOwner(path: string, provider: string) {
    const token = { firebase: { sign_in_provider: provider } };
    return getDoc(doc(environment.authenticatedContext('owner', token).firestore(), path));
  }

  return { storeDocument, whoCan, getAsOwner };
}
