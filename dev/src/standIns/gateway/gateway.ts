import { setTimeout as delay } from 'node:timers/promises';
import { dayOf, SECOND, type Day, type Locale, type MovementKind } from '@danchu/domain';
import type { Clock } from '@danchu/functions/integrations/clock';
import type {
  AccountClaim,
  CheckoutRequest,
  Instruction,
  Outcome,
  PaymentGateway,
} from '@danchu/functions/integrations/paymentGateway';
import { emptyBooks, refundable, type BookedPayment, type Outgoing } from './books';
import { Faults, type GatewayCall } from './faults';
import { checkHolder } from './holderCheck';
import { readWebhook, signWebhook, type PaymentEvent, type SignedWebhook } from './webhooks';

export const DECLINE_MESSAGE: Record<Locale, string> = {
  ko: '카드 한도를 초과했어요. 다른 카드로 결제해 주세요.',
  en: 'This card is over its limit. Please try another card.',
};

interface Surroundings {
  clock: Clock;
  /** Where its pay pages are. */
  url: string;
  sendWebhook(webhook: SignedWebhook): Promise<unknown>;
}

export interface Settlement {
  outcome?: 'approve' | 'decline';
  /** How many copies of the webhook arrive, all at once. */
  webhooks?: number;
}

export class StandInGateway implements PaymentGateway {
  readonly faults = new Faults();
  readonly readWebhook = readWebhook;

  constructor(
    private readonly surroundings: Surroundings,
    readonly records = emptyBooks(),
  ) {}

  checkout(request: CheckoutRequest) {
    return this.answer('checkout', () => {
      if (!this.payment(request.id)) {
        this.records.payments.push({ ...request, status: { state: 'open' } });
      }
      return { payUrl: `${this.surroundings.url}/pay/${request.id}` };
    });
  }

  confirm({ id }: Instruction) {
    return this.answer('confirm', () => {
      const payment = this.knownPayment(id);
      if (payment.status.state === 'authorized') this.charge(payment, payment.status.amount);
      return payment.status;
    });
  }

  findPayment(id: string) {
    return this.answer('findPayment', () => this.payment(id)?.status ?? null);
  }

  refund({ paymentId, ...instruction }: Instruction & { paymentId: string }) {
    return this.answer('refund', () => this.send('refund', instruction, paymentId));
  }

  findRefund(id: string) {
    return this.answer('findRefund', () => this.outgoing('refund', id)?.outcome ?? null);
  }

  transfer({ accountToken, ...instruction }: Instruction & { accountToken: string }) {
    return this.answer('transfer', () => this.send('transfer', instruction, accountToken));
  }

  findTransfer(id: string) {
    return this.answer('findTransfer', () => this.outgoing('transfer', id)?.outcome ?? null);
  }

  listMovements(day: Day) {
    return this.answer('listMovements', () =>
      this.records.movements
        .filter((movement) => movement.day === day)
        .map(({ kind, id, orderId, amount }) => ({ kind, id, orderId, amount })),
    );
  }

  checkAccountHolder(claim: AccountClaim) {
    return this.answer('checkAccountHolder', () => checkHolder(claim));
  }

  payment(id: string) {
    return this.records.payments.find((payment) => payment.id === id);
  }

  /** What the buyer does on the pay page. The first outcome stands; a repeat only sends webhooks. */
  async settle(paymentId: string, { outcome = 'approve', webhooks = 1 }: Settlement = {}) {
    const payment = this.knownPayment(paymentId);
    if (payment.status.state === 'open') this.decide(payment, outcome);

    const event = { paymentId, state: payment.status.state };
    const copies = webhooks * (this.faults.strikes('webhook_repeated') ? 3 : 1);
    const events = Array.from({ length: copies }, () => event);
    if (this.faults.strikes('webhook_lost')) return;
    if (this.faults.strikes('webhook_late')) return void this.records.lateEvents.push(...events);
    await this.announce(events);
    if (this.faults.strikes('webhook_out_of_order')) {
      await this.announce([{ paymentId, state: 'open' }]);
    }
  }

  releaseLateWebhooks() {
    return this.announce(this.records.lateEvents.splice(0));
  }

  /** Lets every pending refund and transfer succeed. */
  finishPending() {
    for (const outgoing of this.records.outgoing) {
      if (outgoing.outcome.state !== 'pending') continue;
      outgoing.outcome = { state: 'succeeded' };
      this.move(outgoing.kind, outgoing);
    }
  }

  books() {
    const moved = (kind: MovementKind) =>
      this.records.movements
        .filter((movement) => movement.kind === kind)
        .map(({ orderId, amount }) => ({ orderId, amount }));
    return { charges: moved('charge'), refunds: moved('refund'), transfers: moved('transfer') };
  }

  private async answer<T>(call: GatewayCall, act: () => T): Promise<T> {
    if (this.faults.strikes('slow', call)) await delay(5 * SECOND);
    if (this.faults.strikes('down', call)) throw new Error('The gateway is down');
    const result = act();
    if (this.faults.strikes('answer_lost', call)) throw new Error('The gateway did not answer');
    return result;
  }

  private knownPayment(id: string) {
    const payment = this.payment(id);
    if (!payment) throw new Error(`The gateway has no payment ${id}`);
    return payment;
  }

  private decide(payment: BookedPayment, outcome: Settlement['outcome']) {
    if (outcome === 'decline') {
      payment.status = { state: 'declined', message: DECLINE_MESSAGE[payment.locale] };
      return;
    }
    const amount = payment.amount + (this.faults.strikes('wrong_amount') ? 100 : 0);
    payment.status = { state: 'authorized', orderId: payment.orderId, amount };
    if (!this.faults.strikes('needs_confirm')) this.charge(payment, amount);
  }

  private charge(payment: BookedPayment, amount: number) {
    payment.status = { state: 'paid', orderId: payment.orderId, amount };
    this.move('charge', { ...payment, amount });
  }

  private outgoing(kind: Outgoing['kind'], id: string) {
    return this.records.outgoing.find((outgoing) => outgoing.kind === kind && outgoing.id === id);
  }

  private send(kind: Outgoing['kind'], { id, orderId, amount }: Instruction, target: string) {
    const earlier = this.outgoing(kind, id);
    if (earlier && !this.faults.strikes('key_forgotten', kind)) return earlier.outcome;

    const outcome = this.judge(kind, amount, target);
    this.records.outgoing.push({ kind, id, orderId, amount, target, outcome });
    if (outcome.state === 'succeeded') this.move(kind, { id, orderId, amount });
    return outcome;
  }

  private judge(kind: Outgoing['kind'], amount: number, target: string): Outcome {
    if (kind === 'refund' && amount > refundable(this.records, target)) {
      return { state: 'failed', message: '환불할 수 있는 금액을 넘었어요.' };
    }
    if (this.faults.strikes(`${kind}_refused`)) {
      return { state: 'failed', message: '은행에서 입금을 거절했어요.' };
    }
    return { state: this.faults.strikes(`${kind}_pending`) ? 'pending' : 'succeeded' };
  }

  private move(kind: MovementKind, { id, orderId, amount }: Instruction) {
    const day = dayOf(this.surroundings.clock.now());
    this.records.movements.push({ kind, id, orderId, amount, day });
  }

  private async announce(events: PaymentEvent[]) {
    const signed = events.map((event) =>
      signWebhook(event, { forged: this.faults.strikes('webhook_forged') }),
    );
    await Promise.all(signed.map((webhook) => this.surroundings.sendWebhook(webhook)));
  }
}
