import { BRASS, darken } from './colours';
import {
  arch,
  BACKDROPS,
  CLIP_HANGER,
  HANGER,
  PEG,
  PLANT,
  table,
  wall,
  type Backdrop,
} from './room';
import { hangsFromClips, PATTERNS, stands, type Shape } from './shapes';
import { dot, line, moved, oval, shadowed } from './svg';
import { tailorFor, type Material } from './tailor';

export interface Piece extends Material {
  shape: Shape;
  /** Follows from the piece unless given. */
  backdrop?: Backdrop;
}

export function backdropOf({ backdrop, colour, shape }: Piece): string {
  if (backdrop) return BACKDROPS[backdrop];
  const choices = Object.values(BACKDROPS);
  return choices[(parseInt(colour.slice(1), 16) + shape.length) % choices.length] ?? BACKDROPS.sand;
}

function garment(piece: Piece, place = 0): string {
  const tailor = tailorFor(piece, `piece${place}`);
  const drawing = tailor.paints + PATTERNS[piece.shape](tailor).join('');
  if (stands(piece.shape)) return drawing;
  return hangsFromClips(piece.shape) ? drawing + CLIP_HANGER : HANGER + drawing;
}

export function front(piece: Piece): string {
  const colour = backdropOf(piece);
  if (!stands(piece.shape)) return wall(colour) + shadowed(PEG, garment(piece));
  const contactShadow = oval(10, 640, 220, 20, 'url(#gloom)', 0.3);
  return (
    wall(colour) + arch(colour) + table(colour, 540) + contactShadow + shadowed(garment(piece))
  );
}

/** Hangs what hangs from a rail centred on x = 0, and stands the rest on the floor before it. */
function clothesRail(pieces: Piece[], halfWidth: number): string {
  const spread = (row: Piece[], span: number, placing: string) =>
    row.map((piece, place) => {
      const x = span * ((2 * place + 1) / row.length - 1);
      return shadowed(moved(`translate(${x}) ${placing}`, garment(piece, pieces.indexOf(piece))));
    });
  const frame = `M${-halfWidth} 730V170q0 -36 36 -36H${halfWidth - 36}q36 0 36 36V730`;
  const feet = `M${-halfWidth - 34} 732h68M${halfWidth - 34} 732h68`;
  return [
    oval(0, 734, halfWidth + 90, 18, 'url(#gloom)', 0.2),
    line(frame + feet, darken(BRASS, 0.2), 11),
    line(frame, '#EFD48E', 3),
    ...spread(
      pieces.filter(({ shape }) => !stands(shape)),
      halfWidth - 90,
      'translate(0 72) scale(.76)',
    ),
    ...spread(
      pieces.filter(({ shape }) => stands(shape)),
      halfWidth - 40,
      'translate(0 500) scale(.4)',
    ),
  ].join('');
}

export function cover(pieces: Piece[], backdrop: Backdrop): string {
  const colour = BACKDROPS[backdrop];
  return (
    wall(colour) +
    table(colour, 680) +
    moved('translate(-50)', clothesRail(pieces.slice(0, 6), 560)) +
    moved('translate(610 750)', PLANT)
  );
}

/** Its left half stays clear for a title. */
export function banner(pieces: Piece[], backdrop: Backdrop): string {
  const colour = BACKDROPS[backdrop];
  return (
    wall(colour) +
    dot(420, 400, 420, '#F39120', 0.22) +
    table(colour, 680) +
    moved('translate(400)', clothesRail(pieces.slice(0, 3), 340))
  );
}
