import type { Follow } from '@danchu/domain';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { NotificationBell } from '../../components/following/NotificationBell';
import { Suggestions } from '../../components/following/Suggestions';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { useGo } from '../../shell/go';
import { FollowedWardrobe } from './FollowedWardrobe';
import { useFollows } from './useFollows';
import { useMarkSeenOnLeaving } from './useMarkSeenOnLeaving';

export function FollowingScreen() {
  const t = useText(followingText);
  const go = useGo();
  const follows = useFollows();
  const noteSeen = useMarkSeenOnLeaving();
  const renderItem = useCallback(
    (follow: Follow) => <FollowedWardrobe follow={follow} onShowNew={noteSeen} />,
    [noteSeen],
  );
  const directory = { label: t('findInfluencers'), onPress: () => go.to('Directory') };

  return (
    <Screen
      title={t('following')}
      scroll={false}
      actions={
        <>
          <IconButton icon={UserRoundSearch} {...directory} />
          <NotificationBell />
        </>
      }
    >
      <PagedList
        divided
        pages={follows}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('emptyTitle')}
            body={t('emptyBody')}
            action={directory}
          />
        }
        footer={follows.status === 'ready' && !follows.hasMore && <Suggestions />}
      />
    </Screen>
  );
}
