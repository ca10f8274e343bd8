import { call } from '../../api';

/** If this is lost, the pieces only stay marked as new until the next look. */
export function markSeen(influencerIds: string[]) {
  call('wardrobes', 'markSeen', { influencerIds }).catch(() => undefined);
}
