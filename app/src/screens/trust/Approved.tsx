import { claimedProfile, type InfluencerApplication } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { VerifiedHandleLink } from '../../components/sellers/VerifiedHandleLink';
import { useText } from '../../i18n';
import { verificationText } from '../../i18n/text/verification';
import { useGo } from '../../shell/go';
import { space } from '../../theme';

export function Approved({ application }: { application: InfluencerApplication }) {
  const t = useText(verificationText);
  const go = useGo();
  return (
    <EmptyState title={t('approvedTitle')} body={t('approvedBody')}>
      <View style={styles.handle}>
        <VerifiedHandleLink verified={claimedProfile(application)} />
      </View>
      <View style={styles.steps}>
        <Button
          label={t('toWardrobe')}
          onPress={() => go.to('Wardrobe', { userId: application.userId })}
        />
        <Button label={t('toStudio')} variant="secondary" onPress={() => go.to('Studio')} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  handle: { maxWidth: '100%' },
  steps: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
});
