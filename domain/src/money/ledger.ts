/** `gateway` is cash. `promotions` is what Danchu funds. The rest is owed or earned. */
export type LedgerAccount =
  'gateway' | 'promotions' | 'escrow' | 'refundsDue' | 'payoutsDue' | 'fees';

/** Debits are positive and credits negative; an entry's lines sum to zero. */
export type LedgerLines = Partial<Record<LedgerAccount, number>>;

/** The kinds of entry that move cash, and so appear in the gateway's books too. */
export type MovementKind = 'charge' | 'refund' | 'transfer';

export interface LedgerEntry {
  /** `idOf(kind, reference)`, so that nothing is booked twice. */
  id: string;
  kind: MovementKind | 'reversal' | 'release';
  /** Our id for the movement at the gateway, or else the order's. */
  reference: string;
  orderId: string;
  lines: LedgerLines;
  createdAt: Date;
}

interface Sale {
  total: number;
  discount: number;
}

const held = ({ total, discount }: Sale) => total + discount;

/** Subtracting, because negating 0 would store -0. */
const credit = (amount: number) => 0 - amount;

export const ledgerLines = {
  acceptedCharge: (sale: Sale) => ({
    gateway: sale.total,
    promotions: sale.discount,
    escrow: credit(held(sale)),
  }),
  surplusCharge: (amount: number) => ({ gateway: amount, refundsDue: credit(amount) }),
  reversal: (sale: Sale) => ({
    escrow: held(sale),
    promotions: credit(sale.discount),
    refundsDue: credit(sale.total),
  }),
  refund: (amount: number) => ({ refundsDue: amount, gateway: credit(amount) }),
  release: ({ amount, fee, bonus }: { amount: number; fee: number; bonus: number }) => ({
    escrow: amount + fee,
    promotions: bonus,
    fees: credit(fee),
    payoutsDue: credit(amount + bonus),
  }),
  transfer: (amount: number) => ({ payoutsDue: amount, gateway: credit(amount) }),
} satisfies Record<string, (facts: never) => LedgerLines>;
