import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { RecordFacts } from '../../components/sellers/RecordFacts';
import { SuspensionNotice } from '../../components/trust/SuspensionNotice';
import { useText } from '../../i18n';
import { sellerRecordText } from '../../i18n/text/sellerRecord';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';
import { TrustedProgress } from './TrustedProgress';

export function SellerRecordScreen() {
  const t = useText(sellerRecordText);
  const go = useGo();
  const { user } = useMember();
  return (
    <Screen title={t('title')} width="form">
      <SuspensionNotice />
      <TrustedProgress record={user.record} />
      <Section title={t('whatBuyersSee')}>
        <Card>
          <RecordFacts seller={user} />
        </Card>
        {user.record.reviews.count > 0 && (
          <Button
            label={t('seeReviews')}
            variant="secondary"
            onPress={() => go.to('Wardrobe', { userId: user.id })}
          />
        )}
      </Section>
    </Screen>
  );
}
