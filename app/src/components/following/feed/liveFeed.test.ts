import fc from 'fast-check';
import { createLiveFeed } from './liveFeed';
import { FEED_PAGE_SIZE, type Piece } from './merge';
import type { Position, Stretch } from './stretches';

type Listed = Piece & { sold?: boolean };

const sellers = (count: number) => Array.from({ length: count }, (_, index) => `seller${index}`);

/** Sorts as text, so that the model shares no comparison with the feed. */
const rankOf = ({ listedAt, id }: Position) => `${listedAt.toISOString()} ${id}`;

/** A catalogue whose listeners are answered one at a time, in whatever order the test chooses. */
class Catalogue {
  pieces: Listed[] = [];
  reads: string[] = [];
  listeners: { stretch: Stretch; onPieces: (pieces: Listed[]) => void; last?: Listed[] }[] = [];
  private made = 0;

  add(sellerId: string, time: number) {
    this.pieces.push({ id: `piece${this.made++}`, sellerId, listedAt: new Date(time) });
    this.ranked = null;
  }

  replace(piece: Listed, ...others: Listed[]) {
    this.pieces.splice(this.pieces.indexOf(piece), 1, ...others);
    this.ranked = null;
  }

  private ranked: { piece: Listed; rank: string }[] | null = null;

  query({ sellerIds, after, until, limit }: Stretch) {
    this.ranked ??= this.pieces
      .map((piece) => ({ piece, rank: rankOf(piece) }))
      .sort((a, b) => (a.rank < b.rank ? 1 : -1));
    const [top, bottom] = [after ? rankOf(after) : '~', until ? rankOf(until) : ''];
    const asked = new Set(sellerIds);
    return this.ranked
      .filter(({ piece, rank }) => asked.has(piece.sellerId) && rank < top && rank >= bottom)
      .slice(0, limit)
      .map(({ piece }) => piece);
  }

  listen = (stretch: Stretch, onPieces: (pieces: Listed[]) => void) => {
    if (stretch.sellerIds.length > 30) throw new Error('Firestore takes 30 values at most');
    const listener = { stretch, onPieces };
    this.listeners.push(listener);
    return () => void (this.listeners = this.listeners.filter((each) => each !== listener));
  };

  /** Answers one listener that has news, and tells whether there was one. */
  answer(choice = 0) {
    const first = choice % this.listeners.length;
    for (const listener of [...this.listeners.slice(first), ...this.listeners.slice(0, first)]) {
      const pieces = this.query(listener.stretch);
      const changed = pieces.filter((piece) => !listener.last?.includes(piece));
      if (listener.last?.length === pieces.length && changed.length === 0) continue;
      this.reads.push(...changed.map(({ id }) => id));
      listener.last = pieces;
      listener.onPieces(pieces);
      return true;
    }
    return false;
  }

  settle() {
    while (this.answer(this.listeners.findIndex(({ last }) => !last) + this.listeners.length));
  }
}

function openFeed(catalogue: Catalogue, followed: string[]) {
  const feed = createLiveFeed<Listed>();
  feed.follow(followed);
  const stop = feed.start(catalogue.listen);
  catalogue.settle();
  return { feed, stop };
}

function expectRight(
  feed: ReturnType<typeof openFeed>['feed'],
  catalogue: Catalogue,
  sellerIds: string[],
) {
  const all = catalogue.query({ sellerIds, after: null, until: null, limit: Infinity });
  const { pieces = [], hasMore, isLoadingMore } = feed.store.getState();
  expect(feed.store.getState().pieces).toEqual(
    all.slice(0, Math.max(pieces.length, FEED_PAGE_SIZE)),
  );
  expect(isLoadingMore).toBe(false);
  if (!hasMore) expect(pieces).toHaveLength(all.length);
}

const index = fc.nat(999);
/** Few distinct times, so that many pieces tie. */
const listings = fc.array(fc.tuple(index, fc.nat(40)), { maxLength: 160, size: 'max' });

function catalogueOf(listed: [number, number][], sellerIds: string[]) {
  const catalogue = new Catalogue();
  for (const [seller, time] of listed) catalogue.add(sellerIds[seller % sellerIds.length], time);
  return catalogue;
}

