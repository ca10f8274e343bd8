import {
  PLATFORM_IDS,
  readProfile,
  trustActions,
  type InfluencerApplication,
} from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { call } from '../../api';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { BrassButton } from '../../components/Logo';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { commonText, useText } from '../../i18n';
import { platformText } from '../../i18n/text/sellers';
import { verificationText } from '../../i18n/text/verification';
import { space } from '../../theme';

function Pitch() {
  const t = useText(verificationText);
  return (
    <View style={styles.block}>
      <BrassButton size={48} />
      <Text variant="section" heading={2}>
        {t('pitch')}
      </Text>
      <Text tone="soft">{t('pitchBody')}</Text>
    </View>
  );
}

interface Props {
  earlier: InfluencerApplication | undefined;
  onDone: () => void;
}

export function ApplicationForm({ earlier, onDone }: Props) {
  const t = useText(verificationText);
  const common = useText(commonText);
  const platformName = useText(platformText);
  const form = useSchemaForm({
    schema: trustActions.apply.input,
    defaultValues: {
      platform: earlier?.platform ?? 'instagram',
      socialHandle: earlier ? `@${earlier.socialHandle}` : '',
      followerClaim: earlier?.followerClaim ?? '',
    },
    fieldOf: { handle_taken: 'socialHandle' },
    async onSubmit(typed) {
      await call('wardrobes', 'apply', typed);
      onDone();
    },
  });

  function takePlatformFromLink(typed: string) {
    const profile = readProfile(typed, form.getValues('platform') ?? 'instagram');
    if (typeof profile === 'object') form.setValue('platform', profile.platform);
  }

  return (
    <>
      {earlier?.state === 'rejected' || earlier?.state === 'revoked' ? (
        <StatusMessage tone="warning" title={t(earlier.state)} message={earlier.reason ?? ''} />
      ) : (
        <Pitch />
      )}
      <ChoiceField
        control={form.control}
        name="platform"
        label={t('platform')}
        options={PLATFORM_IDS}
        labelOf={platformName}
      />
      <TextField
        control={form.control}
        name="socialHandle"
        label={t('handle')}
        placeholder="@name"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={takePlatformFromLink}
      />
      <TextField
        control={form.control}
        name="followerClaim"
        label={t('followers')}
        hint={t('followersHint')}
        keyboardType="numbers-and-punctuation"
      />
      <View style={styles.block}>
        <ErrorMessage error={form.error} />
        <Button label={t('apply')} busy={form.isSubmitting} onPress={form.submit} />
        {earlier?.state === 'pending' ? (
          <Button label={common('cancel')} variant="quiet" onPress={onDone} />
        ) : (
          <Text variant="caption" tone="muted" center>
            {t('next')}
          </Text>
        )}
      </View>
      <LeaveGuard form={form} />
    </>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm } });
