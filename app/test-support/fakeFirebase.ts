import { createStore } from 'zustand';

/** `documents` holds the rows of each collection. */
export const backend = createStore(() => ({
  uid: null as string | null,
  documents: {} as Record<string, any[]>,
}));

/** Applies `==` and `in` only. Any other operator matches every row. */
function matchesFilter(row: any, [field, operator, value]: any): boolean {
  if (operator === 'in') return value.includes(row[field]);
  return operator !== '==' || row[field] === value;
}

function readDocuments({ kind, collection, id, where = [] }: any) {
  const rows = backend.getState().documents[collection] ?? [];
  if (kind === 'document') return rows.find((row) => row.id === id) ?? null;
  const matches = rows.filter((row) =>
    where.every((filter: unknown) => matchesFilter(row, filter)),
  );
  return kind === 'count' ? matches.length : matches;
}

const RESULTS: Record<string, () => object> = {
  serverTime: () => ({ readAt: new Date() }),
  requestCode: () => ({ resendAt: new Date() }),
  search: () => ({ items: backend.getState().documents.items, cursor: null }),
  findInfluencers: () => ({
    influencers: backend.getState().documents.users?.filter(({ role }) => role === 'influencer'),
    cursor: null,
  }),
  pay: () => ({ payUrl: 'https://gateway.example/pay' }),
};

export const client = {
  auth: {
    watchUid(listener: (uid: string | null) => void) {
      listener(backend.getState().uid);
      return backend.subscribe(({ uid }) => listener(uid));
    },
    signInWithProvider: jest.fn(async () => backend.setState({ uid: 'me' })),
  },
  functions: {
    send: jest.fn(async (_area: string, action: string) => RESULTS[action]?.() ?? {}),
  },
  database: {
    fetch: async (description: object) => readDocuments(description),
    listen(description: object, { onAnswer }: { onAnswer(answer: unknown): void }) {
      onAnswer(readDocuments(description));
      return () => undefined;
    },
    commit: async () => undefined,
    reconnect: async () => undefined,
  },
};

/** Replaces `createClient` of `src/api/sdk`. */
export const createClient = () => client;
