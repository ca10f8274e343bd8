import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '../../api';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useText } from '../../i18n';
import { signInText } from '../../i18n/text/signIn';
import { useServices } from '../../integrations/services';
import type { ProviderName, ProviderSettings } from '../../integrations/settings';
import { colors, radius, size, space } from '../../theme';
import { useProviderSignIn } from './useProviderSignIn';

const MARKS: Record<ProviderName, number> = {
  google: require('../../../assets/google.svg'),
  apple: require('../../../assets/apple.svg'),
};

function ProviderButton({ name, settings }: { name: ProviderName; settings: ProviderSettings }) {
  const t = useText(signInText);
  const isOnline = useOnline();
  const signIn = useProviderSignIn(name, settings);
  return (
    <>
      <Touchable
        aria-busy={signIn.isPending}
        disabled={signIn.isPending || !isOnline}
        onPress={() => signIn.run()}
        style={styles.button}
      >
        <View aria-hidden>
          {signIn.isPending ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <Image source={MARKS[name]} alt="" style={styles.mark} />
          )}
        </View>
        <Text variant="strong" tone={isOnline ? 'main' : 'muted'}>
          {t(name)}
        </Text>
      </Touchable>
      <ErrorMessage error={signIn.error} />
    </>
  );
}

export function ProviderButtons() {
  const t = useText(signInText);
  const { google, apple } = useServices().settings.providers;
  if (!google && !apple) return null;
  return (
    <View style={styles.providers}>
      <View style={styles.or}>
        <View style={styles.rule} />
        <Text variant="caption" tone="muted">
          {t('or')}
        </Text>
        <View style={styles.rule} />
      </View>
      {google && <ProviderButton name="google" settings={google} />}
      {apple && <ProviderButton name="apple" settings={apple} />}
    </View>
  );
}

const styles = StyleSheet.create({
  providers: { gap: space.md },
  or: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.xl,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  mark: { width: 20, height: 20 },
});
