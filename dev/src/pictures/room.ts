import { BRASS, darken, lighten } from './colours';
import { bothSides, box, dot, fill, line, moved, oval, repeat, whole, WHOLE_SHEET } from './svg';

export const BACKDROPS = {
  sand: '#EBDCC5',
  blush: '#F0D5CB',
  sage: '#D3DAC3',
  butter: '#F4E3B2',
  clay: '#E2B99C',
  mist: '#D5DFE0',
  lilac: '#E1D6E2',
};
export type Backdrop = keyof typeof BACKDROPS;

const WOOD = '#BE8F5C';
const HOOK = line('M0 160V122C0 108 19 106 19 90C19 68 -16 66 -18 88', '#9A7430', 4.5);

export const PEG = dot(1, 92, 13, darken(WOOD, 0.2)) + dot(0, 90, 11, WOOD);

export const HANGER =
  HOOK +
  line('M-112 214H112', darken(WOOD, 0.15), 7) +
  fill(whole('M0 144Q14 144 24 156L116 202Q126 216 112 218L20 180L0 178'), WOOD);

export const CLIP_HANGER =
  HOOK +
  fill(box(-116, 156, 232, 17, 8), WOOD) +
  bothSides(line('M78 164V186', BRASS, 4), fill(box(68, 180, 20, 30, 4), 'url(#brass)'));

/** A painted wall, with the sun falling through a window. */
export const wall = (colour: string) =>
  fill(WHOLE_SHEET, colour) +
  moved(
    'translate(-330 -90) skewY(24)',
    repeat(4, (pane) =>
      repeat(4, (edge) => {
        const [x, y] = [(pane % 2) * 200 + edge * 2, (pane < 2 ? 0 : 310) + edge * 2];
        return fill(box(x, y, 190 - edge * 4, 300 - edge * 4, 6), '#FFFBEF', 0.08);
      }),
    ),
  );

export const arch = (colour: string) =>
  fill('M-226 800V320C-226 20 226 20 226 320V800Z', darken(colour, 0.5), 0.09);

export const table = (colour: string, top: number) =>
  fill(box(-1000, top, 2000, 400), lighten(colour, 0.5)) +
  line(`M-1000 ${top}H1000`, darken(colour, 0.2), 1.5, 0.4);

/** Leafy stems in a clay pot that stands at the origin. */
export const PLANT =
  oval(8, 0, 70, 10, 'url(#gloom)', 0.35) +
  repeat(3, (stem) =>
    moved(
      `translate(0 -90) rotate(${stem * 17 - 18}) scale(${stem === 1 ? 1.15 : 0.9})`,
      line('M0 0Q-8 -130 0 -250', '#5C6B45', 3),
      repeat(8, (leaf) =>
        moved(
          `translate(-3 ${-50 - leaf * 28}) scale(${leaf % 2 ? 1 : -1} 1)`,
          fill('M0 0Q6 -36 42 -40Q38 -4 0 0', (leaf + stem) % 3 ? '#74895A' : '#93A574'),
        ),
      ),
    ),
  ) +
  fill(whole('M0 -112L24 -112C20 -88 52 -76 50 -40Q48 -12 30 0L0 0'), '#BC7350') +
  oval(-18, -52, 20, 32, 'url(#gleam)', 0.25);
