import type { CollectionName } from '@danchu/domain';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { saveAnswer, savedAnswer, type Shelf } from '../device/answerCache';
import { useDevice } from '../device/storage';
import type { Row } from './descriptions';
import { shareKeptRows } from './queryClient';

/** Many tiles show the same seller; only the first of them saves the answer. */
const savedAs = new WeakMap<object, string>();

function saveOnce(owner: string | null, shelf: Shelf, key: string, answer: unknown) {
  const name = `${owner}/${key}`;
  if (savedAs.get(Object(answer)) === name) return;
  savedAs.set(Object(answer), name);
  saveAnswer(owner, shelf, key, answer);
}

interface Keeping {
  shelf?: Shelf;
  /** The answer is a list of this collection's documents, each of which can then open offline. */
  rowsOf?: CollectionName;
}

/**
 * Saves each of the server's answers on the device, and gives the saved one while `fresh` is still
 * undefined. A null key keeps nothing.
 */
export function useKeptAnswer<T>(
  key: string | null,
  fresh: T | undefined,
  { shelf = 'lists', rowsOf }: Keeping = {},
): T | undefined {
  const owner = useDevice((device) => device.owner);
  const isWaiting = fresh === undefined;
  const kept = useMemo(
    () => (key !== null && isWaiting ? (savedAnswer(shelf, key) as T | undefined) : undefined),
    [shelf, key, isWaiting],
  );

  useEffect(() => {
    if (key !== null && fresh !== undefined) saveOnce(owner, shelf, key, fresh);
  }, [owner, shelf, key, fresh]);

  useEffect(() => {
    if (rowsOf && kept) shareKeptRows(rowsOf, kept as unknown as Row[]);
  }, [rowsOf, kept]);

  return isWaiting ? kept : fresh;
}

/** The first `count` rows. The array keeps its identity as later pages load, so it is saved once. */
export function useFirstRows<T>(rows: T[] | undefined, count: number): T[] | undefined {
  const selectFirstRows = useShallow((allRows: T[] | undefined) => allRows?.slice(0, count));
  return selectFirstRows(rows);
}
