import { SIZE_KINDS, type Wardrobe } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { space } from '../../theme';

/** The owner's height and usual sizes, against which a buyer reads the worn photos. */
export function Fit({ wardrobe: { heightCm, usualSizes } }: { wardrobe: Wardrobe }) {
  const t = useText(wardrobeText);
  const facts = [
    { name: t('height'), value: heightCm ? t('heightValue', { height: heightCm }) : '' },
    ...SIZE_KINDS.map((kind) => ({ name: t(`size.${kind}`), value: usualSizes[kind] })),
  ].filter(({ value }) => value !== '');
  if (facts.length === 0) return null;

  return (
    <View role="group" aria-label={t('fit')} style={styles.facts}>
      {facts.map(({ name, value }) => (
        <View key={name} accessible style={styles.fact}>
          <Text variant="caption" tone="muted">
            {name}
          </Text>
          <Text variant="captionStrong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  fact: { flexDirection: 'row', gap: space.xs },
});
