import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../theme';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Text variant="captionStrong" tone="muted" heading={2}>
        {title}
      </Text>
      <Card rows>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
