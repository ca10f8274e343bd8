import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { space } from '../../theme';
import { Text, type TextProps } from '../Text';

const RULES = ['who', 'shown', 'seller', 'hidden'] as const;

export function ReviewRules({ variant }: Pick<TextProps, 'variant'>) {
  const t = useText(reviewText);
  return (
    <View role="list" style={styles.rules}>
      {RULES.map((rule) => (
        <View key={rule} role="listitem" style={styles.rule}>
          <Text aria-hidden variant={variant} tone="soft">
            •
          </Text>
          <Text variant={variant} tone="soft" style={styles.words}>
            {t(`rule.${rule}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: space.sm },
  rule: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
