import type { ActionName, Area, CollectionName, Collections, Fields, Result } from '@danchu/domain';

/** `id` is the document's name, and a dotted path reaches into a map. */
type FieldOf<C extends CollectionName> =
  (keyof Collections[C] & string) | `${keyof Collections[C] & string}.${string}` | 'id';

type Operator =
  '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'not-in' | 'array-contains' | 'array-contains-any';

export type Value = string | number | boolean | Date | null;
export type Filter<Field = string> = readonly [Field, Operator, Value | readonly Value[]];
export type Sort<Field = string> = readonly [Field, 'asc' | 'desc'];

/** A place in a query: a row's value for each sort, and then its id. */
export type Cursor = readonly Value[];

export interface Row {
  id: string;
}

/** Carries the answer's type; it has no value at run time. */
interface Answering<T> {
  answer?: T;
}

export interface DocumentDescription<T = unknown> extends Answering<T | null> {
  kind: 'document';
  collection: CollectionName;
  id: string;
}

interface Selection<Field = string> {
  where?: readonly Filter<Field>[];
  orderBy?: readonly Sort<Field>[];
  /** For `usePages`, the size of a page. */
  limit: number;
  after?: Cursor;
  through?: Cursor;
}

export interface QueryDescription<T = Row> extends Answering<T[]>, Selection {
  kind: 'query';
  collection: CollectionName;
}

export interface CountDescription extends Answering<number>, Pick<Selection, 'where'> {
  kind: 'count';
  collection: CollectionName;
  limit?: number;
}

interface CallDescription<T = unknown> extends Answering<T> {
  kind: 'call';
  area: Area;
  action: string;
  fields: unknown;
}

export type Listenable<T = unknown> = (DocumentDescription | QueryDescription<unknown>) &
  Answering<T>;

/** What to read, as plain data: equal descriptions share one answer, in memory and on the device. */
export type Description<T = unknown> =
  Listenable<T> | ((CountDescription | CallDescription) & Answering<T>);

export type AnswerTo<D extends Description> = Exclude<D['answer'], undefined>;

export const documentOf = <C extends CollectionName>(
  collection: C,
  id: string,
): DocumentDescription<Collections[C]> => ({ kind: 'document', collection, id });

export const queryOf = <C extends CollectionName>(
  collection: C,
  selection: Selection<FieldOf<C>>,
): QueryDescription<Collections[C]> => ({ kind: 'query', collection, ...selection });

export const countOf = <C extends CollectionName>(
  collection: C,
  selection: { where?: readonly Filter<FieldOf<C>>[]; limit?: number },
): CountDescription => ({ kind: 'count', collection, ...selection });

/** For an action that changes nothing, since it may be sent again at any time. */
export const resultOf = <A extends Area, N extends ActionName<A>>(
  area: A,
  action: N,
  fields: Fields<A, N>,
): CallDescription<Result<A, N>> => ({ kind: 'call', area, action, fields });

export const isListenable = <D extends Description>(
  description: D,
): description is D & Listenable => description.kind === 'document' || description.kind === 'query';
