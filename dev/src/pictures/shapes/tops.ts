import { BRASS, CREAM } from '../colours';
import { lettering } from '../lettering';
import { bothSides, box, line, whole } from '../svg';
import { stud, type Pattern, type Tailor } from '../tailor';
import { backNeck, CUFF, pointedCollar, ribbedHem, sleeves, torso } from './parts';

const crewNeck = (t: Tailor) =>
  t.rib(whole('M0 168Q28 168 48 162L50 176Q26 182 0 182')) +
  t.rib(whole('M0 210Q42 208 48 162L66 174Q58 228 0 230'));

export const knit: Pattern = (t) => [
  sleeves(t, t.rib(CUFF)),
  backNeck(t),
  torso(t, { hem: 580, width: 148 }),
  ribbedHem(t),
  crewNeck(t),
];

export const cardigan: Pattern = (t) => [
  sleeves(t, t.rib(CUFF)),
  backNeck(t, 350),
  torso(t, { neck: 346, hem: 580, width: 148 }),
  ribbedHem(t),
  bothSides(t.patch(box(48, 474, 70, 76, 8)), t.rib(box(47, 468, 72, 18, 2))),
  t.rib(whole('M0 168Q28 168 48 162L50 176Q26 182 0 182')),
  bothSides(
    t.patch('M46 162L68 174Q58 280 13 356L13 628L-13 628L-13 350Q38 270 46 162Z', t.colour),
  ),
  ...[368, 426, 484, 542, 602].map((y) => t.button(0, y, 9)),
];

export const shirt: Pattern = (t) => [
  sleeves(t, t.seam('M214 540L216 594'), t.patch(CUFF), t.button(218, 612, 4.5, CREAM)),
  backNeck(t),
  t.panel(
    whole('M0 216Q42 214 52 172L146 210C150 270 136 320 136 380L142 596C110 604 90 660 0 660'),
  ),
  t.sheen(-60, 320, 60, 110),
  t.fold(124, 330, 96, 600, -12),
  t.fold(-122, 330, -104, 590, 12),
  t.fold(-50, 440, -58, 646, 6),
  t.patch('M48 312L112 312L112 376L80 388L48 376Z'),
  t.stitch('M50 324H110'),
  t.patch(box(-12, 220, 24, 440)),
  t.stitch('M-8 228V656M8 228V656'),
  ...[246, 316, 386, 456, 526, 596].map((y) => t.button(0, y, 5.5, CREAM)),
  pointedCollar(t),
];

export const tee: Pattern = (t) => [
  bothSides(
    t.panel('M140 208Q180 220 244 338L172 384L120 320Z'),
    t.stitch('M238 330L167 375'),
    t.fold(156, 260, 186, 360, -6),
  ),
  backNeck(t),
  torso(t, { hem: 620, width: 146 }),
  t.stitch(whole('M0 619Q70 619 145 609')),
  crewNeck(t),
  lettering(t.brand, { y: 322, height: 22, maxWidth: 170, colour: t.accent }),
];

export const hoodie: Pattern = (t) => [
  sleeves(t, t.rib(CUFF)),
  torso(t, { hem: 580, width: 150 }),
  t.patch(whole('M0 456L72 456Q80 506 108 522L102 570L0 574')),
  t.stitch(whole('M0 462L67 462Q75 510 102 526L97 565L0 568')),
  ribbedHem(t),
  t.patch(whole('M0 132C50 130 96 160 100 204Q84 252 0 268')),
  t.lining(whole('M0 156C34 154 58 168 60 190Q48 232 0 256')),
  t.stitch(whole('M0 146C40 144 70 162 72 192Q60 238 0 264')),
  t.label(196),
  lettering(t.brand, { y: 384, height: 20, maxWidth: 170, colour: t.accent }),
  bothSides(
    stud(26, 250, 4.5),
    line('M26 250Q34 290 27 334', CREAM, 4.5),
    line('M27 334v12', BRASS, 4.5),
  ),
];
