export * from './calls';
export * from './documents';
export * from './notices';
export * from './parcels';
export * from './phases';
