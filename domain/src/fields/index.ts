export * from './contact';
export * from './count';
export * from './numericInput';
export * from './references';
export * from './text';
export * from './won';
