import type { Pattern } from '../tailor';
import { cap, handbag, necklace, scarf, tote } from './accessories';
import { biker, blazer, bomber, coat, denimJacket } from './jackets';
import { dress, jeans, skirt } from './longPieces';
import { loafers, sneakers } from './shoes';
import { cardigan, hoodie, knit, shirt, tee } from './tops';

const ON_HANGERS = {
  denimJacket,
  biker,
  bomber,
  blazer,
  coat,
  knit,
  cardigan,
  shirt,
  tee,
  hoodie,
  dress,
  scarf,
};
const ON_CLIPS = { skirt, jeans };
const STANDING = { handbag, tote, sneakers, loafers, cap, necklace };

export const PATTERNS = { ...ON_HANGERS, ...ON_CLIPS, ...STANDING } satisfies Record<
  string,
  Pattern
>;
export type Shape = keyof typeof PATTERNS;

export const stands = (shape: Shape) => shape in STANDING;
export const hangsFromClips = (shape: Shape) => shape in ON_CLIPS;
