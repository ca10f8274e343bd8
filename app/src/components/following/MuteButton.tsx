import type { User } from '@danchu/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ComponentProps } from 'react';
import { call, shareRows, useAction, useOnline, useRead, VISIT } from '../../api';
import { followOf } from '../../api/queries/wardrobes';
import { useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { useMyId } from '../../session';
import { colors } from '../../theme';
import { IconButton } from '../IconButton';
import { showError, showToast } from '../toast';
import { useIsFollowing } from './followState';

interface Props extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  influencer: User;
}

/** Draws nothing unless the member follows this influencer. */
export function MuteButton({ influencer: { id, nickname }, variant }: Props) {
  const t = useText(followingText);
  const myId = useMyId();
  const isOnline = useOnline();
  const isFollowing = useIsFollowing(id);
  const follow = useRead(myId && isFollowing ? followOf(myId, id) : null, { maxAge: VISIT }).data;
  const isMuted = follow?.muted ?? false;

  const toggle = useAction(
    async () => {
      const muted = !isMuted;
      await call('wardrobes', 'mute', { influencerId: id, muted });
      if (follow) shareRows('follows', [{ ...follow, muted }]);
      showToast(t(muted ? 'muted' : 'unmuted'));
    },
    { onError: showError },
  );

  if (!isFollowing) return null;
  return (
    <IconButton
      icon={isMuted ? BellOff : BellRing}
      label={t(isMuted ? 'unmute' : 'mute', { name: nickname })}
      variant={variant}
      color={isMuted ? colors.strongLine : colors.textSoft}
      disabled={!isOnline || !follow}
      onPress={toggle.run}
    />
  );
}
