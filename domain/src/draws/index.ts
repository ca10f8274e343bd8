export * from './calls';
export * from './documents';
