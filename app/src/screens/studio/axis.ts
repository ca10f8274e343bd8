const ROUND_STEPS = [1, 2, 3, 4, 5];

/** Three round, evenly spaced figures that take in all the counts, from the top down. */
export function axisFor(counts: number[]): [top: number, middle: number, bottom: number] {
  const [least, most] = [Math.min(...counts), Math.max(...counts)];
  for (let scale = 1; ; scale *= 10) {
    for (const step of ROUND_STEPS.map((round) => round * scale)) {
      const bottom = Math.floor(least / scale) * scale;
      if (bottom + 2 * step >= most) return [bottom + 2 * step, bottom + step, bottom];
    }
  }
}
