export { brandKeyOf, suggestBrands, type Brand } from './brands';
export * from './calls';
export * from './fold';
export { hasEveryWord, SEARCH_VERSION } from './keys';
export * from './plan';
export * from './sizes';
