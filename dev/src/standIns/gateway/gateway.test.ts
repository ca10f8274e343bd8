import { beforeEach, expect, test } from 'vitest';
import { SettableClock } from '../clock';
import { StandInGateway } from './gateway';

const instruction = { id: 'one', orderId: 'order', amount: 10_000 };
const moved = { orderId: 'order', amount: 10_000 };

let gateway: StandInGateway;
/** The state that each webhook told of, or `forged`. */
let heard: string[];

const transfer = () => gateway.transfer({ ...instruction, accountToken: 'token' });
const refund = () => gateway.refund({ ...instruction, paymentId: 'one' });

beforeEach(async () => {
  heard = [];
  gateway = new StandInGateway({
    clock: new SettableClock(),
    url: '',
    sendWebhook: async (webhook) =>
      heard.push(gateway.readWebhook(webhook) ? JSON.parse(webhook.body).state : 'forged'),
  });
  await gateway.checkout({ ...instruction, title: 'Coat', locale: 'en', returnUrl: '' });
});

test.each([
  ['down', []],
  ['answer_lost', [moved]],
] as const)('%s fails only the named call, as often as ordered', async (fault, transfers) => {
  gateway.faults.add(fault, { only: 'transfer', times: 1 });
  expect(await gateway.findTransfer('one')).toBeNull();
  await expect(transfer()).rejects.toThrow();
  expect(gateway.books().transfers).toEqual(transfers);

  await transfer();
  expect(gateway.books().transfers).toEqual([moved]);
});

test('a forgotten key makes a repeated transfer twice', async () => {
  gateway.faults.add('key_forgotten');
  await transfer();
  await transfer();
  expect(gateway.books().transfers).toEqual([moved, moved]);
});

test('a refused transfer stays refused under its id', async () => {
  gateway.faults.add('transfer_refused', { times: 1 });
  expect([(await transfer()).state, (await transfer()).state]).toEqual(['failed', 'failed']);
  expect(gateway.books().transfers).toEqual([]);
});

test('a pending refund moves no money until it finishes', async () => {
  gateway.faults.add('refund_pending');
  await gateway.settle('one');
  expect([await refund(), gateway.books().refunds]).toEqual([{ state: 'pending' }, []]);
  gateway.finishPending();
  expect([await refund(), gateway.books().refunds]).toEqual([{ state: 'succeeded' }, [moved]]);
});

test('an authorized payment is charged only when confirmed, for what was authorized', async () => {
  gateway.faults.add('needs_confirm');
  gateway.faults.add('wrong_amount');
  await gateway.settle('one');
  expect([heard, gateway.books().charges]).toEqual([['authorized'], []]);
  await gateway.confirm(instruction);
  expect(gateway.books().charges).toEqual([{ ...moved, amount: 10_100 }]);
});

test.each([
  ['webhook_lost', [], []],
  ['webhook_late', [], ['paid']],
  ['webhook_repeated', ['paid', 'paid', 'paid'], []],
  ['webhook_out_of_order', ['paid', 'open'], []],
  ['webhook_forged', ['forged'], []],
] as const)('%s', async (fault, atOnce, later) => {
  gateway.faults.add(fault);
  await gateway.settle('one');
  expect(heard.splice(0)).toEqual(atOnce);
  await gateway.releaseLateWebhooks();
  expect(heard).toEqual(later);
  expect(gateway.books().charges).toEqual([moved]);
});
