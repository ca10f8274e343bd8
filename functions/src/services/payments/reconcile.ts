import {
  dayAfter,
  idOf,
  startOf,
  type Day,
  type Difference,
  type LedgerEntry,
  type MovementKind,
} from '@danchu/domain';
import { gatewayOf, type Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import type { Movement, PaymentGateway } from '../../integrations/paymentGateway';
import type { JobKind } from '../../workers/jobs';
import { refuseAsUnavailable } from './gatewayErrors';
import { settlePayment } from './settle';

/** Keeps the report inside one document. `differenceCount` is always whole. */
const MAX_LISTED = 2_000;

type CashEntry = LedgerEntry & { kind: MovementKind };

const cashOf = (entry: LedgerEntry) => Math.abs(entry.lines.gateway ?? 0);
const movesCash = (entry: LedgerEntry): entry is CashEntry => cashOf(entry) > 0;

/** Movements by ledger id. One that the gateway made twice shows as twice the amount. */
function sumById(movements: Movement[]): Map<string, Movement> {
  const sums = new Map<string, Movement>();
  for (const movement of movements) {
    const key = idOf(movement.kind, movement.id);
    sums.set(key, { ...movement, amount: movement.amount + (sums.get(key)?.amount ?? 0) });
  }
  return sums;
}

/** A movement can be booked on a later day than it happened, so one missing from the day's list is looked up. */
async function amountOnAnotherDay(
  gateway: PaymentGateway,
  entry: CashEntry,
): Promise<number | null> {
  if (entry.kind === 'charge') {
    const status = await gateway.findPayment(entry.reference);
    return status?.state === 'paid' ? status.amount : null;
  }
  const outcome = await (entry.kind === 'refund'
    ? gateway.findRefund(entry.reference)
    : gateway.findTransfer(entry.reference));
  return outcome?.state === 'succeeded' ? cashOf(entry) : null;
}

async function* compare(ctx: Context, day: Day, movements: Movement[]): AsyncGenerator<Difference> {
  const ledger = ctx.db.collection('ledger');
  const unmatched = sumById(movements);

  const entries = ledger
    .where('createdAt', '>=', startOf(day))
    .where('createdAt', '<', startOf(dayAfter(day)))
    .orderBy('createdAt');
  for await (const page of ctx.db.pages(entries)) {
    for (const entry of page.map((snapshot) => snapshot.data()).filter(movesCash)) {
      const { id, kind, reference, orderId } = entry;
      const atGateway =
        unmatched.get(id)?.amount ??
        (await amountOnAnotherDay(gatewayOf(ctx), entry).catch(refuseAsUnavailable(ctx)));
      unmatched.delete(id);
      yield { kind, reference, orderId, inLedger: cashOf(entry), atGateway };
    }
  }

  for (const { kind, id, orderId, amount } of unmatched.values()) {
    // The last net for a charge whose webhook was lost after its watch had ended.
    if (kind === 'charge') await settlePayment(ctx, id).catch(refuseAsUnavailable(ctx));
    const [entry] = await ctx.db.list(ledger.where('id', '==', idOf(kind, id)));
    yield {
      kind,
      reference: id,
      orderId,
      inLedger: entry ? cashOf(entry) : null,
      atGateway: amount,
    };
  }
}

async function reconcileDay(ctx: Context, day: Day) {
  const movements = await gatewayOf(ctx).listMovements(day).catch(refuseAsUnavailable(ctx));
  const differences: Difference[] = [];
  for await (const pair of compare(ctx, day, movements)) {
    if (pair.inLedger !== pair.atGateway) differences.push(pair);
  }
  await ctx.db.doc('reconciliations', day).set({
    id: day,
    day,
    movementCount: movements.length,
    differences: differences.slice(0, MAX_LISTED),
    differenceCount: differences.length,
    checkedAt: ctx.clock.now(),
  });
  return { differenceCount: differences.length };
}

export const reconcile: Handler<'admin', 'reconcile'> = (ctx, _operator, { day }) =>
  reconcileDay(ctx, day);

export const reconcileJob: JobKind<{ day: Day }> = {
  name: 'reconcile',
  lane: 'bulk',
  run: async (ctx, { day }) => void (await reconcileDay(ctx, day)),
};
