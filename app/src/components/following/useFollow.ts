import type { Follow } from '@danchu/domain';
import { useRead, VISIT } from '../../api';
import { followOf } from '../../api/queries/wardrobes';
import { useMyId } from '../../session';
import { useIsFollowStored } from './followState';

/** The member's follow of `influencerId`, read once a visit. Nothing is read until it is stored. */
export function useFollow(influencerId: string): Follow | null | undefined {
  const myId = useMyId();
  const isStored = useIsFollowStored(influencerId);
  return useRead(myId && isStored ? followOf(myId, influencerId) : null, { maxAge: VISIT }).data;
}
