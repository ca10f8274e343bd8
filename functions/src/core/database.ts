import { withDates, type CollectionName, type Collections } from '@danchu/domain';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';

const WRITE_BATCH_SIZE = 500;

const dateConverter: FirestoreDataConverter<unknown> = {
  toFirestore: (document: unknown) => document as DocumentData,
  fromFirestore: (snapshot) => withDates(snapshot.data()),
};

/** Firestore, with each collection typed and each time read as a Date. */
export class Database {
  constructor(readonly firestore: Firestore) {}

  collection<Name extends CollectionName>(name: Name) {
    return this.firestore.collection(name).withConverter(dateConverter) as CollectionReference<
      Collections[Name]
    >;
  }

  doc<Name extends CollectionName>(name: Name, id: string): DocumentReference<Collections[Name]> {
    return this.collection(name).doc(id);
  }

  /** 20 random letters and digits, which every gateway accepts too. */
  newId(): string {
    return this.firestore.collection('ids').doc().id;
  }

  async find<Name extends CollectionName>(name: Name, id: string) {
    return (await this.doc(name, id).get()).data();
  }

  /** In one round trip. Missing documents are left out. */
  async findAll<Name extends CollectionName>(name: Name, ids: string[]) {
    if (ids.length === 0) return [];
    const snapshots = await this.firestore.getAll(...ids.map((id) => this.doc(name, id)));
    return snapshots
      .filter(({ exists }) => exists)
      .map((found) => found.data() as Collections[Name]);
  }

  async list<T>(query: Query<T>): Promise<T[]> {
    return (await query.get()).docs.map((snapshot) => snapshot.data());
  }

  async count(query: Query<unknown>): Promise<number> {
    return (await query.count().get()).data().count;
  }

  /** Walks a query of any size in bounded memory. */
  async *pages<T>(query: Query<T>, size = 200): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
    let rest = query;
    for (;;) {
      const { docs } = await rest.limit(size).get();
      if (docs.length > 0) yield docs;
      if (docs.length < size) return;
      rest = query.startAfter(docs.at(-1));
    }
  }

  /** Applies `write` to every match, with one batch per page. It is not atomic across pages. */
  async writeEach(
    query: Query<unknown>,
    write: (batch: WriteBatch, reference: DocumentReference<unknown>) => void,
  ) {
    for await (const page of this.pages(query.select(), WRITE_BATCH_SIZE)) {
      const batch = this.firestore.batch();
      for (const { ref } of page) write(batch, ref);
      await batch.commit();
    }
  }

  deleteEach(query: Query<unknown>) {
    return this.writeEach(query, (batch, reference) => batch.delete(reference));
  }
}
