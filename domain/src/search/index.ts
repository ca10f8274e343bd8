export { brandKeyOf, splitSearchWords, suggestBrands, type Brand } from './brands';
export * from './calls';
export * from './documents';
export * from './fold';
export { hasEveryWord, SEARCH_VERSION } from './keys';
export * from './plan';
export * from './sizes';
