import { BRASS, CREAM, DARK_BRASS, darken, INK, isDark, LIGHT_BRASS, lighten } from './colours';
import { fabricPattern, type Fabric } from './fabrics';
import { lettering } from './lettering';
import { box, dashes, dot, fill, line, moved, oval, repeat } from './svg';

export interface Material {
  fabric: Fabric;
  /** As `#RRGGBB`. */
  colour: string;
  /** Of stripes, checks, flowers and trim. */
  accent?: string;
  /** In Latin letters. */
  brand: string;
}

export const stud = (x: number, y: number, radius = 6) =>
  dot(x + 0.6, y + 1.2, radius + 0.5, INK, 0.35) +
  dot(x, y, radius, 'url(#brass)') +
  dot(x, y, radius * 0.5, DARK_BRASS, 0.45);

export const zip = (d: string) =>
  line(d, INK, 8, 0.75) + dashes(d, lighten(BRASS, 0.3), 5, '1.6 1.4') + line(d, INK, 0.6, 0.7);

export const chain = (d: string) =>
  line(d, DARK_BRASS, 4) + dashes(d, BRASS, 8, '9 3') + dashes(d, LIGHT_BRASS, 2, '6 6');

/** The strokes that every garment is made of, in one material. `id` keeps its paints apart from a neighbour's. */
export function tailorFor({ fabric, colour, brand, ...material }: Material, id = 'piece') {
  const accent = material.accent ?? (isDark(colour) ? CREAM : darken(colour, 0.55));
  const thread =
    fabric === 'denim' ? '#E2AC5C' : isDark(colour) ? lighten(colour, 0.3) : darken(colour, 0.3);
  const deep = darken(colour, 0.62);
  const cloth = `url(#${id})`;
  let panels = 0;

  /** A cut piece. Stacked strokes round its edges, at a fraction of a blur's cost. */
  function panel(d: string, paint = cloth) {
    const clip = `${id}-${panels++}`;
    const rounding = repeat(7, (i) => line(d, deep, 4 + i * 6, 0.028));
    return `${line(d, INK, 6, 0.06)}${fill(d, paint)}<clipPath id="${clip}"><path d="${d}"/></clipPath>
      <g clip-path="url(#${clip})">${rounding}</g>${line(d, deep, 1.2, 0.6)}`;
  }

  /** A collar, cuff or pocket that lies on top. */
  const patch = (d: string, paint = cloth) =>
    repeat(3, (i) => moved(`translate(0 ${2 + i * 2})`, fill(d, INK, 0.09))) +
    fill(d, paint) +
    fill(d, '#FFFFFF', 0.05) +
    line(d, deep, 1.3, 0.7);

  return {
    paints:
      fabricPattern(id, fabric, colour, accent) +
      fabricPattern(`${id}-rib`, 'corduroy', colour, accent),
    brand,
    colour,
    accent,
    cloth,
    panel,
    patch,
    rib: (d: string) => patch(d, `url(#${id}-rib)`),
    lining: (d: string) => fill(d, darken(colour, 0.42)),
    seam: (d: string) => line(d, deep, 1.3, 0.55),
    stitch: (d: string) => dashes(d, thread, 1.1, '4 2.6'),
    /** A seam with a row of stitches on either side. */
    felled: (d: string) =>
      dashes(d, thread, 7, '4 2.6') + line(d, cloth, 5) + line(d, deep, 1.2, 0.5),
    /** A soft crease between two points, bowed by `bend`. */
    fold(x1: number, y1: number, x2: number, y2: number, bend = 10) {
      const length = Math.hypot(x2 - x1, y2 - y1);
      const bowed = (by: number) =>
        `${(x1 + x2) / 2 + (by * (y2 - y1)) / length} ${(y1 + y2) / 2 - (by * (x2 - x1)) / length}`;
      const sliver = (width: number) =>
        `M${x1} ${y1}Q${bowed(bend)} ${x2} ${y2}Q${bowed(bend + width)} ${x1} ${y1}`;
      return repeat(
        3,
        (i) => fill(sliver(6 + i * 7), deep, 0.08) + fill(sliver(-5 - i * 6), '#FFFFFF', 0.04),
      );
    },
    sheen: (x: number, y: number, rx: number, ry: number) =>
      oval(x, y, rx, ry, 'url(#gleam)', fabric === 'leather' || fabric === 'denim' ? 0.24 : 0.1),
    button: (x: number, y: number, radius = 8, shell = '#5B3D28') =>
      moved(
        `translate(${x} ${y}) scale(${radius / 8})`,
        dot(0.6, 1.4, 8.4, INK, 0.3),
        dot(0, 0, 8, shell),
        dot(0, 0, 5.8, darken(shell, 0.14)),
        repeat(4, (i) => dot(i % 2 ? 2 : -2, i < 2 ? 2 : -2, 1, darken(shell, 0.6))),
      ),
    label: (y: number) =>
      fill(box(-22, y - 7, 44, 14, 1.5), CREAM) +
      lettering(brand, { y, height: 5, maxWidth: 37, colour: INK }),
  };
}

export type Tailor = ReturnType<typeof tailorFor>;

/** Draws a garment from back to front. */
export type Pattern = (tailor: Tailor) => string[];
