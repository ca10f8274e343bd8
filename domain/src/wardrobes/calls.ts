export type WardrobeRefusal = never;

export const wardrobeActions = {};
