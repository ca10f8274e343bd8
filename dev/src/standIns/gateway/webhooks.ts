import { randomUUID } from 'node:crypto';
import type { PaymentStatus, Webhook } from '@danchu/functions/integrations/paymentGateway';
import { Webhook as Signer, WebhookVerificationError } from 'standardwebhooks';

export interface PaymentEvent {
  paymentId: string;
  state: PaymentStatus['state'];
}

const gateway = new Signer(btoa('the stand-in gateway signs with this'));
const forger = new Signer(btoa('a forger signs with something else'));

/** Signed with the real time, because a signature five minutes off is refused. */
export function signWebhook(event: PaymentEvent, { forged = false } = {}) {
  const id = randomUUID();
  const sentAt = new Date();
  const body = JSON.stringify(event);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': (forged ? forger : gateway).sign(id, sentAt, body),
  };
  return { headers, body } satisfies Webhook;
}

export type SignedWebhook = ReturnType<typeof signWebhook>;

export function readWebhook({ headers, body }: Webhook): { paymentId: string } | null {
  const plainHeaders = Object.entries(headers).map(([name, value]) => [name, String(value)]);
  try {
    const { paymentId } = gateway.verify(body, Object.fromEntries(plainHeaders)) as PaymentEvent;
    return { paymentId };
  } catch (error) {
    if (error instanceof WebhookVerificationError) return null;
    throw error;
  }
}
