// Everything that builds or queries search keys. It is a separate entry point because its brand and
// vocabulary tables would otherwise be part of the web app's entry scripts.
export * from './items/newItem';
export { brandKeyOf, splitSearchWords, suggestBrands } from './search/brands';
export { hasEveryWord, SEARCH_VERSION } from './search/keys';
export * from './search/plan';
export * from './wardrobes/directory';
