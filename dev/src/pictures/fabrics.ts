import { darken, lighten, mix } from './colours';
import { box, dashes, dot, fill, line, moved, oval, repeat } from './svg';

/** The same scatter on every run, from 0 up to 1. */
const scatter = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

const flecks = (count: number, span: number, draw: (x: number, y: number, i: number) => string) =>
  repeat(count, (i) => draw(scatter(i + 1) * span, scatter(i + 501) * span, i));

const twill = (span: number, step: number, colour: string, opacity: number) =>
  line(
    repeat((2 * span) / step + 1, (i) => `M${i * step} 0l${-span} ${span}`),
    colour,
    step / 3.5,
    opacity,
  );

const flower = (x: number, y: number, size: number, petal: string, leaf: string) =>
  moved(
    `translate(${x} ${y}) scale(${size}) rotate(${x * 7})`,
    fill('M4 4Q14 4 16 13Q6 14 4 4M-5 2Q-13 0 -16 7Q-8 10 -5 2', leaf),
    repeat(5, (i) => moved(`rotate(${i * 72})`, oval(0, -4.6, 3.2, 4.2, petal))),
    dot(0, 0, 2.1, '#E3A63B'),
  );

type Weave = (colour: string, accent: string) => [span: number, ...drawing: string[]];

const WEAVES = {
  plain: (colour) => [
    40,
    flecks(90, 38, (x, y, i) =>
      line(`M${x} ${y}h2`, i % 2 ? lighten(colour, 0.12) : darken(colour, 0.07), 0.5),
    ),
  ],
  denim: (colour) => [
    60,
    twill(60, 3, lighten(colour, 0.45), 0.4),
    flecks(70, 56, (x, y, i) =>
      line(`M${x} ${y}v5`, i % 3 ? lighten(colour, 0.5) : darken(colour, 0.4), 0.5, 0.4),
    ),
  ],
  cable: (colour) => [
    48,
    line('M3 0V48M29 0V48', darken(colour, 0.22), 3, 0.7),
    repeat(4, (i) => {
      const twist = `M22 ${i * 24 - 28}c0 16 -12 14 -12 30`;
      return line(twist, darken(colour, 0.24), 11) + line(twist, lighten(colour, 0.1), 8);
    }),
    line(
      repeat(9, (i) => `M34 ${i * 6 - 4}l6 5l6 -5`),
      darken(colour, 0.18),
      1.2,
    ),
  ],
  check: (colour, accent) => [
    64,
    fill(box(8, 0, 22, 64), accent, 0.38),
    fill(box(0, 8, 64, 22), accent, 0.38),
    line('M19 0V64M0 19H64', lighten(colour, 0.7), 1.6, 0.6),
    line('M50 0V64M0 50H64', darken(accent, 0.3), 1.4, 0.6),
    twill(64, 4, colour, 0.4),
  ],
  stripe: (colour, accent) => [24, fill(box(0, 0, 24, 9), accent), twill(24, 3, colour, 0.14)],
  floral: (colour, accent) => {
    const leaf = mix(colour, '#5E8050', 0.75);
    return [
      76,
      flower(19, 19, 1.1, accent, leaf),
      flower(56, 55, 1, lighten(accent, 0.45), leaf),
      flower(58, 16, 0.5, accent, leaf),
      flower(17, 58, 0.55, lighten(accent, 0.7), leaf),
      flecks(10, 74, (x, y) => dot(x, y, 0.9, accent, 0.7)),
    ];
  },
  leather: (colour) => [
    44,
    flecks(170, 43, (x, y, i) =>
      oval(x, y, 1.1, 0.7, i % 2 ? lighten(colour, 0.16) : darken(colour, 0.25), 0.4),
    ),
  ],
  quilted: (colour) => [
    48,
    oval(24, 20, 21, 18, 'url(#gleam)', 0.14),
    repeat(4, (i) => oval((i % 2) * 48, i < 2 ? -4 : 44, 21, 18, 'url(#gleam)', 0.14)),
    line('M24 0L48 24L24 48L0 24Z', darken(colour, 0.5), 6, 0.2),
    line('M24 0L48 24L24 48L0 24Z', darken(colour, 0.5), 2, 0.6),
    dashes('M24 0L48 24L24 48L0 24Z', lighten(colour, 0.25), 0.6, '2.4 1.8'),
  ],
  corduroy: (colour) => [
    12,
    line('M1 0V12M7 0V12', darken(colour, 0.26), 1.3),
    line('M3.5 0V12M9.5 0V12', lighten(colour, 0.13), 1.6),
  ],
  tweed: (colour, accent) => [
    48,
    line(
      repeat(10, (i) => `M0 ${i * 6 - 12}l12 12l12 -12l12 12l12 -12`),
      accent,
      1.5,
      0.4,
    ),
    flecks(90, 46, (x, y, i) =>
      line(`M${x} ${y}h1.4`, i % 2 ? accent : darken(colour, 0.35), 1.1, 0.7),
    ),
  ],
} satisfies Record<string, Weave>;

export type Fabric = keyof typeof WEAVES;

/** Defines a fabric as the paint `url(#id)`. */
export function fabricPattern(id: string, fabric: Fabric, colour: string, accent: string): string {
  const weave: Weave = WEAVES[fabric];
  const [span, ...drawing] = weave(colour, accent);
  return `<pattern id="${id}" width="${span}" height="${span}" patternUnits="userSpaceOnUse">
    ${fill(box(-1, -1, span + 2, span + 2), colour)}${drawing.join('')}</pattern>`;
}
