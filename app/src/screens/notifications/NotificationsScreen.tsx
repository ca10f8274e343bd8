import type { NoticeTopic, Notification } from '@danchu/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { call, refresh, useAction, useOnline, usePages } from '../../api';
import { notificationsOf } from '../../api/queries/notifications';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useUnreadCount } from '../../components/following/useUnreadCount';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { showError } from '../../components/toast';
import { useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { notificationText } from '../../i18n/text/notifications';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';
import { NotificationRow } from './NotificationRow';
import { TopicChips } from './TopicChips';

const renderRow = (notification: Notification) => <NotificationRow notification={notification} />;

export function NotificationsScreen() {
  const t = useText(notificationText);
  const { user } = useMember();
  const [topic, setTopic] = useState<NoticeTopic | null>(null);
  const notifications = usePages(notificationsOf(user.id, topic), { live: true, keep: !topic });

  return (
    <Screen title={t('title')} width="form" scroll={false} actions={<MarkAllRead topic={topic} />}>
      <TopicChips value={topic} onChange={setTopic} />
      <PagedList
        key={topic}
        divided
        pages={notifications}
        renderItem={renderRow}
        empty={<NoNews topic={topic} onShowAll={() => setTopic(null)} />}
      />
    </Screen>
  );
}

function MarkAllRead({ topic }: { topic: NoticeTopic | null }) {
  const t = useText(notificationText);
  const isOnline = useOnline();
  const markAll = useAction(
    async () => {
      await call('wardrobes', 'markAllRead', { topic });
      await refresh('notifications');
    },
    { onError: showError },
  );
  if (useUnreadCount(topic) === 0) return null;
  return (
    <Button
      small
      variant="quiet"
      label={t('markAllRead')}
      disabled={!isOnline}
      busy={markAll.isPending}
      onPress={markAll.run}
    />
  );
}

function NoNews({ topic, onShowAll }: { topic: NoticeTopic | null; onShowAll: () => void }) {
  const t = useText(notificationText);
  const following = useText(followingText);
  const go = useGo();
  const next = topic
    ? { label: t('showAll'), onPress: onShowAll }
    : { label: following('findInfluencers'), onPress: () => go.to('Directory') };
  return (
    <EmptyState
      icon={Bell}
      title={t('emptyTitle')}
      body={t(`empty.${topic ?? 'all'}`)}
      action={{ ...next, variant: 'secondary' }}
    />
  );
}
