import { parseWithDates } from '@danchu/domain';
import { useDevice, writeEntry } from './storage';

/** Each has bounds of its own, so that a long browse of items cannot push the orders out. */
export const SHELVES = {
  documents: { maxEntries: 300, maxLength: 600_000 },
  lists: { maxEntries: 60, maxLength: 1_200_000 },
};

export type Shelf = keyof typeof SHELVES;

/** One answer may take this share of its shelf. */
const LARGEST_SHARE = 1 / 4;

/** Increment it when a cached document's shape changes. Entries of any other version are dropped. */
const CACHE_VERSION = 1;

/** `v<version> <saved at> <checksum> <JSON>` */
const ENTRY_HEAD = new RegExp(`^v${CACHE_VERSION} (\\d+) (\\w+) `);

/** FNV-1a. Screens trust a document's shape, so one that was altered in storage must not reach them. */
function checksumOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

function jsonIn(entry: string): string | undefined {
  const [head = '', , checksum] = ENTRY_HEAD.exec(entry) ?? [];
  const json = entry.slice(head.length);
  return checksum === checksumOf(json) ? json : undefined;
}

const savedAtOf = (entry: string) => Number(ENTRY_HEAD.exec(entry)?.[1] ?? 0);

const entriesOn = (shelf: Shelf) =>
  Object.entries(useDevice.getState().entries).filter(([name]) => name.startsWith(`${shelf}/`));

function dropOldest(owner: string | null, shelf: Shelf) {
  const { maxEntries, maxLength } = SHELVES[shelf];
  const newestFirst = entriesOn(shelf)
    .map(([name, entry]) => ({ name, length: entry.length, savedAt: savedAtOf(entry) }))
    .reverse()
    .sort((a, b) => b.savedAt - a.savedAt);
  let total = 0;
  for (const [index, { name, length }] of newestFirst.entries()) {
    total += length;
    if (index >= maxEntries || total > maxLength) writeEntry(owner, name, null);
  }
}

export function saveAnswer(owner: string | null, shelf: Shelf, key: string, answer: unknown) {
  const json = JSON.stringify(answer);
  const fits = json.length <= SHELVES[shelf].maxLength * LARGEST_SHARE;
  const entry = `v${CACHE_VERSION} ${Date.now()} ${checksumOf(json)} ${json}`;
  writeEntry(owner, `${shelf}/${key}`, fits ? entry : null);
  dropOldest(owner, shelf);
}

/** Undefined if the entry is missing or corrupt. A corrupt entry is removed. */
export function savedAnswer(shelf: Shelf, key: string): unknown {
  const { owner, entries } = useDevice.getState();
  const name = `${shelf}/${key}`;
  const entry = entries[name];
  if (entry === undefined) return undefined;

  const json = jsonIn(entry);
  if (json !== undefined) return parseWithDates(json);
  writeEntry(owner, name, null);
  return undefined;
}
