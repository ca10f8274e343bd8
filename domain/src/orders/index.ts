export * from './calls';
export * from './carriers';
export * from './deadlines';
export * from './documents';
export * from './transitions';
