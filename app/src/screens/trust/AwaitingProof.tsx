import { claimedProfile, type InfluencerApplication } from '@danchu/domain';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { VerifiedHandleLink } from '../../components/sellers/VerifiedHandleLink';
import { copyText } from '../../components/sharing/copyText';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toast';
import { useFormat, useText } from '../../i18n';
import { verificationText } from '../../i18n/text/verification';
import { space } from '../../theme';

interface Props {
  application: InfluencerApplication;
  onChange: () => void;
}

export function AwaitingProof({ application, onChange }: Props) {
  const t = useText(verificationText);
  const format = useFormat();
  const copy = () => copyText(application.proofCode).then(() => showToast(t('copied')), showError);

  return (
    <>
      <View style={styles.words}>
        <Tag label={t('pending')} icon={Hourglass} tone="amber" />
        <Text variant="section" heading={2}>
          {t('pendingTitle')}
        </Text>
        <Text tone="soft">{t('pendingBody')}</Text>
      </View>
      <Card>
        <View>
          <Text variant="caption" tone="muted" center>
            {t('code')}
          </Text>
          <Text variant="monoLarge" selectable center>
            {application.proofCode}
          </Text>
        </View>
        <Button label={t('copy')} icon={Copy} onPress={copy} />
      </Card>
      <View style={styles.words}>
        <VerifiedHandleLink verified={claimedProfile(application)} />
        <FactRow label={t('followers')} value={format.number(application.followerClaim)} />
        <FactRow label={t('appliedOn')} value={format.date(application.createdAt)} />
      </View>
      <Button label={t('change')} variant="secondary" onPress={onChange} />
    </>
  );
}

const styles = StyleSheet.create({ words: { gap: space.sm } });
