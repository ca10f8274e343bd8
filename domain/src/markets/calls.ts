export type MarketRefusal = never;

export const marketActions = {};
