import type { Member } from './marketplace';

export const followInfluencer = (follower: Pick<Member, 'call'>, influencer: { id: string }) =>
  follower.call('wardrobes', 'follow', { influencerId: influencer.id });
