import type { PaymentGateway } from '@danchu/functions/integrations/paymentGateway';

export const FAULTS = {
  slow: 'Calls take five seconds',
  down: 'Calls fail and do nothing',
  answer_lost: 'Calls take effect, but the answer is lost',
  key_forgotten: 'Idempotency keys are forgotten',
  needs_confirm: 'Payments wait for a confirm call',
  wrong_amount: 'The buyer is charged ₩100 too much',
  refund_pending: 'Refunds stay pending',
  refund_refused: 'Refunds are refused',
  transfer_pending: 'Transfers stay pending',
  transfer_refused: 'Transfers are refused',
  webhook_lost: 'Webhooks never arrive',
  webhook_late: 'Webhooks wait until released',
  webhook_repeated: 'Webhooks arrive three times',
  webhook_out_of_order: 'Webhooks arrive out of order',
  webhook_forged: 'Webhooks carry a wrong signature',
};

export type Fault = keyof typeof FAULTS;
export const FAULT_NAMES = Object.keys(FAULTS) as Fault[];

export const GATEWAY_CALLS = [
  'checkout',
  'confirm',
  'findPayment',
  'refund',
  'findRefund',
  'transfer',
  'findTransfer',
  'listMovements',
  'checkAccountHolder',
] satisfies (keyof PaymentGateway)[];

export type GatewayCall = (typeof GATEWAY_CALLS)[number];

interface Scope {
  /** How often it strikes before it ends by itself. */
  times: number;
  only?: GatewayCall;
}

export class Faults {
  private readonly ordered = new Map<Fault, Scope>();

  add(fault: Fault, { times = Infinity, only }: Partial<Scope> = {}) {
    this.ordered.set(fault, { times, only });
  }

  remove(fault: Fault) {
    this.ordered.delete(fault);
  }

  clear() {
    this.ordered.clear();
  }

  has(fault: Fault): boolean {
    return this.ordered.has(fault);
  }

  /** Uses up one of the fault's turns. */
  strikes(fault: Fault, call?: GatewayCall): boolean {
    const scope = this.ordered.get(fault);
    if (!scope || (call && scope.only && scope.only !== call)) return false;
    scope.times -= 1;
    if (scope.times <= 0) this.remove(fault);
    return true;
  }
}
