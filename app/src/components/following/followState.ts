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
  wish?: boolean;
  changes: Change[];
}

const useTaps = create<Record<string, Taps | undefined>>(() => ({}));

const isOnAccount = ({ account }: Session, influencerId: string) =>
  account?.followedIds.includes(influencerId) ?? false;

/**
 * Shows the change on every screen at once, and takes it back if the call fails. Calls go one at a
 * time, so the last of several quick taps is the one that stands.
 */
export async function setFollowing(
  memberId: string,
  influencerId: string,
  following: boolean,
): Promise<void> {
  const key = idOf(memberId, influencerId);
  const taps = (): Taps => useTaps.getState()[key] ?? { changes: [] };
  const note = (change: Partial<Taps>) => useTaps.setState({ [key]: { ...taps(), ...change } });
  const isSending = () => taps().changes.some(({ changedAt }) => changedAt === null);

  // A Follow tapped before sign-in may turn out to be there already.
  if ((taps().wish ?? isOnAccount(useSession.getState(), influencerId)) === following) return;
  note({ wish: following });
  if (isSending()) return;
  const { changes } = taps();
  const wasFollowing = !following;
  note({ changes: [...changes, { wasFollowing, changedAt: null }] });
  try {
    const action = following ? 'follow' : 'unfollow';
    const { changedAt } = await call('wardrobes', action, { influencerId });
    note({ changes: [...changes, { wasFollowing, changedAt }] });
  } catch (error) {
    note({ wish: undefined, changes });
    throw error;
  }
  void refresh(followOf(memberId, influencerId));
  if (taps().wish === wasFollowing) return setFollowing(memberId, influencerId, wasFollowing);

  const handOver = (session: Session) => {
    const isOvertaken = isSending() || taps().wish !== following;
    if (!isOvertaken && isOnAccount(session, influencerId) !== following) return;
    stop();
    if (!isOvertaken) note({ wish: undefined });
  };
  const stop = useSession.subscribe(handOver);
  handOver(useSession.getState());
}

function useTapsOn(influencerId: string) {
  const myId = useMyId();
  return useTaps((all) => (myId ? all[idOf(myId, influencerId)] : undefined));
}

export function useIsFollowing(influencerId: string): boolean {
  const stored = useSession((session) => isOnAccount(session, influencerId));
  return useTapsOn(influencerId)?.wish ?? stored;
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
