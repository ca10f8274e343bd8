import { line, moved } from './svg';

const ROUND = 'M3 0Q6 0 6 4Q6 8 3 8Q0 8 0 4Q0 0 3 0';

/** Single-stroke capitals on a 6 × 8 grid, so that no picture depends on a machine's fonts. */
const GLYPHS: Record<string, string> = {
  A: 'M0 8L3 0L6 8M1 5.5H5',
  B: 'M.5 8V0H3Q5.2 0 5.2 2T3 3.8H.5H3Q5.8 3.8 5.8 6T3 8Z',
  C: 'M5.8 1.4Q5 0 3.3 0Q0 0 0 4T3.3 8Q5 8 5.8 6.6',
  D: 'M.4 0V8H2Q6 8 6 4T2 0Z',
  E: 'M5.5 0H.7V8H5.5M.7 4H5',
  F: 'M5.5 0H.7V8M.7 4H5',
  G: 'M5.7 1.3Q5 0 3.3 0Q0 0 0 4T3.2 8Q6 8 6 4.4H3.4',
  H: 'M.3 0V8M5.7 0V8M.3 4H5.7',
  I: 'M3 0V8M1.3 0H4.7M1.3 8H4.7',
  J: 'M5 0V5.5Q5 8 2.8 8Q.8 8 .6 6',
  K: 'M.6 0V8M5.5 0L.6 5M2.3 3.4L5.8 8',
  L: 'M.8 0V8H5.6',
  M: 'M-.2 8V0L3 6L6.2 0V8',
  N: 'M.3 8V0L5.7 8V0',
  O: ROUND,
  P: 'M.6 8V0H3Q5.7 0 5.7 2.3T3 4.6H.6',
  Q: `${ROUND}M3.6 5.8L6.2 8.4`,
  R: 'M.6 8V0H3Q5.6 0 5.6 2.2T3 4.4H.6M3.2 4.4L5.8 8',
  S: 'M5.4 1.2Q4.7 0 3 0Q.6 0 .6 2C.6 4.4 5.6 3.4 5.6 6Q5.6 8 3 8Q1 8 .3 6.6',
  T: 'M0 0H6M3 0V8',
  U: 'M.3 0V5Q.3 8 3 8T5.7 5V0',
  V: 'M0 0L3 8L6 0',
  W: 'M-.5 0L1.3 8L3 1.5L4.7 8L6.5 0',
  X: 'M.3 0L5.7 8M5.7 0L.3 8',
  Y: 'M0 0L3 4.5L6 0M3 4.5V8',
  Z: 'M.5 0H5.5L.4 8H5.7',
  0: ROUND,
  1: 'M1.5 1.5L3.5 0V8',
  2: 'M.6 1.6Q1 0 3 0Q5.4 0 5.4 2.2Q5.4 3.8 .6 8H5.6',
  3: 'M.8 0H5.2L2.6 3.2Q5.5 3.2 5.5 5.6T3 8Q1.2 8 .5 6.8',
  4: 'M4.4 8V0L.2 5.8H6',
  5: 'M5.2 0H1.2L.8 3.5Q5.5 2 5.5 5.5Q5.5 8 3 8Q1.2 8 .5 6.8',
  6: 'M4.5 0Q.5 1 .5 5.4Q.5 8 3 8T5.5 5.5T3 3T.5 5.4',
  7: 'M.4 0H5.6L2.2 8',
  8: 'M3 3.7C0 3.5 0 0 3 0S6 3.5 3 3.7C-.5 4 -.5 8 3 8S6.5 4 3 3.7',
  9: 'M1.5 8Q5.5 7 5.5 2.6Q5.5 0 3 0T.5 2.5T3 5T5.5 2.6',
  '.': 'M3 7.8V8',
  '-': 'M1.2 4.5H4.8',
  "'": 'M3 0V2',
  '&': 'M6 8L1.6 2.6C0 -.9 5.6 -.9 4 2.4L1 4.8C-1 8 4 10 5.8 4.6',
};

const ADVANCE = 8.6;

interface Lettering {
  /** The middle of the line. */
  y: number;
  height: number;
  maxWidth: number;
  colour: string;
}

/** One centred line, shrunk to fit. */
export function lettering(text: string, { y, height, maxWidth, colour }: Lettering): string {
  const letters = [...text.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase()];
  const width = (letters.length - 1) * ADVANCE + 6;
  const scale = Math.min(height / 8, maxWidth / width);
  return moved(
    `translate(0 ${y}) scale(${scale}) translate(${-width / 2} -4)`,
    ...letters.map((letter, place) =>
      moved(`translate(${place * ADVANCE})`, line(GLYPHS[letter] ?? '', colour, 1.05)),
    ),
  );
}
