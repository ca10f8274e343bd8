import { CREAM, darken, INK, isDark, LIGHT_BRASS, lighten } from './colours';
import { lettering } from './lettering';
import { wall } from './room';
import { backdropOf, type Piece } from './scenes';
import { box, dashes, dot, fill, line, moved, repeat, WHOLE_SHEET } from './svg';
import { tailorFor, zip } from './tailor';

/** The piece's cloth, three times life size, with a seam across one corner. */
function fabric(piece: Piece): string {
  const t = tailorFor(piece);
  return moved(
    'scale(3)',
    t.paints,
    fill(WHOLE_SHEET, t.cloth),
    t.sheen(-30, 80, 110, 110),
    t.fold(-130, 150, 120, 10, 22),
    t.fold(-110, 290, 140, 130, -16),
    t.felled('M-110 214Q0 222 110 250'),
  );
}

const raised = (d: string, paint: string) =>
  moved(
    'translate(5 8)',
    repeat(8, (i) => line(d, INK, 8 + i * 3, 0.03)),
  ) + fill(d, paint);

const words = (text: string, y: number, height: number, maxWidth = 240) =>
  lettering(text, { y, height, maxWidth, colour: INK });

const brandLabel = (piece: Piece) =>
  fabric(piece) +
  moved(
    'rotate(-4 0 390)',
    raised(box(-210, 280, 420, 220, 6), CREAM),
    line(
      repeat(53, (i) => `M-208 ${286 + i * 4}h416`),
      INK,
      0.6,
      0.07,
    ),
    dashes(box(-196, 294, 392, 192, 2), '#A8946F', 2.2, '9 6'),
    words(piece.brand, 376, 44, 330),
    line('M-70 436H-16M16 436H70', '#A55709', 2),
    fill('M0 429l7 7l-7 7l-7 -7Z', '#A55709'),
  );

const CARE_SYMBOLS = [
  'M-22 -14L-16 16H16L22 -14M-20 -6q5 -7 10 0t10 0t10 0t10 0',
  'M0 -17L20 16H-20ZM-18 -14L18 18M18 -14L-18 18',
  'M-22 15H21L16 -14H-6M-22 15Q-18 -3 0 -3H17M2 6h1',
  'M0 -17a17 17 0 1 0 .1 0M-5 9V-9H2q11 5 0 10H-5',
];

const careLabel = (piece: Piece) =>
  fabric(piece) +
  moved(
    'rotate(3 0 400)',
    raised(box(-160, 170, 320, 440, 5), '#FFFCF5'),
    dashes('M-156 192H156', '#A8946F', 2.2, '9 6'),
    words(piece.brand, 262, 24),
    words(`STYLE ${piece.colour.slice(1)}`, 322, 13),
    ...CARE_SYMBOLS.map((symbol, i) =>
      moved(`translate(${i * 66 - 99} 410)`, line(symbol, INK, 2.4)),
    ),
    words('PROFESSIONAL CLEAN ONLY', 494, 11),
    words('KEEP AWAY FROM HEAT', 526, 10),
  );

const hardware = (piece: Piece) =>
  fabric(piece) +
  moved('scale(5)', zip('M44 -10Q34 80 46 170')) +
  moved(
    'translate(-50)',
    raised('M0 240a150 150 0 1 0 .1 0Z', 'url(#brass)'),
    moved('rotate(180 0 390)', dot(0, 390, 130, 'url(#brass)')),
    dot(0, 390, 120, 'url(#brass)'),
    repeat(40, (i) => moved(`rotate(${i * 9} 0 390)`, dot(0, 284, 2.6, '#7A531B', 0.7))),
    lettering(piece.brand, { y: 392, height: 30, maxWidth: 176, colour: LIGHT_BRASS }),
    lettering(piece.brand, { y: 390, height: 30, maxWidth: 176, colour: '#6A4614' }),
  );

/** The buyer's details are struck out, as the Sell form advises. */
const receipt = (piece: Piece) =>
  wall(backdropOf(piece)) +
  moved(
    'rotate(-5 0 400)',
    raised(`M-160 110H160V680${repeat(16, () => 'l-10 10l-10 -10')}Z`, '#FFFDF8'),
    words(piece.brand, 180, 26),
    words('SALES RECEIPT', 230, 11),
    dashes('M-130 268H130M-130 420H130', INK, 1.2, '5 5'),
    words(`STYLE ${piece.colour.slice(1)}      QTY 1`, 310, 12, 256),
    words('PAID IN FULL       CARD', 372, 12, 256),
    line('M-120 462H60M-120 500H10', INK, 20, 0.9),
    repeat(42, (i) => fill(box(-126 + i * 6, 560, 1 + ((i * i) % 7) / 1.4, 64), INK)),
  );

function flaw(piece: Piece): string {
  const scuff = isDark(piece.colour) ? lighten(piece.colour, 0.5) : darken(piece.colour, 0.4);
  const tape = moved(
    'rotate(-8 0 560)',
    raised(box(-360, 530, 720, 64), '#F5D469'),
    line(
      repeat(70, (i) => `M${i * 10 - 350} 531v${i % 5 ? 11 : 22}`),
      INK,
      1.3,
    ),
    repeat(5, (i) => moved(`translate(${i * 100 - 200})`, words(String(i + 1), 573, 16))),
  );
  return (
    fabric(piece) +
    repeat(9, (i) =>
      line(`M${-40 + ((i * 17) % 30)} ${352 + i * 5}l${34 + ((i * 13) % 26)} -16`, scuff, 1.8, 0.7),
    ) +
    line('M20 268C-130 250 -130 460 0 456S120 270 -14 280', '#F39120', 6) +
    tape
  );
}

export const CLOSE_UPS = {
  fabric,
  brand_label: brandLabel,
  care_label: careLabel,
  hardware,
  receipt,
  flaw,
};
