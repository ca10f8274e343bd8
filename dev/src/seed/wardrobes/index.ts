import type { MemberId } from '../cast';
import type { DemoPiece } from '../pieces';
import { EULJIRO_PIECES } from './euljiro';
import { EULJIRO_SALES } from './euljiroSales';
import { NEEDLE_PIECES } from './handmade';
import { JUN_PIECES } from './jun';
import { CHEONGDAM_PIECES, YEONNAM_PIECES } from './luxury';
import { MINJI_PIECES } from './minji';
import { NARI_PIECES } from './nari';
import { SELLER_PIECES } from './seller';
import { SEOWOO_PIECES } from './seowoo';

/** Each seller's pieces outside markets, the newest first. */
export const WARDROBES = new Map<MemberId, DemoPiece[]>([
  ['minji', MINJI_PIECES],
  ['seowoo', SEOWOO_PIECES],
  ['nari', NARI_PIECES],
  ['jun', JUN_PIECES],
  ['euljiro', [...EULJIRO_PIECES, ...EULJIRO_SALES]],
  ['cheongdam', CHEONGDAM_PIECES],
  ['yeonnam', YEONNAM_PIECES],
  ['needle', NEEDLE_PIECES],
  ['seller', SELLER_PIECES],
]);
