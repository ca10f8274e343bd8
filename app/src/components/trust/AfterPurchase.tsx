import type { Order } from '@danchu/domain';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { useRead } from '../../api';
import { reviewById } from '../../api/queries/trust';
import { useFormat, useText } from '../../i18n';
import { reportText } from '../../i18n/text/reports';
import { reviewText } from '../../i18n/text/reviews';
import { useMyId } from '../../session';
import { useGo } from '../../shell/go';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { useSeller } from '../sellers/useSeller';
import { StatusMessage } from '../StatusMessage';
import { Text } from '../Text';
import { ReviewRow } from './ReviewRow';
import { useFakeReport } from './useFakeReport';

function OrderReview({ order }: { order: Order }) {
  const t = useText(reviewText);
  const go = useGo();
  const isBuyer = useMyId() === order.buyerId;
  const seller = useSeller(order.sellerId);
  const review = useRead(reviewById(order.id), { live: true, keep: true }).data;

  if (review) {
    return (
      <Section title={t('review')}>
        <Card rows>
          <ReviewRow review={review} />
        </Card>
      </Section>
    );
  }
  if (review === undefined || !isBuyer || !seller) return null;
  return (
    <Card>
      <View>
        <Text variant="strong">{t('invitation')}</Text>
        <Text variant="caption" tone="muted">
          {t('invitationBody')}
        </Text>
      </View>
      <Button label={t('write')} onPress={() => go.to('WriteReview', { orderId: order.id })} />
    </Card>
  );
}

function FakeReportLink({ order }: { order: Order }) {
  const t = useText(reportText);
  const format = useFormat();
  const go = useGo();
  const { sent, openUntil } = useFakeReport(order);

  if (sent) {
    return (
      <StatusMessage
        title={t('fakeSent')}
        message={t('fakeSentBody', { date: format.date(sent.createdAt) })}
      />
    );
  }
  if (!openUntil) return null;
  return (
    <Card rows>
      <ListRow
        icon={Flag}
        title={t('fake')}
        caption={t('fakeUntil', { date: format.dateTime(openUntil) })}
        onPress={() => go.to('ReportFake', { orderId: order.id })}
      />
    </Card>
  );
}

/** What is left to do on a confirmed purchase, for either side. It draws nothing on any other order. */
export function AfterPurchase({ order }: { order: Order }) {
  if (order.kind !== 'purchase' || order.state !== 'confirmed') return null;
  return (
    <>
      <OrderReview order={order} />
      <FakeReportLink order={order} />
    </>
  );
}
