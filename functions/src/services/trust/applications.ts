import { randomInt } from 'node:crypto';
import {
  idOf,
  Refusal,
  type InfluencerApplication,
  type User,
  type VerifiedHandle,
} from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { realignMarkets } from '../markets/standing';
import { notify } from '../notifications/notify';
import { listInDirectory } from '../wardrobes/directory';
import { requireImpartial } from './impartial';

type Claim = Pick<InfluencerApplication, 'platform' | 'socialHandle'>;

const handleId = ({ platform, socialHandle }: Claim) => idOf(platform, socialHandle);

const newProofCode = () => `DANCHU-${randomInt(10_000_000, 100_000_000)}`;

async function applicationOf(tx: Tx, userId: string) {
  const own = tx.db.collection('influencerApplications').where('userId', '==', userId);
  const [application] = await tx.list(own.limit(1));
  return application;
}

/** Only an approval takes a handle, so no one can lock its owner out by applying first. */
async function requireEligible(tx: Tx, applicant: User, claim: Claim) {
  if (applicant.role === 'admin') throw new Refusal('operator_cannot_apply');
  if (applicant.verified) throw new Refusal('already_verified');
  if (applicant.record.suspended) throw new Refusal('seller_suspended');
  if (await tx.find('handles', handleId(claim))) throw new Refusal('handle_taken');
}

/** The badge lives on the profile alone, so this one write shows or removes it everywhere. */
function setBadge(tx: Tx, user: User, verified: VerifiedHandle | null) {
  const earned = verified ? 'influencer' : 'member';
  tx.update('users', user.id, {
    verified,
    role: user.role === 'admin' ? 'admin' : earned,
    'record.standingChangedAt': tx.now,
  });
  listInDirectory(tx, { ...user, verified });
  realignMarkets(tx, user.id);
}

export const apply: Handler<'wardrobes', 'apply'> = (ctx, member, claim) =>
  transact(ctx, async (tx) => {
    const applicant = await tx.get('users', member.id);
    const earlier = await applicationOf(tx, member.id);
    const same = earlier && handleId(earlier) === handleId(claim) ? earlier : null;
    if (same?.state === 'approved') return { applicationId: same.id };
    await requireEligible(tx, applicant, claim);
    if (same?.state === 'pending') {
      tx.update('influencerApplications', same.id, claim);
      return { applicationId: same.id };
    }

    const id = tx.db.newId();
    if (earlier) tx.delete('influencerApplications', earlier.id);
    tx.create('influencerApplications', id, {
      ...claim,
      id,
      userId: member.id,
      proofCode: earlier?.proofCode ?? newProofCode(),
      state: 'pending',
      reason: earlier?.reason ?? null,
      createdAt: tx.now,
      decidedAt: null,
    });
    return { applicationId: id };
  });

export const decideApplication: Handler<'admin', 'decideApplication'> = (
  ctx,
  operator,
  { applicationId: id, approve, reason },
) =>
  transact(ctx, async (tx) => {
    const application = await tx.get('influencerApplications', id);
    const { userId, platform, socialHandle: handle } = application;
    requireImpartial(operator, [userId]);
    const state = approve ? 'approved' : 'rejected';
    if (application.state === state) return;
    if (application.state !== 'pending') throw new Refusal('already_decided');

    tx.update('influencerApplications', id, {
      state,
      reason: approve ? null : reason,
      decidedAt: tx.now,
    });
    if (!approve)
      return notify(tx, userId, { type: 'application_rejected', payload: { reason } }, id);

    const applicant = await tx.get('users', userId);
    await requireEligible(tx, applicant, application);
    tx.create('handles', handleId(application), { userId });
    setBadge(tx, applicant, { platform, handle, verifiedAt: tx.now });
    notify(tx, userId, { type: 'application_approved', payload: { handle } }, id);
  });

export const revokeInfluencer: Handler<'admin', 'revokeInfluencer'> = (
  ctx,
  operator,
  { userId, reason },
) =>
  transact(ctx, async (tx) => {
    requireImpartial(operator, [userId]);
    const influencer = await tx.get('users', userId);
    const application = await applicationOf(tx, userId);
    if (application?.state !== 'approved') return;

    const { id } = application;
    tx.update('influencerApplications', id, { state: 'revoked', reason, decidedAt: tx.now });
    tx.delete('handles', handleId(application));
    setBadge(tx, influencer, null);
    notify(tx, userId, { type: 'badge_revoked', payload: { reason } }, id);
  });
