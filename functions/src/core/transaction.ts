import { Refusal, type CollectionName, type Collections } from '@danchu/domain';
import type {
  DocumentData,
  PartialWithFieldValue,
  Precondition,
  Query,
  Transaction,
  UpdateData,
} from 'firebase-admin/firestore';
import type { Context } from './context';
import type { Database } from './database';
import { restoreAbortedStatus } from './errors';

/** Firestore's types find dotted paths only in plain object types, not in interfaces. */
type Plain<T> = T extends Date | unknown[] ? T : { [Key in keyof T]: Plain<T[Key]> };

/**
 * One atomic change at one instant. Firestore wants all reads before any write, so writes wait
 * until the end: steps can read and write in any order, but no read sees this change's own writes.
 */
export class Tx {
  private readonly writes: (() => void)[] = [];

  constructor(
    private readonly transaction: Transaction,
    readonly db: Database,
    readonly now: Date,
  ) {}

  async find<Name extends CollectionName>(name: Name, id: string) {
    return (await this.transaction.get(this.db.doc(name, id))).data();
  }

  /** Refuses with `not_found` if there is no such document. */
  async get<Name extends CollectionName>(name: Name, id: string): Promise<Collections[Name]> {
    const document = await this.find(name, id);
    if (!document) throw new Refusal('not_found');
    return document;
  }

  async list<T>(query: Query<T>): Promise<T[]> {
    const { docs } = await this.transaction.get(query).catch(restoreAbortedStatus);
    return docs.map((snapshot) => snapshot.data());
  }

  create<Name extends CollectionName>(name: Name, id: string, document: Collections[Name]) {
    this.writes.push(() => this.transaction.create(this.db.doc(name, id), document));
  }

  set<Name extends CollectionName>(name: Name, id: string, document: Collections[Name]) {
    this.writes.push(() => this.transaction.set(this.db.doc(name, id), document));
  }

  /** Like `update`, but makes the document if it is missing. */
  merge<Name extends CollectionName>(
    name: Name,
    id: string,
    fields: PartialWithFieldValue<Collections[Name]>,
  ) {
    this.writes.push(() => this.transaction.set(this.db.doc(name, id), fields, { merge: true }));
  }

  update<Name extends CollectionName>(
    name: Name,
    id: string,
    fields: UpdateData<Plain<Collections[Name]>>,
    precondition: Precondition = { exists: true },
  ) {
    this.writes.push(() =>
      this.transaction.update(this.db.doc(name, id), fields as DocumentData, precondition),
    );
  }

  delete(name: CollectionName, id: string) {
    this.writes.push(() => this.transaction.delete(this.db.doc(name, id)));
  }

  flush() {
    for (const write of this.writes) write();
  }
}

/** Firestore may run `change` more than once, so it calls nothing outside Firestore. */
export function transact<T>(
  { db, clock }: Context,
  change: (tx: Tx) => Promise<T> | T,
): Promise<T> {
  return db.firestore.runTransaction(async (transaction) => {
    const tx = new Tx(transaction, db, clock.now());
    const result = await change(tx);
    tx.flush();
    return result;
  });
}
