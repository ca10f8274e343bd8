import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../Text';

export const SIGNAL_ICON_SIZE = 20;

interface Props {
  icon: ReactNode;
  title: string;
  body?: string;
  /** At the title's right. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** One reason for trust or for care, with what stands behind it. */
export function Signal({ icon, title, body, trailing, children }: Props) {
  return (
    <View style={styles.row}>
      <View>{icon}</View>
      <View style={styles.words}>
        <View style={styles.row}>
          <Text variant="control" style={styles.words}>
            {title}
          </Text>
          {trailing}
        </View>
        {body ? (
          <Text variant="caption" tone="soft">
            {body}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
