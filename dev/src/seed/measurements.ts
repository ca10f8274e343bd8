import type { Evidence } from '@danchu/domain';
import type { Piece } from '../pictures';

type Measurements = Evidence['measurements'];

const JACKET = { shoulder: 46, chest: 55, sleeve: 61, length: 63 };
const TOP = { shoulder: 47, chest: 54, sleeve: 60, length: 66 };

const IN_MEDIUM: Partial<Record<Piece['shape'], Measurements>> = {
  denimJacket: JACKET,
  biker: JACKET,
  bomber: JACKET,
  blazer: { ...JACKET, length: 72 },
  coat: { shoulder: 48, chest: 58, sleeve: 61, length: 112 },
  knit: TOP,
  cardigan: TOP,
  shirt: { ...TOP, length: 75 },
  hoodie: TOP,
  tee: { ...TOP, sleeve: 21 },
  dress: { shoulder: 39, chest: 47, length: 114 },
  skirt: { waist: 36, length: 78 },
  jeans: { waist: 38, rise: 29, thigh: 30, hem: 21, length: 103 },
};

const BAGS: Partial<Record<Piece['shape'], Measurements>> = {
  handbag: { width: 25, height: 16, depth: 7.5 },
  tote: { width: 38, height: 32, depth: 14 },
};

const SMALL = ['S', '55', '1', '26'];
const LARGE = ['L', 'XL', '105', '3', '32'];

/** Believable flat measurements for a shape in a size. */
export function measurementsOf(shape: Piece['shape'], size: string): Measurements {
  if (shape === 'sneakers' || shape === 'loafers') return { insole: Number(size) / 10 };
  const medium = IN_MEDIUM[shape];
  if (!medium) return BAGS[shape] ?? {};

  const scale = SMALL.includes(size) ? 0.92 : LARGE.includes(size) ? 1.06 : 1;
  return Object.fromEntries(
    Object.entries(medium).map(([name, centimetres]) => [name, Math.round(centimetres * scale)]),
  );
}
