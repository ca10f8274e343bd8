import {
  dayAfter,
  dayOf,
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

/** Keeps the report inside one document. `differenceCount` is never truncated. */
const MAX_LISTED_DIFFERENCES = 2_000;

type CashEntry = LedgerEntry & { kind: MovementKind };

const getCashAmount = (entry: LedgerEntry) => Math.abs(entry.lines.gateway ?? 0);
const movesCash = (entry: LedgerEntry): entry is CashEntry => getCashAmount(entry) > 0;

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
async function findGatewayAmount(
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
  return outcome?.state === 'succeeded' ? getCashAmount(entry) : null;
}

const listMovements = (ctx: Context, day: Day) =>
  gatewayOf(ctx).listMovements(day).catch(refuseAsUnavailable(ctx));

/** Compares a gateway movement of `day` that has no ledger entry from that day. */
async function compareUnmatched(ctx: Context, day: Day, movement: Movement): Promise<Difference> {
  const { kind, id: reference, orderId, amount } = movement;
  // Books a charge whose webhook was lost after `watchPaymentJob` had ended.
  if (kind === 'charge') await settlePayment(ctx, reference).catch(refuseAsUnavailable(ctx));

  // A query, because the gateway's id is not always a valid document id.
  const entryQuery = ctx.db.collection('ledger').where('id', '==', idOf(kind, reference));
  const [entry] = await ctx.db.list(entryQuery);
  if (!entry) return { kind, reference, orderId, inLedger: null, atGateway: amount };

  // If the gateway also lists this id on the entry's own day, it moved the money twice.
  const entryDay = dayOf(entry.createdAt);
  const otherMovements = entryDay === day ? [] : await listMovements(ctx, entryDay);
  const atGateway = amount + (sumById(otherMovements).get(entry.id)?.amount ?? 0);
  return { kind, reference, orderId, inLedger: getCashAmount(entry), atGateway };
}

async function* compareDay(
  ctx: Context,
  day: Day,
  movements: Movement[],
): AsyncGenerator<Difference> {
  const unmatched = sumById(movements);
  const entries = ctx.db
    .collection('ledger')
    .where('createdAt', '>=', startOf(day))
    .where('createdAt', '<', startOf(dayAfter(day)))
    .orderBy('createdAt');
  for await (const page of ctx.db.pages(entries)) {
    for (const entry of page.map((snapshot) => snapshot.data()).filter(movesCash)) {
      const { id, kind, reference, orderId } = entry;
      const atGateway =
        unmatched.get(id)?.amount ??
        (await findGatewayAmount(gatewayOf(ctx), entry).catch(refuseAsUnavailable(ctx)));
      unmatched.delete(id);
      yield { kind, reference, orderId, inLedger: getCashAmount(entry), atGateway };
    }
  }
  for (const movement of unmatched.values()) yield await compareUnmatched(ctx, day, movement);
}

async function reconcileDay(ctx: Context, day: Day) {
  const movements = await listMovements(ctx, day);
  const differences: Difference[] = [];
  for await (const pair of compareDay(ctx, day, movements)) {
    if (pair.inLedger !== pair.atGateway) differences.push(pair);
  }
  await ctx.db.doc('reconciliations', day).set({
    id: day,
    day,
    movementCount: movements.length,
    differences: differences.slice(0, MAX_LISTED_DIFFERENCES),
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
