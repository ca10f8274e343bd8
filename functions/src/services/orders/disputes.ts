import {
  MAX_STATEMENTS_PER_SIDE,
  Refusal,
  type Actor,
  type Dispute,
  type Order,
  type Ruling,
  type Statement,
} from '@danchu/domain';
import { requireOwnPhotos } from '../../core/caller';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { alignWithStanding } from '../trust/standingJobs';
import { suspendSeller } from '../trust/suspension';
import { catchUp } from './deadlines';
import { tellAbout } from './news';
import { requestReturn } from './returns';
import { asParty, takeStep } from './steps';
import { applyEvent, type EventDetails } from './transition';

function checkStatementLimit({ statements }: Dispute, by: Statement['by']) {
  if (statements.filter((statement) => statement.by === by).length >= MAX_STATEMENTS_PER_SIDE) {
    throw new Refusal('too_many_statements', { max: MAX_STATEMENTS_PER_SIDE });
  }
}

/** An order that went back to `paid` can be disputed again, and keeps the earlier statements. */
async function readEarlierStatements(tx: Tx, order: Order): Promise<Statement[]> {
  const earlier = await tx.find('disputes', order.id);
  if (!earlier) return [];
  // The limit bounds repeated disputes before shipping. A shipped order can be disputed only once.
  if (!order.shippedAt) checkStatementLimit(earlier, 'buyer');
  const { note, photoKeys, createdAt, statements } = earlier;
  const claim: Statement = {
    id: String(createdAt.getTime()),
    by: 'buyer',
    note,
    photoKeys,
    createdAt,
  };
  return [claim, ...statements].sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
}

export const dispute: Handler<'orders', 'dispute'> = (ctx, user, { orderId, ...claim }) =>
  asParty(ctx, user, orderId, async (tx, order, side) => {
    if (side !== 'buyer') throw new Refusal('not_allowed');
    requireOwnPhotos(user, claim.photoKeys);
    if (order.state === 'disputed') return;

    await applyEvent(tx, order, 'dispute', side);
    const { buyerId, sellerId, total, listing } = order;
    tx.set('disputes', orderId, {
      ...claim,
      id: orderId,
      orderId,
      buyerId,
      sellerId,
      title: listing.title,
      total,
      statements: await readEarlierStatements(tx, order),
      state: 'open',
      ruling: null,
      createdAt: tx.now,
      closedAt: null,
    });
  });

export const addStatement: Handler<'orders', 'addStatement'> = (
  ctx,
  user,
  { orderId, ...statement },
) =>
  asParty(ctx, user, orderId, async (tx, order, side) => {
    requireOwnPhotos(user, statement.photoKeys);
    const current = await tx.get('disputes', orderId);
    if (current.statements.some(({ id }) => id === statement.id)) return;
    if (current.state !== 'open') throw new Refusal('order_moved_on');
    checkStatementLimit(current, side);

    tx.update('disputes', orderId, {
      statements: [...current.statements, { ...statement, by: side, createdAt: tx.now }],
    });
    const reader = side === 'buyer' ? order.sellerId : order.buyerId;
    tellAbout(tx, order, reader, 'dispute_statement', current.statements.length);
  });

/** Ends a dispute with no refund. An order that was never shipped goes back to its seller, unless they are banned. */
async function releaseDispute(tx: Tx, order: Order, by: Actor, details?: EventDetails) {
  await takeStep(tx, order, by, ['release', 'resume'], details);
  const resumes = order.state === 'disputed' && !order.shippedAt;
  if (resumes && (await tx.find('suspensions', order.sellerId)))
    alignWithStanding(tx, order.sellerId);
}

export const withdrawDispute: Handler<'orders', 'withdrawDispute'> = (ctx, user, { orderId }) =>
  asParty(ctx, user, orderId, releaseDispute);

export const resolveDispute: Handler<'admin', 'resolveDispute'> = async (
  ctx,
  operator,
  decision,
) => {
  const { orderId, outcome, reason, upheldReason, returnFirst } = decision;
  const { buyerId, sellerId } = await catchUp(ctx, orderId);
  if (operator.id === buyerId || operator.id === sellerId) throw new Refusal('own_order');

  await transact(ctx, async (tx) => {
    const [order, claim] = await Promise.all([
      tx.get('orders', orderId),
      tx.get('disputes', orderId),
    ]);
    const upheld = outcome === 'refund' ? (upheldReason ?? claim.reason) : null;
    const ruling: Ruling = { by: 'operator', reason, upheld };
    const details = { note: reason, ruling };

    if (outcome === 'release') return releaseDispute(tx, order, 'operator', details);

    const isRepeat = order.state !== 'disputed' || (returnFirst && order.itemReturn !== null);
    const wasSuspendedAtReturn = order.itemReturn?.ruling.upheld === 'counterfeit';
    if (returnFirst) await requestReturn(tx, order, ruling, null);
    else await takeStep(tx, order, 'operator', ['refund'], details);

    if (upheld === 'counterfeit' && !isRepeat && !wasSuspendedAtReturn)
      await suspendSeller(tx, sellerId, { reason, orderId });
  });
};
