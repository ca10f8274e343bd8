import { CROWD, type MemberId } from './cast';
import { nth } from './members';
import { publish } from './pieces';
import { scriptSale } from './sales';
import type { Script } from './script';
import { WARDROBES } from './wardrobes';

const LISTING_DAYS = [0.05, 0.25, 1, 2, 3, 4, 6, 8] as const;

const LIKE_COUNTS = {
  'sinoon-dress': 11,
  'chanel-flap': 9,
  'miumiu-cardigan': 7,
  'dunst-biker': 6,
  'levis-trucker': 6,
  'toteme-coat': 5,
  'polene-bag': 5,
  'helmut-denim': 4,
  'hand-cardigan': 4,
  'margesherwood-bag': 3,
  'recto-blazer': 3,
  'coach-bag': 2,
  'matin-bomber': 2,
  'bottega-cassette': 1,
};
const BUYER_LIKES = ['levis-trucker', 'polene-bag', 'hand-muffler', 'toteme-coat'];
const MINJI_PINNED_ITEM_IDS = ['margesherwood-bag', 'sinoon-dress'];

export function scriptListings(script: Script) {
  for (const [sellerId, pieces] of WARDROBES) {
    pieces.forEach((piece, index) => {
      const daysAgo = Math.max(nth(LISTING_DAYS, index), piece.sale?.daysAgo ?? 0);
      script.at(daysAgo, sellerId, () => publish(script.stage, sellerId, piece));
      scriptSale(script, sellerId, piece);
    });
  }
  for (const itemId of MINJI_PINNED_ITEM_IDS) {
    script.at(0.02, 'minji', () =>
      script.stage.callAs('minji')('wardrobes', 'pin', { itemId, pinned: true }),
    );
  }
}

export function scriptLikes(script: Script) {
  const like = (id: MemberId, itemId: string) =>
    script.at(0.02, id, () => script.stage.callAs(id)('items', 'like', { itemId }));
  for (const [itemId, count] of Object.entries(LIKE_COUNTS))
    for (const id of CROWD.slice(-count)) like(id, itemId);
  for (const itemId of BUYER_LIKES) like('buyer', itemId);
}
