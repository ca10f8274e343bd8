import { consentField, NICKNAME_LENGTH, nicknameField } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { call } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage } from '../../components/ErrorMessage';
import { openInAppBrowser } from '../../components/externalLinks';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { currentLocale, useText } from '../../i18n';
import { signInText } from '../../i18n/text/signIn';
import { useServices } from '../../integrations/services';
import { useSignOut } from '../../session/useSignOut';
import { size, space } from '../../theme';
import { Step } from './Step';

const schema = v.object({
  nickname: nicknameField,
  isOldEnough: consentField('age_not_confirmed'),
  acceptTerms: consentField('terms_not_accepted'),
});

function PolicyLink({ label, url }: { label: string; url: string }) {
  return (
    <Touchable role="link" onPress={() => openInAppBrowser(url)} style={styles.link}>
      <Text variant="caption" tone="soft" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

export function NicknameStep() {
  const t = useText(signInText);
  const { termsUrl, privacyUrl } = useServices().settings;
  const signOut = useSignOut();
  const { control, ...form } = useSchemaForm({
    schema,
    defaultValues: { nickname: '', isOldEnough: false, acceptTerms: false },
    onSubmit: ({ nickname, acceptTerms }) =>
      call('account', 'createProfile', { nickname, acceptTerms, locale: currentLocale() }),
  });

  return (
    <Step headline={t('nicknameTitle')} body={t('nicknameBody')}>
      <TextField
        control={control}
        name="nickname"
        label={t('nickname')}
        hint={t('nicknameHint', NICKNAME_LENGTH)}
        countTo={NICKNAME_LENGTH.max}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Card rows>
        <SwitchField control={control} name="isOldEnough" label={t('isOldEnough')} checkbox />
        <SwitchField control={control} name="acceptTerms" label={t('acceptTerms')} checkbox />
        <View style={styles.links}>
          <PolicyLink label={t('terms')} url={termsUrl} />
          <PolicyLink label={t('privacy')} url={privacyUrl} />
        </View>
      </Card>
      <ErrorMessage error={form.error} />
      <Button label={t('join')} busy={form.isSubmitting} onPress={form.submit} />
      <Button label={t('otherAccount')} variant="quiet" onPress={signOut} />
    </Step>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingLeft: space.xl + space.md,
  },
  link: { minHeight: size.touch, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
