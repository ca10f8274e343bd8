import { expect, test } from 'vitest';
import { findRequiredExemptFields, missingIndexes } from '../support/indexes';

/** `-price` is descending, and `tags[]` is array-contains. */
const index = (fields: string) => ({
  collectionGroup: 'items',
  queryScope: 'COLLECTION',
  fields: fields.split(' ').map((field) => ({
    fieldPath: field.replace(/^-|\[]$/g, ''),
    ...(field.endsWith('[]')
      ? { arrayConfig: 'CONTAINS' }
      : { order: field.startsWith('-') ? 'DESCENDING' : 'ASCENDING' }),
  })),
});

test.each([
  ['equalities alone need none', 'sellerId state __name__', [], []],
  ['equalities on quoted map keys need none', 'terms.cdg terms.`울` __name__', [], []],
  ['an equality and a range need one', 'lane runAt __name__', [], ['lane runAt']],
  ['a sort is told by its place, whatever its name', 'state kind __name__', [], ['state kind']],
  ['the direction matters', 'listed -price -__name__', ['listed price'], ['listed -price']],
  ['indexes with one sort merge', 'listed tags[] price', ['listed price', 'tags[] price'], []],
  ['only the unserved field is asked for', 'kind listed price', ['listed price'], ['kind price']],
  ['equalities may be declared in any order', 'kind listed price', ['listed kind price'], []],
  ['an index with a further filter is no use', 'kind price', ['listed kind price'], ['kind price']],
  ['two sorts need one', '-listedAt -price', ['listed -listedAt -price'], ['-listedAt -price']],
])('%s', (_title, query, declared, missing) => {
  expect(missingIndexes([index(query)], declared.map(index))).toEqual(missing.map(index));
});

test.each([
  ['a sort alone needs its single-field index', '-listedAt', 'listedAt', ['items.listedAt']],
  ['an exemption on a map covers its subfields', 'search.brand state', 'search', ['items.search']],
  ['a composite index needs no single-field index', 'listed -listedAt', 'listedAt', []],
])('%s', (_title, query, fieldPath, expected) => {
  const exemptions = [{ collectionGroup: 'items', fieldPath }];
  expect(findRequiredExemptFields([index(query)], exemptions)).toEqual(expected);
});
