export * from './contact';
export * from './count';
export * from './references';
export * from './text';
export * from './won';
