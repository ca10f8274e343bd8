import type { Day } from '@danchu/domain';
import type {
  AccountClaim,
  PaymentGateway,
  Webhook,
} from '@danchu/functions/integrations/paymentGateway';
import { expect, test } from 'vitest';
import { unique } from '../support/samples';

interface GatewayUnderTest {
  gateway: PaymentGateway;
  /** Does what a buyer does on the pay page, and gives the webhook that follows. */
  actAsBuyer(payUrl: string, outcome: 'approve' | 'decline'): Promise<Webhook>;
  today(): Day;
  accounts: { genuine: AccountClaim; another: AccountClaim; someoneElses: AccountClaim };
}

const newInstruction = () => ({ id: unique(32), orderId: unique(20), amount: 53_000 });

export function paymentGatewayContract({ gateway, actAsBuyer, today, accounts }: GatewayUnderTest) {
  const checkOut = (payment: ReturnType<typeof newInstruction>) =>
    gateway.checkout({ ...payment, title: '데님 자켓', locale: 'ko', returnUrl: 'danchu://back' });

  async function charge() {
    const payment = newInstruction();
    const webhook = await actAsBuyer((await checkOut(payment)).payUrl, 'approve');
    return { payment, webhook, confirmed: await gateway.confirm(payment) };
  }

  const movementsOf = async ({ orderId }: { orderId: string }) =>
    (await gateway.listMovements(today())).filter((movement) => movement.orderId === orderId);

  test('an id that it never saw is null, not an error', async () => {
    const { id } = newInstruction();
    const found = [gateway.findPayment(id), gateway.findRefund(id), gateway.findTransfer(id)];
    expect(await Promise.all(found)).toEqual([null, null, null]);
  });

  test('a checkout stays open and moves no money, and a repeat gives the same page', async () => {
    const payment = newInstruction();
    expect(await checkOut(payment)).toEqual(await checkOut(payment));
    expect(await gateway.findPayment(payment.id)).toEqual({ state: 'open' });
    expect(await movementsOf(payment)).toEqual([]);
  });

  test('an approved payment is charged once, however often it is confirmed', async () => {
    const { payment, confirmed } = await charge();
    expect(confirmed).toEqual({ state: 'paid', orderId: payment.orderId, amount: payment.amount });
    expect(await gateway.confirm(payment)).toEqual(confirmed);
    expect(await gateway.findPayment(payment.id)).toEqual(confirmed);
    expect(await movementsOf(payment)).toEqual([{ kind: 'charge', ...payment }]);
    expect(await gateway.listMovements('2020-01-01')).toEqual([]);
  });

  test('a declined payment says why in the buyer’s language, and moves no money', async () => {
    const payment = newInstruction();
    await actAsBuyer((await checkOut(payment)).payUrl, 'decline');
    const message = expect.stringMatching(/[가-힣]/);
    expect(await gateway.findPayment(payment.id)).toEqual({ state: 'declined', message });
    expect(await movementsOf(payment)).toEqual([]);
  });

  test('a webhook names its payment, and anything else is null', async () => {
    const { payment, webhook } = await charge();
    expect(gateway.readWebhook(webhook)).toEqual({ paymentId: payment.id });
    expect(gateway.readWebhook({ ...webhook, body: 'not a webhook' })).toBeNull();
    expect(gateway.readWebhook({ headers: {}, body: '{}' })).toBeNull();
  });

  test('a refund is made once for its id, and never beyond the charge', async () => {
    const { payment } = await charge();
    const refund = { ...payment, id: unique(32) };
    const send = (id: string) => gateway.refund({ ...refund, id, paymentId: payment.id });
    await send(refund.id);
    await send(refund.id);
    await expect.poll(() => gateway.findRefund(refund.id)).toEqual({ state: 'succeeded' });
    expect(await send(unique(32))).toEqual({ state: 'failed', message: expect.any(String) });
    expect(await movementsOf(payment)).toEqual([
      { kind: 'charge', ...payment },
      { kind: 'refund', ...refund },
    ]);
  });

  test('a transfer is made once for its id', async () => {
    const transfer = newInstruction();
    const { token: accountToken } = (await gateway.checkAccountHolder(accounts.genuine))!;
    await gateway.transfer({ ...transfer, accountToken });
    await gateway.transfer({ ...transfer, accountToken });
    await expect.poll(() => gateway.findTransfer(transfer.id)).toEqual({ state: 'succeeded' });
    expect(await movementsOf(transfer)).toEqual([{ kind: 'transfer', ...transfer }]);
  });

  test('an account keeps one fingerprint, which hides its number, and a wrong holder is null', async () => {
    const { genuine, another, someoneElses } = accounts;
    const [first, again, other, refused] = await Promise.all(
      [genuine, genuine, another, someoneElses].map((claim) => gateway.checkAccountHolder(claim)),
    );
    expect(again!.fingerprint).toBe(first!.fingerprint);
    expect(other!.fingerprint).not.toBe(first!.fingerprint);
    expect(JSON.stringify(first)).not.toContain(genuine.accountNumber);
    expect(refused).toBeNull();
  });
}