describe.each([0, 1, 31, 500])('with %i follows', (count) => {
  const everyone = sellers(count + 3);
  const groups = Math.ceil(count / 30);

  test('pages through all their pieces, reading each once and at most a page from a group', () => {
    const property = fc.property(listings, (listed) => {
      const catalogue = catalogueOf(listed, everyone);
      const { feed, stop } = openFeed(catalogue, sellers(count));
      for (let readBefore = 0; ;) {
        expectRight(feed, catalogue, sellers(count));
        expect(catalogue.reads.length - readBefore).toBeLessThanOrEqual(groups * FEED_PAGE_SIZE);
        readBefore = catalogue.reads.length;
        if (!feed.store.getState().hasMore) break;
        feed.loadMore();
        catalogue.settle();
      }
      expect(new Set(catalogue.reads).size).toBe(catalogue.reads.length);
      stop();
      expect(catalogue.listeners).toEqual([]);
    });
    fc.assert(property, { seed: 4, numRuns: 25 });
  });

  test('stays right through arrivals, sales, removals, follows and absences, answered in any order', () => {
    const kinds = [
      'arrive',
      'burst',
      'unhide',
      'sell',
      'remove',
      'toggle',
      'more',
      'leave',
      'answer',
      'settle',
    ] as const;
    const steps = fc.array(fc.tuple(fc.constantFrom(...kinds), index), {
      maxLength: 30,
      size: 'max',
    });
    const property = fc.property(listings, steps, (listed, story) => {
      const catalogue = catalogueOf(listed, everyone);
      const followed = new Set(sellers(count));
      let { feed, stop } = openFeed(catalogue, [...followed]);
      let now = 100;

      for (const [kind, choice] of [...story, ['settle', 0] as const]) {
        const piece = catalogue.pieces[choice % catalogue.pieces.length];
        const seller = piece?.sellerId ?? everyone[0];
        ({
          arrive: () => catalogue.add(seller, now++),
          burst: () => Array.from({ length: 30 }, () => catalogue.add(seller, now)),
          unhide: () => catalogue.add(seller, choice % 40),
          sell: () => piece && catalogue.replace(piece, { ...piece, sold: true }),
          remove: () => piece && catalogue.replace(piece),
          toggle() {
            if (!followed.delete(seller)) followed.add(seller);
            feed.follow([...followed]);
          },
          more: feed.loadMore,
          leave() {
            stop();
            catalogue.add(seller, now++);
            stop = feed.start(catalogue.listen);
          },
          answer: () => catalogue.answer(choice),
          settle() {
            catalogue.settle();
            expectRight(feed, catalogue, [...followed]);
          },
        })[kind]();
      }
      stop();
      expect(catalogue.listeners).toEqual([]);
    });
    fc.assert(property, { seed: 4, numRuns: 30 });
  });
});

test('500 evenly busy follows cost under a fifth of a page from every group', () => {
  const catalogue = new Catalogue();
  const times = fc.sample(fc.noBias(fc.nat(1e9)), { seed: 4, numRuns: 2_000 });
  for (const [at, time] of times.entries()) catalogue.add(`seller${at % 500}`, time);
  const { feed } = openFeed(catalogue, sellers(500));

  expectRight(feed, catalogue, sellers(500));
  expect(catalogue.reads.length).toBeLessThan((17 * FEED_PAGE_SIZE) / 5);
});

describe('after a restart with 310 pieces loaded', () => {
  function restartLongFeed() {
    const catalogue = new Catalogue();
    for (let time = 0; time < 310; time += 1) catalogue.add('seller0', time);
    const { feed, stop } = openFeed(catalogue, sellers(1));
    while (feed.store.getState().hasMore) {
      feed.loadMore();
      catalogue.settle();
    }
    feed.setVisibleIds(['piece0']);
    stop();
    catalogue.reads = [];
    feed.start(catalogue.listen);
    catalogue.settle();
    return { feed, catalogue };
  }

  test('only the first page and the visible last page are read', () => {
    expect(restartLongFeed().catalogue.reads).toHaveLength(FEED_PAGE_SIZE + 10);
  });

  test('a page that becomes visible receives the changes it missed', () => {
    const { feed, catalogue } = restartLongFeed();
    const piece = catalogue.pieces[50];
    catalogue.replace(piece, { ...piece, sold: true });

    feed.setVisibleIds([piece.id]);
    catalogue.settle();

    expectRight(feed, catalogue, sellers(1));
  });
});
