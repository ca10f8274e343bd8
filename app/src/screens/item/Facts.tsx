import type { Item } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { categoryText, conditionText, useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { colors, space } from '../../theme';

export function Facts({ item }: { item: Item }) {
  const t = useText(itemText);
  const categoryName = useText(categoryText);
  const conditionName = useText(conditionText);
  return (
    <View style={styles.facts}>
      <Fact label={t('size')} value={item.size} />
      <Fact label={t('condition')} value={conditionName(item.condition)} />
      <Fact label={t('category')} value={categoryName(item.category)} />
    </View>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.lg,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  fact: { flexGrow: 1, maxWidth: '100%' },
});
