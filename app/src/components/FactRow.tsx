import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text, type TextTone } from './Text';

interface Props {
  label: string;
  value: ReactNode;
  /** For a total. */
  strong?: boolean;
  /** For codes and tracking numbers, which can then be selected. */
  mono?: boolean;
  tone?: TextTone;
}

export function FactRow({ label, value, strong, mono, tone }: Props) {
  const plainVariant = strong ? 'heading' : 'body';
  return (
    <View style={styles.row}>
      <Text
        variant={strong ? 'strong' : 'body'}
        tone={strong ? 'main' : 'soft'}
        style={styles.label}
      >
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          variant={mono ? 'mono' : plainVariant}
          tone={tone}
          selectable={mono}
          style={styles.value}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.lg,
  },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
