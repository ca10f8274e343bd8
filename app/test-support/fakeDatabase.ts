import type { Listenable, QueryDescription } from '../src/api/descriptions';

export interface PricedRow {
  id: string;
  price: number;
}

interface Listener {
  description: Listenable;
  onAnswer(answer: unknown): void;
  onError(error: Error): void;
  lastSent?: string;
}

const rank = ([price, id]: readonly unknown[]) => `${String(price).padStart(9, '0')} ${id}`;
const rankOf = ({ price, id }: PricedRow) => rank([price, id]);

/** One collection in order of price. Listeners answer only when a test says so. */
export class FakeDatabase {
  readonly rows = new Map<string, PricedRow>();
  readonly listeners = new Set<Listener>();
  /** Every description that was fetched or listened to. */
  readonly asked: Listenable[] = [];

  put(...rows: PricedRow[]) {
    for (const row of rows) this.rows.set(row.id, row);
  }

  sorted() {
    return [...this.rows.values()].sort((a, b) => (rankOf(a) < rankOf(b) ? -1 : 1));
  }

  fetch = jest.fn(async (description: Listenable) => {
    this.asked.push(description);
    return JSON.parse(this.answerTo(description));
  });

  listen(description: Listenable, observer: Pick<Listener, 'onAnswer' | 'onError'>) {
    const listener = { description, ...observer };
    this.asked.push(description);
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Tells each listener what has changed, including listeners that start meanwhile. */
  answerListeners() {
    for (const listener of this.listeners) {
      const answer = this.answerTo(listener.description);
      if (answer === listener.lastSent) continue;
      listener.lastSent = answer;
      listener.onAnswer(JSON.parse(answer));
    }
  }

  private select({ after, through, limit }: QueryDescription<unknown>) {
    return this.sorted()
      .filter((row) => !after || rankOf(row) > rank(after))
      .filter((row) => !through || rankOf(row) <= rank(through))
      .slice(0, limit);
  }

  private answerTo(description: Listenable) {
    return JSON.stringify(
      description.kind === 'query'
        ? this.select(description)
        : (this.rows.get(description.id) ?? null),
    );
  }
}
