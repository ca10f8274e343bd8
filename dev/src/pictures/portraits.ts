import { darken, INK } from './colours';
import { BACKDROPS } from './room';
import { bothSides, dot, fill, line, oval, whole, WHOLE_SHEET } from './svg';

const SKINS = ['#F6D7BD', '#EFC7A6', '#E2B08A'];
const HAIR_COLOURS = ['#2B211D', '#5A3825', '#1E1B20', '#8A5533', '#3D2A22'];
const TOPS = ['#B5532F', '#33486B', '#F7F0E2', '#4F6648', '#2A2523'];

const PARTED = 'M-164 400C-200 110 200 110 164 400Q130 310 40 250Q-40 340 -164 400Z';
const FRINGE = whole('M0 170C120 170 176 250 164 400L132 326Q60 316 0 320');

const HAIRCUTS = [
  { back: whole('M0 150C190 150 214 340 206 520Q190 580 0 570'), front: FRINGE },
  { back: whole('M0 150C210 150 190 400 240 720L0 720'), front: PARTED },
  { back: 'M0 60a76 70 0 1 0 1 0Z', front: PARTED },
  {
    back: '',
    front:
      'M-160 400C-230 130 60 110 120 200C190 220 180 330 160 400L128 304Q20 340 -90 290Q-140 320 -160 400Z',
  },
];

const EXTRAS = [
  bothSides(dot(160, 484, 17, 'url(#brass)')),
  fill('M-190 260C-250 130 60 60 180 170Q220 230 170 250Q0 190 -190 260Z', '#9C3B2E'),
  line('M-20 404q20 -14 40 0', INK, 6) + bothSides(line('M68 358a48 48 0 1 0 .1 0', INK, 6)),
];

/** Each list has its own length, so faces repeat only after sixty. */
export function portrait(n: number): string {
  const pick = <T>(choices: T[]) => choices[n % choices.length] as T;
  const [skin, hair, haircut] = [pick(SKINS), pick(HAIR_COLOURS), pick(HAIRCUTS)];
  return [
    fill(WHOLE_SHEET, pick(Object.values(BACKDROPS))),
    fill(haircut.back, hair),
    fill(whole('M0 630L70 630Q260 660 290 820L0 820'), pick(TOPS)),
    fill(whole('M0 520L56 520L66 636Q50 690 0 692'), darken(skin, 0.1)),
    bothSides(oval(154, 426, 24, 36, darken(skin, 0.05))),
    fill(whole('M0 210C110 210 156 290 154 400C152 520 70 584 0 584'), skin),
    bothSides(
      oval(96, 470, 32, 20, '#E9806E', 0.3),
      oval(66, 408, 11, 14, INK),
      line('M42 362Q68 348 96 362', hair, 7),
    ),
    line('M2 430Q-12 466 6 468', darken(skin, 0.25), 5),
    line('M-32 508Q0 534 32 508', '#B8483C', 9),
    fill(haircut.front, hair),
    pick(EXTRAS),
  ].join('');
}
