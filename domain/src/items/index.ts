export * from './availability';
export * from './calls';
export * from './documents';
export * from './listing';
