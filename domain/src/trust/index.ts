export * from './calls';
export * from './documents';
export * from './handles';
export * from './record';
export * from './reports';
export * from './trustedSeller';
