import type { Day } from '@danchu/domain';
import type {
  CheckoutRequest,
  Instruction,
  Movement,
  Outcome,
  PaymentStatus,
} from '@danchu/functions/integrations/paymentGateway';
import type { PaymentEvent } from './webhooks';

export interface BookedPayment extends CheckoutRequest {
  status: PaymentStatus;
}

/** A refund or a transfer. */
export interface Outgoing extends Instruction {
  kind: 'refund' | 'transfer';
  /** The payment that a refund undoes, or the account that a transfer goes to. */
  target: string;
  outcome: Outcome;
}

/** Plain JSON, so that the dev server can keep it in a file. */
export interface Books {
  payments: BookedPayment[];
  outgoing: Outgoing[];
  /** Only money that has moved. */
  movements: (Movement & { day: Day })[];
  lateEvents: PaymentEvent[];
}

export const emptyBooks = (): Books => ({
  payments: [],
  outgoing: [],
  movements: [],
  lateEvents: [],
});

/** What was charged for a payment, less the refunds that are made or on their way. */
export function refundable({ payments, outgoing }: Books, paymentId: string): number {
  const status = payments.find(({ id }) => id === paymentId)?.status;
  return outgoing
    .filter(({ target, outcome }) => target === paymentId && outcome.state !== 'failed')
    .reduce((left, { amount }) => left - amount, status?.state === 'paid' ? status.amount : 0);
}
