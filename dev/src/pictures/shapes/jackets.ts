import { BRASS } from '../colours';
import { bothSides, box, line, whole } from '../svg';
import { stud, zip, type Pattern, type Tailor } from '../tailor';
import { backNeck, CUFF, pointedCollar, ribbedHem, sleeves, torso } from './parts';

export const denimJacket: Pattern = (t) => [
  sleeves(t, t.patch(CUFF), t.stitch('M178 602L229 598M181 628L229 624'), stud(218, 612, 5)),
  backNeck(t),
  torso(t, { hem: 566, width: 134 }),
  bothSides(
    t.felled('M16 292L142 286M58 330L68 570M102 330L84 570'),
    t.patch('M44 298L116 296L113 366L80 382L47 368Z'),
    t.stitch('M50 326L52 364L80 376L108 362L110 324'),
    t.patch('M41 294L119 291L118 320L80 338L42 323Z'),
    t.stitch('M46 299L47 319L80 332L113 316L114 297'),
    stud(80, 320),
    t.patch('M108 450L118 448L124 526L114 528Z'),
  ),
  t.patch(whole('M0 568Q70 568 135 560L135 596Q70 604 0 604')),
  t.stitch(whole('M0 574Q70 574 133 566M0 598Q70 598 133 590')),
  t.patch(box(-14, 220, 28, 384)),
  t.stitch('M-9 228V600M9 228V600'),
  ...[256, 322, 388, 454, 520, 586].map((y) => stud(0, y, 7)),
  pointedCollar(t),
];

export const biker: Pattern = (t) => [
  sleeves(t, t.patch(CUFF), zip('M212 540L216 628')),
  backNeck(t, 300),
  torso(t, { neck: 280, hem: 570, width: 132 }),
  t.sheen(80, 440, 40, 100),
  bothSides(t.seam('M138 320Q96 400 98 570'), zip('M84 462L108 532')),
  zip('M62 392L116 366'),
  t.patch(whole('M0 566Q70 566 133 558L133 598Q70 606 0 606')),
  zip('M-36 366Q-44 470 -32 562'),
  line(box(-22, 568, 40, 34, 6) + 'M-2 585H24', BRASS, 4.5),
  t.patch(whole('M0 158Q28 158 48 153L52 176Q26 181 0 181')),
  t.patch('M-46 214L-122 268L-36 368L8 290Z'),
  t.patch('M46 214L122 268L-36 368Q20 290 46 214Z'),
  t.stitch('M52 226L111 267L-20 351'),
  bothSides(
    t.patch('M94 186L146 204L142 219L90 201Z'),
    t.patch('M48 153Q84 180 104 228L62 244L40 226Q52 190 48 153Z'),
    stud(90, 222, 4.5),
    stud(101, 268, 4.5),
    stud(133, 208, 4),
  ),
];

export const bomber: Pattern = (t) => [
  sleeves(t, t.fold(180, 540, 188, 596, -4), t.fold(224, 530, 220, 592, 4), t.rib(CUFF)),
  t.patch('M168 312L200 306L212 372L180 378Z'),
  zip('M178 318L188 370'),
  backNeck(t),
  torso(t, { neck: 232, hem: 578, width: 150 }),
  bothSides(
    t.fold(40, 520, 44, 586, 4),
    t.fold(116, 520, 110, 582, 5),
    t.patch('M78 432L96 424L122 506L104 514Z'),
    stud(91, 440, 4),
    stud(109, 498, 4),
  ),
  ribbedHem(t),
  t.stitch('M-10 236V584M10 236V584'),
  zip('M0 234V624'),
  t.rib(whole('M0 160Q28 160 48 155L52 176Q26 181 0 181')),
  bothSides(t.rib('M48 155Q68 166 68 188Q52 230 2 240Q44 204 48 155Z')),
  line('M0 246V266', BRASS, 7),
];

const lapels = (t: Tailor) =>
  t.patch(whole('M0 158Q28 158 48 154L52 176Q26 181 0 181')) +
  bothSides(
    t.patch('M48 154Q76 180 92 226L68 240L44 222Q52 190 48 154Z'),
    t.patch('M44 222L68 240L102 250Q64 340 0 408Q30 300 44 222Z'),
    t.stitch('M70 246L94 254Q62 328 14 386'),
  );

export const blazer: Pattern = (t) => [
  sleeves(t, ...[552, 566, 580].map((y) => t.button(224, y, 4.5))),
  backNeck(t, 410),
  t.lining(box(-50, 500, 100, 136)),
  bothSides(
    t.panel(
      'M-4 404Q36 290 52 172L150 206C154 280 128 370 130 430Q134 540 150 632Q90 654 44 650Q6 640 -4 520Z',
    ),
    t.sheen(84, 330, 44, 100),
    t.seam('M80 360Q74 440 80 516'),
    t.fold(124, 340, 112, 500, -10),
    t.patch('M54 520L130 514L133 544L58 551Z'),
  ),
  t.patch('M76 326L124 320L125 333L77 339Z'),
  lapels(t),
  t.button(6, 428),
  t.button(6, 494),
];

export const coat: Pattern = (t) => [
  sleeves(t, t.patch('M165 552L236 546L236 564L169 570Z'), t.button(220, 556, 5)),
  backNeck(t, 410),
  bothSides(
    t.panel('M-6 400Q36 290 52 172L148 208C152 290 122 380 120 450Q150 600 166 730Q80 748 -6 744Z'),
    t.sheen(84, 320, 44, 100),
    t.fold(70, 470, 96, 738, 6),
    t.fold(92, 350, 78, 440, 4),
    t.patch('M100 520L112 516L134 596L122 600Z'),
    t.patch('M94 186L146 204L142 219L90 201Z'),
    ...[392, 520, 590].map((y) => t.button(44, y)),
  ),
  lapels(t),
  t.patch('M6 462L28 458Q52 540 40 630L16 620Q28 540 6 462Z'),
  t.patch(whole('M0 442Q60 442 122 434L124 462Q60 470 0 470')),
  line(box(-20, 438, 38, 36, 6) + 'M-2 456H22', '#5B3D28', 5),
];
