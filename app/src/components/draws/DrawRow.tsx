import { coverKeyOf, entrantsSeenWith, type Draw, type DrawEntry } from '@danchu/domain';
import Gift from 'lucide-react-native/icons/gift';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { drawText } from '../../i18n/text/draws';
import { layout, space } from '../../theme';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DrawTag } from './DrawTag';

interface Props {
  draw: Draw;
  entry?: DrawEntry;
  onPress: () => void;
}

export function DrawRow({ draw, entry, onPress }: Props) {
  const t = useText(drawText);
  const format = useFormat();
  const odds = [
    t('winners', { count: draw.winnersCount }),
    t('entrants', { count: entrantsSeenWith(entry, draw) }),
  ];

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Photo
        mediaKey={coverKeyOf(draw)}
        fallbackIcon={Gift}
        ratio={layout.tileRatio}
        style={styles.photo}
      />
      <View style={styles.words}>
        <DrawTag draw={draw} entry={entry} />
        <Text variant="heading" numberOfLines={2}>
          {draw.title}
        </Text>
        <Text variant="captionStrong" tone="soft">
          {odds.join(' · ')}
        </Text>
        <View>
          <Text variant="caption" tone="muted">
            {t('opensOn', { time: format.dateTime(draw.opensAt) })}
          </Text>
          <Text variant="caption" tone="muted">
            {t('closesOn', { time: format.dateTime(draw.closesAt) })}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  photo: { width: '36%', maxWidth: 160 },
  words: { flex: 1, gap: 6 },
});
