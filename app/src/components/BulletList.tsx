import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text, type TextProps } from './Text';

export function BulletList({ lines, variant }: { lines: string[] } & Pick<TextProps, 'variant'>) {
  return (
    <View role="list" style={styles.list}>
      {lines.map((line) => (
        <View key={line} role="listitem" style={styles.item}>
          <Text aria-hidden variant={variant} tone="muted">
            •
          </Text>
          <Text variant={variant} tone="soft" style={styles.text}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
