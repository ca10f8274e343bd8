import { NOTICE_TOPICS, type NoticeTopic } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { badgeFigure } from '../../components/CountBadge';
import { useUnreadCount } from '../../components/following/useUnreadCount';
import { useText } from '../../i18n';
import { notificationText } from '../../i18n/text/notifications';
import { space } from '../../theme';

interface Props {
  /** Null for every topic. */
  value: NoticeTopic | null;
  onChange: (topic: NoticeTopic | null) => void;
}

export function TopicChips(props: Props) {
  return (
    <View style={styles.chips}>
      <ChipRow>
        {[null, ...NOTICE_TOPICS].map((topic) => (
          <TopicChip key={topic ?? 'all'} topic={topic} {...props} />
        ))}
      </ChipRow>
    </View>
  );
}

function TopicChip({ topic, value, onChange }: Props & { topic: NoticeTopic | null }) {
  const t = useText(notificationText);
  const unread = useUnreadCount(topic);
  const name = t(`topic.${topic ?? 'all'}`);
  return (
    <Chip
      label={name}
      aria-label={unread > 0 ? t('withUnread', { name, figure: badgeFigure(unread) }) : name}
      count={unread}
      selected={topic === value}
      onPress={() => onChange(topic)}
    />
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
