import type { User } from '@danchu/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useWindowDimensions } from 'react-native';
import { useOnline } from '../../api';
import { useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { useMemberAction, useMyId } from '../../session';
import { Button, type ButtonProps } from '../Button';
import { IconButton } from '../IconButton';
import { showError } from '../toast';
import { setFollowing, useIsFollowing } from './followState';

/** Below this window width, a "Following" label leaves too little room for the name beside it. */
const MIN_WIDTH_FOR_LABEL = 360;

interface Props extends Pick<ButtonProps, 'style'> {
  influencer: User | null | undefined;
  /** Amber, where following is the screen's main action. */
  primary?: boolean;
  /** In a row with the influencer's name. */
  inline?: boolean;
}

/** Draws nothing for yourself, or for someone who cannot be followed. */
export function FollowButton({ influencer, ...rest }: Props) {
  const myId = useMyId();
  return influencer && influencer.id !== myId ? <Toggle influencer={influencer} {...rest} /> : null;
}

function Toggle({
  influencer: { id, nickname, role, record },
  primary,
  inline,
  style,
}: Props & { influencer: User }) {
  const t = useText(followingText);
  const isOnline = useOnline();
  const isFollowing = useIsFollowing(id);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LABEL;
  const change = useMemberAction(({ user }, following: boolean) =>
    setFollowing(user.id, id, following).catch(showError),
  );
  if (!isFollowing && (role !== 'influencer' || record.suspended)) return null;

  if (isFollowing && inline && isNarrow) {
    return (
      <IconButton
        icon={UserCheck}
        variant="outlined"
        label={t('followingName', { name: nickname })}
        disabled={!isOnline}
        onPress={() => change(false)}
      />
    );
  }

  return (
    <Button
      small
      variant={isFollowing ? 'secondary' : primary ? 'primary' : 'dark'}
      label={t(isFollowing ? 'following' : 'follow')}
      aria-label={t(isFollowing ? 'followingName' : 'followName', { name: nickname })}
      disabled={!isOnline}
      onPress={() => change(!isFollowing)}
      style={style}
    />
  );
}
