export * from './calls';
export * from './documents';
export type { MarketNews } from './notices';
export * from './parcels';
export * from './phases';
