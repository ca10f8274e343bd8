import { BRASS, CREAM } from '../colours';
import { lettering } from '../lettering';
import { dashes, fill, line, moved, oval, repeat } from '../svg';
import { stud, type Pattern } from '../tailor';

/** One shoe stands behind the other. */
const pair = (shoe: () => string[]) => [
  moved('translate(34 -18) scale(.92)', oval(0, 640, 240, 16, 'url(#gloom)', 0.4), ...shoe()),
  moved('translate(-14 22)', oval(0, 640, 250, 16, 'url(#gloom)', 0.4), ...shoe()),
];

export const sneakers: Pattern = (t) =>
  pair(() => [
    t.lining('M-196 462Q-130 452 -60 450L-70 510H-180Z'),
    t.patch('M-78 470Q-74 424 -44 426L10 490Z'),
    t.panel(
      'M-212 604C-222 540 -206 490 -198 456C-160 490 -100 506 -56 452C0 490 70 528 140 540Q216 552 218 604Z',
    ),
    t.sheen(0, 540, 110, 34),
    t.patch('M-212 604C-220 550 -212 520 -206 496Q-150 520 -138 604Z', t.accent),
    t.patch('M118 604Q116 560 144 541Q216 552 218 604Z', t.accent),
    t.stitch('M-196 470C-156 504 -100 516 -58 466M-72 492Q10 548 112 566M-70 498Q-84 550 -70 600'),
    repeat(5, (i) => {
      const [x, y] = [-40 + i * 31, 490 + i * 17 - i * i * 0.8];
      return (
        stud(x, y, 5) +
        line(`M${x} ${y}l15 -19`, '#8C8272', 8) +
        line(`M${x} ${y}l15 -19`, '#FFFDF8', 6)
      );
    }),
    moved(
      'translate(10)',
      lettering(t.brand, { y: 578, height: 9, maxWidth: 110, colour: t.accent }),
    ),
    t.patch('M-218 596H216Q230 600 226 620Q222 640 190 640H-204Q-222 640 -218 596Z', CREAM),
    dashes('M-212 608H220', '#B9AB90', 1.2, '5 3'),
    line('M-206 636H196', '#C08B52', 8),
  ]);

export const loafers: Pattern = (t) =>
  pair(() => [
    fill('M-198 506Q-110 488 -24 490L-40 550H-190Z', '#C79E6E'),
    t.panel(
      'M-206 606C-216 570 -208 530 -198 504C-150 530 -90 534 -52 516L-26 480C30 510 80 540 150 552Q220 566 222 620H20Q-60 604 -206 606Z',
    ),
    t.sheen(110, 580, 90, 22),
    t.sheen(-140, 564, 54, 26),
    t.felled('M-20 520Q70 578 190 572'),
    t.stitch('M-198 514C-150 540 -90 544 -50 525M-168 532Q-160 570 -164 604'),
    t.patch('M-2 492L44 518L4 574L-44 556Z'),
    line('M-4 532L22 512', BRASS, 5),
    stud(-8, 536, 7),
    stud(24, 510, 6),
    fill('M-210 602Q-60 600 20 616H226Q232 634 200 638H20Q-50 624 -104 622V640H-206Z', '#3A261A'),
    dashes('M-204 609Q-60 607 20 623H220', '#C79E6E', 1.2, '4 3'),
  ]);
