import { StyleSheet, View } from 'react-native';
import { Text, type TextTone } from './Text';

interface Props {
  label: string;
  caption?: string;
  tone?: TextTone;
}

/** The text column of a row. It takes the width that the row's icons and controls leave. */
export function RowLabel({ label, caption, tone }: Props) {
  return (
    <View style={styles.column}>
      <Text tone={tone}>{label}</Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
