import { idField, Refusal, withDates } from '@danchu/domain';
import type { FirebaseApp } from 'firebase/app';
import * as sdk from 'firebase/firestore';
import * as v from 'valibot';
import type { Settings } from '../../integrations/settings';
import { fullOrderOf } from '../cursors';
import type { CountDescription, Listenable, QueryDescription } from '../descriptions';
import { Failure } from '../failure';
import type { Write } from '../writes';

interface Observer {
  onAnswer(answer: unknown): void;
  onError(error: Error): void;
  /** The server had answered, and Firestore has since lost touch with it. */
  onSilence(): void;
}

const pathOf = (field: string) => (field === 'id' ? sdk.documentId() : field);

/** Search grams are the server's business, and would double an item's size on the device. */
function dataOf(snapshot: sdk.DocumentSnapshot): unknown {
  if (!snapshot.exists()) return null;
  const { search: _search, ...fields } = snapshot.data();
  return withDates({ ...fields, id: snapshot.id });
}

const codeOf = (error: unknown) => (error instanceof Error && 'code' in error ? error.code : null);
const isDenied = (error: unknown) => codeOf(error) === 'permission-denied';

function translate(error: unknown): Error {
  const code = codeOf(error);
  if (isDenied(error)) return new Refusal('not_allowed');
  if (code === 'not-found') return new Refusal('not_found');
  const isLost = code === 'unavailable' || code === 'deadline-exceeded' || code === 'unknown';
  return new Failure(isLost ? 'unreachable' : 'unexpected', error);
}

/** An id from a link may be anything, such as a path to some other document. */
const cannotExist = (description: Listenable) =>
  description.kind === 'document' && !v.is(idField, description.id);

/** All use of the Firestore SDK. Only the server's answers come out, never the SDK's guesses. */
export function openDatabase(app: FirebaseApp, emulators: Settings['emulators']) {
  // This collector remembers ended listeners, so one that resumes is sent only what changed.
  const garbageCollector = sdk.memoryLruGarbageCollector();
  const db = sdk.initializeFirestore(app, {
    localCache: sdk.memoryLocalCache({ garbageCollector }),
  });
  if (emulators) sdk.connectFirestoreEmulator(db, emulators.host, emulators.firestorePort);
  // The SDK would log being offline as an error; the app shows it instead.
  sdk.setLogLevel('silent');

  function queryFor(description: QueryDescription<unknown> | CountDescription) {
    const { collection, where = [], limit } = description;
    const parts: sdk.QueryConstraint[] = where.map(([field, operator, value]) =>
      sdk.where(pathOf(field), operator, value),
    );
    if (description.kind === 'query') {
      const { orderBy, after, through } = description;
      const order = (orderBy ?? after ?? through) ? fullOrderOf(description) : [];
      parts.push(...order.map(([field, direction]) => sdk.orderBy(pathOf(field), direction)));
      if (after) parts.push(sdk.startAfter(...after));
      if (through) parts.push(sdk.endAt(...through));
    }
    if (limit !== undefined) parts.push(sdk.limit(limit));
    return sdk.query(sdk.collection(db, collection), ...parts);
  }

  async function ask(description: Listenable | CountDescription): Promise<unknown> {
    if (description.kind === 'count')
      return (await sdk.getCountFromServer(queryFor(description))).data().count;
    if (description.kind === 'query')
      return (await sdk.getDocsFromServer(queryFor(description))).docs.map(dataOf);
    if (cannotExist(description)) return null;
    return dataOf(await sdk.getDocFromServer(sdk.doc(db, description.collection, description.id)));
  }

  return {
    fetch: (description: Listenable | CountDescription) =>
      ask(description).catch((error: unknown) => {
        if (description.kind === 'document' && isDenied(error)) return null;
        throw translate(error);
      }),

    listen(description: Listenable, { onAnswer, onError, onSilence }: Observer): () => void {
      if (cannotExist(description)) {
        onAnswer(null);
        return () => undefined;
      }
      let isInTouch = false;
      const receive = (snapshot: sdk.DocumentSnapshot | sdk.QuerySnapshot) => {
        if (isInTouch && snapshot.metadata.fromCache) onSilence();
        isInTouch = !snapshot.metadata.fromCache;
        if (isInTouch) onAnswer('docs' in snapshot ? snapshot.docs.map(dataOf) : dataOf(snapshot));
      };
      const options = { includeMetadataChanges: true };
      const fail = (error: unknown) => onError(translate(error));
      if (description.kind === 'query')
        return sdk.onSnapshot(queryFor(description), options, receive, fail);

      const document = sdk.doc(db, description.collection, description.id);
      return sdk.onSnapshot(document, options, receive, (error) =>
        isDenied(error) ? onAnswer(null) : fail(error),
      );
    },

    /** A transaction fails when there is no connection, where a plain write would be queued. */
    commit: (writes: Write[]) =>
      sdk
        .runTransaction(
          db,
          async (transaction) => {
            for (const write of writes) {
              const document = sdk.doc(db, write.collection, write.id);
              if (write.kind === 'set') transaction.set(document, write.fields);
              else if (write.kind === 'update') transaction.update(document, write.fields);
              else transaction.delete(document);
            }
          },
          { maxAttempts: 1 },
        )
        .catch((error: unknown) => {
          throw translate(error);
        }),

    /** Left alone, the SDK waits up to a minute between its tries. */
    async reconnect() {
      await sdk.disableNetwork(db);
      await sdk.enableNetwork(db);
    },
  };
}
