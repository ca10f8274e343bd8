export type DrawRefusal = never;

export const drawActions = {};

export const drawAdminActions = {};
