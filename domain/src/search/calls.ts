export type SearchRefusal = never;

export const searchActions = {};
