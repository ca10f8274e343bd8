import { describe, expect, it } from 'vitest';
import { pickEvenly } from './pick';

describe('pickEvenly', () => {
  it('gives every set of winners exactly the same chance', async () => {
    // Two of six take four rolls, below 3, 4, 5 and 6. This plays each of the 360 ways they can fall.
    const tally = new Map<string, number>();
    for (let way = 0; way < 360; way += 1) {
      let rest = way;
      const roll = (limit: number) => {
        const face = rest % limit;
        rest = (rest - face) / limit;
        return face;
      };
      const pair = (await pickEvenly('abcdef', 2, roll)).sort().join('');
      tally.set(pair, (tally.get(pair) ?? 0) + 1);
    }
    expect([...tally.values()]).toEqual(Array(15).fill(24));
  });

  it('picks everyone when there are fewer entrants than prizes', async () => {
    expect(await pickEvenly('ab', 5)).toEqual(['a', 'b']);
  });

  it('picks other winners each time, none of them twice', async () => {
    const entrants = Array.from({ length: 20_000 }, (_, index) => index);
    const [first, second] = [await pickEvenly(entrants, 100), await pickEvenly(entrants, 100)];
    expect(new Set(first).size).toBe(100);
    expect(first).not.toEqual(second);
  });
});
