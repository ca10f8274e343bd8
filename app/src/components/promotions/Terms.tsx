import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Section } from '../Section';
import { Text } from '../Text';

/** The rules of a promotion or draw, as a list. */
export function Terms({ title, lines }: { title: string; lines: string[] }) {
  return (
    <Section title={title}>
      <View role="list" style={styles.list}>
        {lines.map((line) => (
          <View key={line} role="listitem" style={styles.line}>
            <Text aria-hidden variant="caption" tone="muted">
              •
            </Text>
            <Text variant="caption" tone="soft" style={styles.words}>
              {line}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
