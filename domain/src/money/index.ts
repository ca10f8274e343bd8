export * from './banks';
export * from './calls';
export * from './documents';
export * from './ledger';
export * from './pricing';
