import type { User } from '@danchu/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ComponentProps } from 'react';
import { call, shareRows, useAction, useOnline } from '../../api';
import { useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { colors } from '../../theme';
import { IconButton } from '../IconButton';
import { showError, showToast } from '../toast';
import { useIsFollowing } from './followState';
import { useFollow } from './useFollow';

interface Props extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  influencer: User;
}

/** Draws nothing unless the member follows this influencer. */
export function MuteButton({ influencer: { id, nickname }, variant }: Props) {
  const t = useText(followingText);
  const isOnline = useOnline();
  const isFollowing = useIsFollowing(id);
  const follow = useFollow(id);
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
