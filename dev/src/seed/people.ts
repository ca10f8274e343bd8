import { avatarPicture, coverPicture } from '../pictures';
import type { Stage } from '../seeding/stage';
import {
  CAST,
  CROWD,
  INFLUENCER_IDS,
  INFLUENCERS,
  MEMBER_IDS,
  type InfluencerId,
  type MemberId,
} from './cast';
import { addBankAccount, join, nth, seedOperator } from './members';
import { drawingOf } from './pieces';
import type { Script } from './script';
import { WARDROBES } from './wardrobes';

const OPENING_DAYS_AGO = 60;
const VERIFIED_DAYS_AGO = 44;
const FOLLOW_DAYS = [30, 9, 28, 2, 16, 10, 1, 14, 9, 4, 27, 12, 7, 0.25, 10, 3, 1] as const;

export async function arrive(stage: Stage, id: MemberId) {
  await (id === 'operator' ? seedOperator(stage) : join(stage, id));
  if (!CROWD.includes(id)) await addBankAccount(stage, id);

  const { portrait } = CAST[id];
  if (portrait === undefined) return;
  const avatarKey = await stage.upload(id, await avatarPicture(portrait));
  await stage.ctx.db.doc('users', id).update({ avatarKey });
}

export async function becomeInfluencer(stage: Stage, id: InfluencerId) {
  const { application, style, backdrop } = INFLUENCERS[id];
  const { applicationId } = await stage.callAs(id)('wardrobes', 'apply', application);
  await stage.callAs('operator')('admin', 'decideApplication', { applicationId, approve: true });

  const cover = await coverPicture((WARDROBES.get(id) ?? []).map(drawingOf), backdrop);
  const coverKey = await stage.upload(id, cover);
  await stage.callAs(id)('wardrobes', 'editWardrobe', { ...style, coverKey });
}

/** Each influencer has fewer followers than the one before. The buyer is left two to discover. */
function scriptFollowers(script: Script, influencerId: InfluencerId, rank: number) {
  const follow = (daysAgo: number, id: MemberId) =>
    script.at(daysAgo, id, () => script.stage.callAs(id)('wardrobes', 'follow', { influencerId }));
  CROWD.slice(rank * 4).forEach((id, index) => follow(nth(FOLLOW_DAYS, index), id));
  if (rank < 2) follow(3, 'buyer');
}

export function scriptPeople(script: Script) {
  for (const id of MEMBER_IDS)
    script.at(CAST[id].joinedDaysAgo ?? OPENING_DAYS_AGO, id, () => arrive(script.stage, id));

  INFLUENCER_IDS.forEach((id, rank) => {
    script.at(VERIFIED_DAYS_AGO, 'operator', () => becomeInfluencer(script.stage, id));
    scriptFollowers(script, id, rank);
  });
}
