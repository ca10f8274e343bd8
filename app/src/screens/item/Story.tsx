import type { Item } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { photoMarkText, useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { colors, layout, radius, space } from '../../theme';

export function Story({ item, onOpen }: { item: Item; onOpen: (key: string) => void }) {
  const t = useText(itemText);
  const markName = useText(photoMarkText);
  const wornKey = item.evidence.markedPhotos.find(({ mark }) => mark === 'worn')?.key;
  if (!item.story) return null;

  return (
    <View style={styles.story}>
      {wornKey && (
        <Touchable aria-label={markName('worn')} onPress={() => onOpen(wornKey)}>
          <Photo
            mediaKey={wornKey}
            ratio={layout.tileRatio}
            rounded={radius.chip}
            style={styles.photo}
          />
        </Touchable>
      )}
      <View style={styles.words}>
        <Text variant="captionStrong" tone="soft" heading={2}>
          {t('story')}
        </Text>
        <Text>{item.story}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  story: {
    flexDirection: 'row',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.amberTint,
  },
  photo: { width: 84 },
  words: { flex: 1, justifyContent: 'center', gap: space.xs },
});
