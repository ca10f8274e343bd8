export * from './catalogue';
export * from './notice';
export * from './paths';
