import { BRASS, CREAM, DARK_BRASS, darken } from '../colours';
import { lettering } from '../lettering';
import { bothSides, box, dot, fill, line, moved, repeat, whole } from '../svg';
import { chain, stud, type Pattern } from '../tailor';

export const handbag: Pattern = (t) => [
  chain('M-104 384C-120 130 120 130 104 384'),
  t.panel(whole('M0 372L160 372Q184 372 188 400L200 600Q200 640 160 640L0 640')),
  t.stitch(whole('M180 420L191 600Q191 631 158 631L0 631')),
  t.patch(whole('M0 368L160 368Q186 368 188 398L192 506Q190 548 140 554Q70 564 0 564')),
  t.stitch(whole('M178 384L183 504Q181 540 138 545Q70 555 0 555')),
  t.sheen(-70, 430, 110, 50),
  bothSides(stud(104, 388, 10)),
  lettering(t.brand, { y: 486, height: 10, maxWidth: 120, colour: '#E9C877' }),
  t.patch(box(-30, 524, 60, 50, 12), 'url(#brass)'),
  fill(box(-19, 542, 38, 14, 7), DARK_BRASS),
  fill(box(-16, 543, 32, 10, 5), 'url(#brass)'),
];

export const tote: Pattern = (t) => {
  const strap = darken(t.accent === CREAM ? t.colour : t.accent, 0.25);
  const handle = 'M-76 400V330C-76 150 76 150 76 330V400';
  return [
    line('M-60 340C-60 160 92 160 92 340', darken(strap, 0.3), 15),
    t.panel(whole('M0 336L192 328L166 618Q164 640 140 640L0 640')),
    t.sheen(-70, 440, 90, 110),
    bothSides(t.fold(164, 350, 140, 620, -8)),
    t.patch(whole('M0 586L169 582L166 618Q164 640 140 640L0 640'), strap),
    t.stitch(whole('M0 350L189 342M0 578L168 574')),
    line(handle, strap, 18),
    t.stitch(handle),
    bothSides(stud(76, 394)),
    t.patch(box(-62, 456, 124, 50, 5), CREAM),
    lettering(t.brand, { y: 481, height: 13, maxWidth: 102, colour: darken(strap, 0.4) }),
  ];
};

export const cap: Pattern = (t) => [
  line('M0 480V630', '#B98B5A', 18),
  fill(box(-76, 622, 152, 18, 8), '#A67846'),
  t.panel(whole('M0 246C100 246 160 320 160 446Q80 430 0 430')),
  t.sheen(-56, 320, 70, 60),
  t.felled('M0 250V300'),
  bothSides(t.felled('M4 248C70 270 104 340 108 434'), stud(58, 306, 3.5)),
  t.patch(box(-14, 236, 28, 14, 7)),
  lettering(t.brand, { y: 362, height: 26, maxWidth: 160, colour: t.accent }),
  t.lining(whole('M0 470L160 450L182 528Q90 506 0 512')),
  t.patch(whole('M0 416Q100 416 160 442Q190 490 184 530C130 500 70 490 0 490')),
  t.stitch(
    whole(
      'M0 478C70 478 126 488 175 512M0 464C70 464 122 472 170 492M0 450C70 450 118 456 162 472',
    ),
  ),
];

export const necklace: Pattern = (t) => [
  fill(box(-110, 616, 220, 24, 6), '#A67846'),
  t.panel(whole('M0 170L56 170C54 250 80 280 186 312C196 420 130 540 84 618L0 618'), '#EFE6D6'),
  bothSides(
    repeat(15, (i) => {
      const angle = 0.2 * (i + 1) ** 0.9;
      const [x, y] = [84 * Math.sin(angle), 334 + 124 * Math.cos(angle)];
      const bead = i % 4 === 1 ? t.colour : '#FFFBF2';
      return (
        dot(x, y + 2, 9.5, '#6B5236', 0.35) +
        dot(x, y, 8.5, bead) +
        dot(x - 2, y - 3, 4, 'url(#gleam)')
      );
    }),
  ),
  stud(0, 458, 8),
  fill(whole('M0 464C20 486 34 504 34 522Q32 552 0 554'), BRASS),
  fill(whole('M0 475C16 492 27 506 27 522Q26 546 0 547'), t.colour),
  dot(-9, 514, 14, 'url(#gleam)', 0.7),
];

export const scarf: Pattern = (t) => {
  const tail = (length: number) =>
    repeat(15, (i) =>
      line(
        `M${-70 + i * 10} ${length}q${(i % 3) * 2 - 2} 18 ${(i % 2) * 3} 36`,
        darken(t.colour, 0.1),
        4,
      ),
    ) +
    t.panel(`M-58 214Q0 204 58 214Q78 400 76 ${length}H-76Q-78 400 -58 214Z`) +
    t.fold(-22, 220, -34, length - 40, -6) +
    t.fold(20, 220, 30, length - 120, 6);
  return [moved('translate(46)', tail(590)), moved('translate(-36)', tail(668), t.label(636))];
};
