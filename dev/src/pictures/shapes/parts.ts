import { bothSides, whole } from '../svg';
import type { Tailor } from '../tailor';

export const CUFF = 'M176 596L230 592L230 630L180 634Z';

export const sleeves = (t: Tailor, ...cuff: string[]) =>
  bothSides(
    t.panel(
      'M138 208C178 216 196 262 208 330C222 410 242 520 234 598L172 603C160 520 140 420 116 330Z',
    ),
    t.sheen(186, 360, 18, 110),
    t.fold(166, 420, 214, 452, -8),
    t.fold(172, 458, 220, 474, -6),
    t.fold(196, 520, 204, 594, 5),
    ...cuff,
  );

/** The inside of the back, seen through the neck, with its label. */
export const backNeck = (t: Tailor, depth = 240) =>
  t.lining(whole(`M0 172Q30 172 48 166L62 190L30 ${depth}L0 ${depth}`)) + t.label(192);

export const torso = (t: Tailor, { neck = 216, hem = 590, width = 142 } = {}) =>
  t.panel(
    whole(
      `M0 ${neck}Q42 ${(neck + 212) / 2} 52 172Q100 192 146 210C152 260 140 300 140 340L${width} ${hem}Q70 ${hem + 10} 0 ${hem + 10}`,
    ),
  ) +
  t.sheen(-62, 310, 62, 110) +
  t.fold(128, 330, 100, hem - 30, -10) +
  t.fold(-126, 340, -108, hem - 60, 12) +
  t.fold(-60, hem - 130, -70, hem, 6);

export const ribbedHem = (t: Tailor) => t.rib(whole('M0 586Q70 586 140 578L134 620Q70 628 0 628'));

export const pointedCollar = (t: Tailor) =>
  t.patch(whole('M0 158Q28 158 46 153L52 176Q26 181 0 181')) +
  bothSides(
    t.patch('M46 153Q66 168 76 196L62 262Q26 244 2 222Q40 200 46 153Z'),
    t.stitch('M54 168Q66 182 70 197L58 253Q30 239 11 222'),
  );
