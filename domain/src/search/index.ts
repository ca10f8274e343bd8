export * from './calls';
export * from './documents';
export * from './fold';
export * from './sizes';
