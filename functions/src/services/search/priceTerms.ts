// Search entries take only equality filters. An entry therefore has a term for each round price
// that its item reaches or stays within, and a query widens its range to the nearest round prices.

const ROUND_PRICES = [1e3, 1e4, 1e5, 1e6, 1e7].flatMap((magnitude) =>
  [1, 1.5, 2, 3, 5, 7].map((factor) => factor * magnitude),
);

const listLowerBoundTerms = (price: number) =>
  ROUND_PRICES.filter((bound) => bound <= price).map((bound) => `min${bound}`);

const listUpperBoundTerms = (price: number) =>
  ROUND_PRICES.filter((bound) => bound >= price).map((bound) => `max${bound}`);

export const listPriceTerms = (price: number): string[] => [
  ...listLowerBoundTerms(price),
  ...listUpperBoundTerms(price),
];

/** The tightest terms that every price in the range has. A null bound is open. */
export const selectPriceRangeTerms = (
  minPrice: number | null,
  maxPrice: number | null,
): string[] => [
  ...listLowerBoundTerms(minPrice ?? 0).slice(-1),
  ...listUpperBoundTerms(maxPrice ?? Infinity).slice(0, 1),
];
