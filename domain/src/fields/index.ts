export * from './contact';
export * from './references';
export * from './text';
export * from './won';
