export * from './action';
export * from './contract';
export * from './refusals';
