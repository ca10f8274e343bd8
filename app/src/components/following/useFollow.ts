import type { Follow } from '@danchu/domain';
import { useRead, VISIT } from '../../api';
import { followOf } from '../../api/queries/wardrobes';
import { useMyId } from '../../session';
import { useIsFollowing } from './followState';

/** The member's follow of `influencerId`, read once a visit. Nothing is read for a non-follower. */
export function useFollow(influencerId: string): Follow | null | undefined {
  const myId = useMyId();
  const isFollowing = useIsFollowing(influencerId);
  return useRead(myId && isFollowing ? followOf(myId, influencerId) : null, { maxAge: VISIT }).data;
}
