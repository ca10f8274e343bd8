import Constants from 'expo-constants';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { accountText } from '../../i18n/text/account';
import { useMyId } from '../../session';
import { Leaving } from './Leaving';
import { About, Identity, Language, Preferences, Shopping } from './SettingsSections';

export function SettingsScreen() {
  const t = useText(accountText);
  const isMember = useMyId() !== null;
  return (
    <Screen title={t('settings')} width="form">
      <Identity />
      {isMember && <Shopping />}
      {isMember && <Preferences />}
      <Language />
      <About />
      {isMember && <Leaving />}
      <Text variant="caption" tone="muted" center>
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
