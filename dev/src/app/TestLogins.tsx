import { Button } from '@danchu/app/src/components/Button';
import { Card } from '@danchu/app/src/components/Card';
import { Text } from '@danchu/app/src/components/Text';
import { showError } from '@danchu/app/src/components/toast';
import { useText } from '@danchu/app/src/i18n';
import { defineText } from '@danchu/app/src/i18n/catalogue';
import type { SignInSlotProps } from '@danchu/app/src/integrations/services';
import { space } from '@danchu/app/src/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { postJson } from '../request';
import { TEST_LOGIN_NAMES, type TestLogin } from '../testLogins';
import { standInsUrl } from './settings';

const text = defineText({
  ko: {
    title: '테스트 로그인',
    buyer: '구매자',
    seller: '판매자',
    influencer: '인플루언서',
    operator: '운영자',
  },
  en: {
    title: 'Test logins',
    buyer: 'Buyer',
    seller: 'Seller',
    influencer: 'Influencer',
    operator: 'Operator',
  },
});

export function TestLogins({ signInWithToken }: SignInSlotProps) {
  const t = useText(text);
  const [pending, setPending] = useState<TestLogin | null>(null);

  function signIn(name: TestLogin) {
    setPending(name);
    return postJson(`${standInsUrl}/logins/${name}`)
      .then((response) => response.json())
      .then(({ token }) => signInWithToken(token))
      .catch(showError)
      .finally(() => setPending(null));
  }

  return (
    <Card inset>
      <Text variant="captionStrong" tone="soft">
        {t('title')}
      </Text>
      <View style={styles.grid}>
        {TEST_LOGIN_NAMES.map((name) => (
          <Button
            key={name}
            small
            variant="secondary"
            label={t(name)}
            busy={pending === name}
            onPress={() => signIn(name)}
            style={styles.login}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  login: { flexGrow: 1, flexBasis: '40%' },
});
