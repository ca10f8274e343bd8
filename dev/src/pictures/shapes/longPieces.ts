import { CREAM } from '../colours';
import { bothSides, repeat, whole } from '../svg';
import { stud, type Pattern } from '../tailor';
import { backNeck } from './parts';

export const dress: Pattern = (t) => [
  bothSides(
    t.panel('M104 194C156 190 186 250 180 306L122 326L92 270Z'),
    t.fold(132, 214, 152, 310, 8),
    t.patch('M120 320L180 300L183 314L125 334Z'),
  ),
  backNeck(t, 270),
  t.panel(
    whole('M0 390L76 386C130 470 170 610 200 712Q170 738 134 728Q100 752 64 738Q30 754 0 744'),
  ),
  bothSides(
    t.fold(20, 410, 62, 736, -4),
    t.fold(52, 410, 134, 726, 6),
    t.fold(70, 420, 176, 700, 12),
  ),
  t.panel(whole('M0 266Q40 230 52 172L112 194C118 270 92 330 76 392L0 396')),
  t.sheen(-46, 290, 44, 70),
  bothSides(t.fold(62, 300, 46, 388, 4)),
  ...[286, 320, 354].map((y) => t.button(0, y, 5, CREAM)),
  t.patch(whole('M0 384L79 380L80 402L0 406'), t.colour),
  bothSides(
    t.patch('M2 396Q26 440 34 500L18 494Q16 440 -2 400Z', t.colour),
    t.patch('M0 394C30 362 56 376 48 398C42 416 20 408 0 394Z', t.colour),
  ),
];

export const skirt: Pattern = (t) => [
  t.panel(whole('M0 226L104 222C146 320 184 520 208 654Q110 694 0 692')),
  t.sheen(-50, 380, 70, 170),
  bothSides(
    repeat(4, (i) => {
      const [top, hem, length] = [12 + i * 24, 24 + i * 48, 690 - i * i * 2.6];
      return (
        t.fold(top, 230, hem, length, i * 4) +
        t.seam(`M${top} 230Q${(top + hem) / 2 + i * 4} 460 ${hem} ${length}`)
      );
    }),
  ),
  t.stitch(whole('M0 681Q110 683 205 644')),
  t.patch(whole('M0 198L102 194L106 228L0 232')),
  t.stitch(whole('M0 226L104 222')),
  t.button(0, 213, 7),
];

export const jeans: Pattern = (t) => [
  t.panel(whole('M0 222L106 218C132 290 134 350 134 420L144 732L42 736C30 600 18 470 0 392')),
  bothSides(
    t.sheen(74, 470, 40, 170),
    t.felled('M52 228Q58 284 120 288'),
    t.stitch('M122 296Q129 360 128 420L138 720M8 398C24 470 36 600 47 722L142 718'),
    t.fold(22, 372, 108, 346, -6),
    t.fold(28, 398, 112, 390, -6),
    t.fold(44, 560, 126, 548, -8),
    t.fold(52, 676, 134, 690, 7),
    stud(114, 282, 3.5),
  ),
  t.seam('M0 226V392'),
  t.stitch('M28 230V322Q26 346 2 352M23 230V320Q22 340 2 346M72 246H108'),
  t.patch(whole('M0 198L102 194L108 224L0 228')),
  t.stitch(whole('M0 203L102 199M0 223L106 219')),
  bothSides(t.patch('M44 195h9v40h-9Z')),
  stud(6, 213, 7.5),
];
