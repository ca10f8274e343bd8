/** A Firestore document with each Timestamp turned into a Date. */
export function withDates(stored: unknown): unknown {
  if (typeof stored !== 'object' || stored === null) return stored;
  if (Array.isArray(stored)) return stored.map(withDates);
  if ('toDate' in stored && typeof stored.toDate === 'function') return stored.toDate();
  return Object.fromEntries(Object.entries(stored).map(([key, value]) => [key, withDates(value)]));
}

/** Reads a call's result or a cached document. Every time, and nothing else, has a name that ends in `At`. */
export const parseWithDates = (json: string): unknown =>
  JSON.parse(json, (key, value: unknown) =>
    key.endsWith('At') && typeof value === 'string' ? new Date(value) : value,
  );
