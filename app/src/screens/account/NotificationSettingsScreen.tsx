import { NOTICE_TOPICS, type NoticeTopic } from '@danchu/domain';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { commit, updating, useOnline } from '../../api';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { Toggle } from '../../components/Toggle';
import { useText } from '../../i18n';
import { accountText } from '../../i18n/text/account';
import { useServices } from '../../integrations/services';
import { useMember } from '../../session';
import { openPushSettings, usePushRegistration } from '../../session/push';

function PushProblem() {
  const t = useText(accountText);
  const { push } = useServices();
  const { permission } = usePushRegistration();
  if (!push) return <StatusMessage title={t('pushMissing')} message={t('pushDeniedBody')} />;
  if (permission !== 'denied') return null;
  const action =
    Platform.OS === 'web' ? undefined : { label: t('openSettings'), onPress: openPushSettings };
  return (
    <StatusMessage
      tone="warning"
      title={t('pushDenied')}
      message={t('pushDeniedBody')}
      action={action}
    />
  );
}

/** A switch moves at once, and moves back if the save fails. Saves go out in the order tapped. */
function useSilencedTopics(): [NoticeTopic[], (topics: NoticeTopic[]) => void] {
  const { account } = useMember();
  const [chosen, setChosen] = useState<NoticeTopic[] | null>(null);
  const lastSave = useRef(Promise.resolve());

  function silence(silencedTopics: NoticeTopic[]) {
    setChosen(silencedTopics);
    lastSave.current = lastSave.current
      .then(() => commit(updating('accounts', account.id, { silencedTopics })))
      .catch((error: unknown) => {
        setChosen(null);
        showError(error);
      });
  }

  return [chosen ?? account.silencedTopics, silence];
}

export function NotificationSettingsScreen() {
  const t = useText(accountText);
  const isOnline = useOnline();
  const [silenced, silence] = useSilencedTopics();
  return (
    <Screen title={t('notifications')} width="form">
      <PushProblem />
      <Card rows>
        {NOTICE_TOPICS.map((topic) => (
          <Toggle
            key={topic}
            label={t(`topic.${topic}`)}
            caption={t(`topic.${topic}.caption`)}
            value={!silenced.includes(topic)}
            disabled={!isOnline}
            onChange={(isOn) =>
              silence(isOn ? silenced.filter((other) => other !== topic) : [...silenced, topic])
            }
          />
        ))}
      </Card>
      <Text variant="caption" tone="muted">
        {t('pushNote')}
      </Text>
    </Screen>
  );
}
