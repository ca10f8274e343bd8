import { MINUTE, type NoticeTopic, type Notification } from '@danchu/domain';
import { describeNews } from '@danchu/domain/src/notices/catalogue';
import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { commit, refresh, updating, useNow } from '../../api';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat, useLocale, useText } from '../../i18n';
import { notificationText } from '../../i18n/text/notifications';
import { useGo } from '../../shell/go';
import { colors, radius, size, space } from '../../theme';

const ICONS: Record<NoticeTopic, LucideIcon> = {
  orders: Package,
  following: Shirt,
  events: Gift,
  account: UserRound,
};

/** Offline the subject still opens, and the row stays unread. */
function markRead({ id }: Notification) {
  commit(updating('notifications', id, { read: true }))
    .then(() => refresh('notifications'))
    .catch(() => undefined);
}

export function NotificationRow({ notification }: { notification: Notification }) {
  const t = useText(notificationText);
  const format = useFormat();
  const go = useGo();
  const now = useNow(MINUTE);
  const { title, body, path } = describeNews(notification, useLocale());
  const { read, createdAt } = notification;

  function open() {
    if (!read) markRead(notification);
    go.open(path);
  }

  return (
    <Touchable onPress={open} style={styles.row}>
      <Picture notification={notification} />
      <View style={styles.words}>
        <Text variant={read ? 'body' : 'strong'} tone={read ? 'soft' : 'main'}>
          {title}
        </Text>
        <Text variant="caption" tone={read ? 'muted' : 'soft'}>
          {body}
        </Text>
        <Text variant="caption" tone="muted" style={styles.time}>
          {format.timeAgo(createdAt, now)}
        </Text>
      </View>
      <View style={styles.margin}>
        {!read && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      </View>
    </Touchable>
  );
}

function Picture({ notification: { payload, topic } }: { notification: Notification }) {
  const Icon = ICONS[topic];
  if ('photoKey' in payload && payload.photoKey)
    return (
      <Photo
        mediaKey={payload.photoKey}
        fallbackIcon={Icon}
        rounded={radius.field}
        style={styles.picture}
      />
    );
  return (
    <View style={[styles.picture, styles.icon]}>
      <Icon size={size.icon} strokeWidth={1.7} color={colors.textSoft} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.lg },
  picture: { width: size.control, height: size.control, marginTop: 2 },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
  time: { marginTop: space.xs },
  margin: { width: space.sm, paddingTop: space.sm },
  dot: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.danger },
});
