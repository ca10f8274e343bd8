import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrassButton } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { signInText } from '../../i18n/text/signIn';
import { space } from '../../theme';

interface Props {
  headline: string;
  body: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame that each step of signing in shares. */
export function Step({ headline, body, onBack, children }: Props) {
  const t = useText(signInText);
  return (
    <Screen title={t('title')} heading={null} onBack={onBack}>
      <View style={styles.column}>
        <BrassButton size={48} />
        <View style={styles.words}>
          <Text variant="title" heading={1}>
            {headline}
          </Text>
          <Text tone="soft">{body}</Text>
        </View>
        <View style={styles.controls}>{children}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', gap: space.xl, width: '100%', maxWidth: 420 },
  words: { gap: space.sm },
  controls: { gap: space.lg },
});
