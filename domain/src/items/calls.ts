export type ItemRefusal = never;

export const itemActions = {};
