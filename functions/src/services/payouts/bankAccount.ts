import { maskAccountNumber, Refusal } from '@danchu/domain';
import { gatewayOf } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import { enqueue, type JobKind } from '../../workers/jobs';
import { notify } from '../notifications/notify';
import { refuseAsUnavailable } from '../payments/gatewayErrors';
import { RESCHEDULED } from './schedule';
import { updateEachPayout } from './updateEach';

/** Puts the payouts that failed, or waited for an account, back in the batch. */
export const resumePayoutsJob: JobKind<{ sellerId: string }> = {
  name: 'resume_payouts',
  lane: 'money',
  run: (ctx, { sellerId }) =>
    updateEachPayout(ctx, sellerId, ['scheduled', 'failed'], ({ state, awaitsAccount }) =>
      state === 'failed' || (state === 'scheduled' && awaitsAccount) ? RESCHEDULED : null,
    ),
};

export const saveBankAccount: Handler<'account', 'saveBankAccount'> = async (
  ctx,
  { id: userId, record },
  claim,
) => {
  const verified = await gatewayOf(ctx).checkAccountHolder(claim).catch(refuseAsUnavailable(ctx));
  if (!verified) throw new Refusal('holder_mismatch');
  const { token, fingerprint } = verified;
  const { bankCode, accountNumber, holderName } = claim;

  await transact(ctx, async (tx) => {
    const claimant = await tx.find('bankClaims', fingerprint);
    if (claimant && claimant.userId !== userId) throw new Refusal('bank_account_taken');
    const earlier = await tx.find('bankTokens', userId);

    tx.set('bankClaims', fingerprint, { userId });
    tx.set('bankTokens', userId, { userId, token, fingerprint });
    tx.set('bankAccounts', userId, {
      id: userId,
      userId,
      bankCode,
      accountNumberMasked: maskAccountNumber(accountNumber),
      holderName,
      verified: true,
    });
    tx.update('users', userId, { 'record.payoutAccountVerified': true });
    enqueue(tx, resumePayoutsJob, userId, { sellerId: userId });

    if (earlier && earlier.fingerprint !== fingerprint) {
      // A suspended seller keeps the claim, so that they cannot reuse the account as a new member.
      if (!record.suspended) tx.delete('bankClaims', earlier.fingerprint);
      const payload = { bankCode, lastDigits: accountNumber.slice(-4) };
      notify(tx, userId, { type: 'bank_account_changed', payload }, tx.db.newId());
    }
  });
};
