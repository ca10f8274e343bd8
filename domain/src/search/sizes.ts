const SAME_SIZE: Record<string, string[]> = {
  free: ['f', 'os', 'one', '프리', '원', '단일'],
  s: ['small', '스몰'],
  m: ['medium', '미디움', '미디엄', '미듐'],
  l: ['large', '라지'],
  xl: ['xlarge', '엑스라지', '엑라'],
  xxl: ['2xl'],
  xxxl: ['3xl'],
  xxs: ['2xs'],
};

const KEY_BY_SPELLING = new Map(
  Object.entries(SAME_SIZE).flatMap(([key, others]) => others.map((text) => [text, key] as const)),
);

const FIGURE_WITH_UNIT = /^(?:eu|it|kr|w)?(\d+(?:\.\d)?)(?:mm|inch|in|인치|호)?$/;

/** One key for all spellings of a size. Of two sizes, as in `L (100)`, the first counts. */
export function sizeKeyOf(typed: string): string {
  const [first = typed] = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace('o/s', 'os')
    .split(/[(/]/)
    // The point stays, or a shoe's 8.5 would be a shirt's 85.
    .map((part) => part.replace(/size|사이즈|[^\p{L}\p{N}.]|\.(?!\d)/gu, ''))
    .filter((part) => part !== '');
  return KEY_BY_SPELLING.get(first) ?? FIGURE_WITH_UNIT.exec(first)?.[1] ?? first;
}

const steps = (from: number, to: number, step: number) =>
  Array.from({ length: (to - from) / step + 1 }, (_, index) => String(from + index * step));

const USUAL_SIZES = Object.values({
  letters: ['FREE', 'XS', 'S', 'M', 'L', 'XL', 'XXL'],
  women: steps(44, 77, 11),
  chest: steps(85, 115, 5),
  waist: steps(26, 36, 1),
  shoes: steps(220, 300, 5),
  european: steps(46, 54, 2),
}).flat();

/** Usual sizes for what is typed so far. */
export function suggestSizes(typed: string, limit = 12): string[] {
  const key = sizeKeyOf(typed.trim());
  return USUAL_SIZES.filter((size) => size.toLowerCase().startsWith(key)).slice(0, limit);
}
