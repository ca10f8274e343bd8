interface Field {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** As in firestore.indexes.json. A query is described by the one index that would serve it alone. */
export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: Field[];
}

/**
 * The emulator does not say which fields a query only matches, and which it sorts, sums or takes
 * a range of. A field that is not named here counts as sorted, which at worst costs an index.
 */
const MATCHED_ONLY =
  /(Id|Key)$|^(search|terms)\.|^(active|awaitsAccount|category|condition|featured|hasCompletedOrder|isUnsold|joinedAfter|kind|lane|listed|muted|read|role|socialHandle|state|topic|type|waitsOn|wasPaid|won)$/;

const keyOf = (...fields: Field[]) =>
  fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`).join();

/** Every index ends with the document's name, in the direction of the field before it. */
function withoutImpliedName(fields: Field[]): Field[] {
  const implied = { fieldPath: '__name__', order: fields.at(-2)?.order ?? 'ASCENDING' };
  return fields.filter((field) => keyOf(field) !== keyOf(implied));
}

const unquotePath = (fieldPath: string) => fieldPath.replaceAll('`', '');

/** The emulator lists the matched fields first, by the alphabet. */
function partsOf(query: Index) {
  const fields = withoutImpliedName(query.fields);
  const isMatched = ({ fieldPath, order, arrayConfig }: Field, position: number) =>
    (arrayConfig || (order === 'ASCENDING' && MATCHED_ONLY.test(fieldPath))) &&
    unquotePath(fieldPath) > unquotePath(fields[position - 1]?.fieldPath ?? '');
  const firstSorted = fields.findIndex((field, position) => !isMatched(field, position));
  const split = firstSorted < 0 ? fields.length : firstSorted;
  return { matched: fields.slice(0, split), sorted: fields.slice(split) };
}

/** Firestore merges indexes that end in the same sort, if together they hold every matched field. */
function lackingFor(query: Index, indexes: Index[]): Index | null {
  const { matched, sorted } = partsOf(query);
  if (sorted.length === 0 || matched.length + sorted.length === 1) return null;

  const wanted = matched.map((field) => keyOf(field));
  const usable = indexes
    .filter((index) => index.collectionGroup === query.collectionGroup)
    .filter((index) => index.queryScope === query.queryScope)
    .filter(({ fields }) => keyOf(...fields.slice(-sorted.length)) === keyOf(...sorted))
    .map(({ fields }) => fields.slice(0, -sorted.length).map((field) => keyOf(field)))
    .filter((keys) => keys.every((key) => wanted.includes(key)));
  const unserved = matched.filter((field) => !usable.flat().includes(keyOf(field)));
  if (usable.length > 0 && unserved.length === 0) return null;
  return { ...query, fields: [...unserved, ...sorted] };
}

/** A small set of indexes that, with the declared ones, serves every query. */
export function missingIndexes(queries: Index[], declared: Index[]): Index[] {
  const missing: Index[] = [];
  for (const query of queries.toSorted((a, b) => a.fields.length - b.fields.length)) {
    const lacking = lackingFor(query, [...declared, ...missing]);
    if (lacking) missing.push(lacking);
  }
  return missing.sort((a, b) => a.collectionGroup.localeCompare(b.collectionGroup));
}

/** The exempted fields whose single-field index a query needs, as `collection.field`. */
export function findRequiredExemptFields(
  queries: Index[],
  exemptions: { collectionGroup: string; fieldPath: string }[],
): string[] {
  const requiredPaths = queries.flatMap((query) => {
    const { matched, sorted } = partsOf(query);
    const fields = [...matched, ...sorted];
    const usesSingleFieldIndexes = sorted.length === 0 || fields.length === 1;
    if (!usesSingleFieldIndexes) return [];
    return fields.map(({ fieldPath }) => `${query.collectionGroup}.${fieldPath}`);
  });
  // An exemption on a map also covers its subfields.
  return exemptions
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`)
    .filter((exemptPath) => requiredPaths.some((path) => `${path}.`.startsWith(`${exemptPath}.`)));
}
