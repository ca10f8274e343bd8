import {
  addHideReason,
  OUTCOMES_FOR,
  Refusal,
  type ReportCase,
  type ReportOutcome,
} from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { suspendDeletedSeller } from '../accounts/formerAccounts';
import { updateItem } from '../items/store';
import { notify } from '../notifications/notify';
import { requireImpartial } from './impartial';
import { hideReview, removeAnswer } from './reviews';
import { suspendSeller } from './suspension';

async function hideItem(tx: Tx, itemId: string, reason: string) {
  const item = await tx.find('items', itemId);
  if (!item || item.hiddenFor.includes('moderation')) return;
  updateItem(tx, item, addHideReason(item, 'moderation'));
  const payload = { itemId, title: item.title, reason };
  notify(tx, item.sellerId, { type: 'item_hidden', payload }, itemId);
}

/** An item or review that is gone by now needs nothing done, and its case still closes. */
async function carryOut(tx: Tx, reportCase: ReportCase, outcome: ReportOutcome, reason: string) {
  const { subject, subjectId, sellerId, orderId } = reportCase;
  if (outcome === 'hide') await (subject === 'item' ? hideItem : hideReview)(tx, subjectId, reason);
  if (outcome === 'remove_answer') await removeAnswer(tx, subjectId, reason);
  if (outcome === 'suspend') {
    if (await tx.find('users', sellerId)) await suspendSeller(tx, sellerId, { reason, orderId });
    else await suspendDeletedSeller(tx, sellerId, { reason, orderId });
  }
}

export const decideReport: Handler<'admin', 'decideReport'> = (
  ctx,
  operator,
  { caseId, outcome, reason },
) =>
  transact(ctx, async (tx) => {
    const reportCase = await tx.get('reportCases', caseId);
    requireImpartial(operator, reportCase.partyIds);
    if (!OUTCOMES_FOR[reportCase.subject].includes(outcome)) throw new Refusal('not_allowed');
    if (reportCase.state === 'closed') {
      if (reportCase.decision?.outcome === outcome) return;
      throw new Refusal('already_decided');
    }

    await carryOut(tx, reportCase, outcome, reason);
    const decision = { outcome, reason, decidedAt: tx.now };
    tx.update('reportCases', caseId, { state: 'closed', decision });
  });
