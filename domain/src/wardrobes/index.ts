export * from './calls';
export * from './directory';
export * from './documents';
export * from './followerHistory';
