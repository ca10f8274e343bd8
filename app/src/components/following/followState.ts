import { idOf, type User } from '@danchu/domain';
import { create } from 'zustand';
import { call, refresh } from '../../api';
import { followOf } from '../../api/queries/wardrobes';
import { useMyId, useSession, type Session } from '../../session';

interface Change {
  wasFollowing: boolean;
  /** Null until the server answers. */
  changedAt: Date | null;
}

/** What this visit's taps did to one follow. */
interface Taps {
  /** The last tap, until the account shows the same. */
  optimisticValue?: boolean;
  changes: Change[];
}

const useTaps = create<Record<string, Taps | undefined>>(() => ({}));

const isOnAccount = ({ account }: Session, influencerId: string) =>
  account?.followedIds.includes(influencerId) ?? false;

const getTaps = (key: string): Taps => useTaps.getState()[key] ?? { changes: [] };

const updateTaps = (key: string, fields: Partial<Taps>) =>
  useTaps.setState({ [key]: { ...getTaps(key), ...fields } });

const isCallPending = (key: string) =>
  getTaps(key).changes.some(({ changedAt }) => changedAt === null);

/** Sends one call. If it fails, the optimistic state is rolled back. */
async function sendChange(key: string, influencerId: string, following: boolean) {
  const { changes } = getTaps(key);
  const wasFollowing = !following;
  updateTaps(key, { changes: [...changes, { wasFollowing, changedAt: null }] });
  try {
    const action = following ? 'follow' : 'unfollow';
    const { changedAt } = await call('wardrobes', action, { influencerId });
    updateTaps(key, { changes: [...changes, { wasFollowing, changedAt }] });
  } catch (error) {
    updateTaps(key, { optimisticValue: undefined, changes });
    throw error;
  }
}

/** Clears `optimisticValue` once the account reports `following`, unless a later tap replaced it. */
function clearOptimisticValueWhenStored(key: string, influencerId: string, following: boolean) {
  const checkSession = (session: Session) => {
    const isSuperseded = isCallPending(key) || getTaps(key).optimisticValue !== following;
    if (!isSuperseded && isOnAccount(session, influencerId) !== following) return;
    unsubscribe();
    if (!isSuperseded) updateTaps(key, { optimisticValue: undefined });
  };
  const unsubscribe = useSession.subscribe(checkSession);
  checkSession(useSession.getState());
}

/**
 * Shows the change on every screen at once, and rolls it back if the call fails. Calls are sent
 * one at a time until the server has the value of the last tap.
 */
export async function setFollowing(
  memberId: string,
  influencerId: string,
  following: boolean,
): Promise<void> {
  const key = idOf(memberId, influencerId);
  const displayedValue =
    getTaps(key).optimisticValue ?? isOnAccount(useSession.getState(), influencerId);
  // A Follow tapped before sign-in may turn out to be there already.
  if (displayedValue === following) return;
  updateTaps(key, { optimisticValue: following });
  if (isCallPending(key)) return;

  let serverValue = displayedValue;
  while (getTaps(key).optimisticValue === !serverValue) {
    await sendChange(key, influencerId, !serverValue);
    serverValue = !serverValue;
  }
  void refresh(followOf(memberId, influencerId));
  clearOptimisticValueWhenStored(key, influencerId, serverValue);
}

function useTapsOn(influencerId: string) {
  const myId = useMyId();
  return useTaps((all) => (myId ? all[idOf(myId, influencerId)] : undefined));
}

/** Unlike `useIsFollowing`, it ignores a tap that the server has not stored yet. */
export const useIsFollowStored = (influencerId: string): boolean =>
  useSession((session) => isOnAccount(session, influencerId));

export function useIsFollowing(influencerId: string): boolean {
  const stored = useIsFollowStored(influencerId);
  return useTapsOn(influencerId)?.optimisticValue ?? stored;
}

/** The stored count, which may be a minute old, with the member's own taps since. */
export function useFollowerCount({ id, followerCount, wardrobe }: User): number {
  const isFollowing = useIsFollowing(id);
  const countedAt = wardrobe.followersCountedAt;
  const firstUncounted = useTapsOn(id)?.changes.find(
    ({ changedAt }) => !changedAt || !countedAt || changedAt > countedAt,
  );
  const others = followerCount - Number(firstUncounted?.wasFollowing ?? isFollowing);
  return Math.max(others, 0) + Number(isFollowing);
}
