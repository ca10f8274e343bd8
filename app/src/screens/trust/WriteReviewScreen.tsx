import MessageSquare from 'lucide-react-native/icons/message-square';
import { allOf, useRead } from '../../api';
import { orderById } from '../../api/queries/orders';
import { reviewById } from '../../api/queries/trust';
import { EmptyState } from '../../components/EmptyState';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { ReviewRow } from '../../components/trust/ReviewRow';
import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { useMyId } from '../../session';
import { useGo } from '../../shell/go';
import { ReviewForm } from './ReviewForm';

export function WriteReviewScreen({ orderId }: { orderId: string }) {
  const t = useText(reviewText);
  const go = useGo();
  const myId = useMyId();
  const read = allOf(useRead(orderById(orderId)), useRead(reviewById(orderId)));
  const toOrder = () => go.backTo('Order', { orderId });

  return (
    <Screen title={t('write')} width="form">
      <ReadView read={read}>
        {([order, review]) => {
          if (review) return <ReviewRow review={review} />;
          if (order?.buyerId === myId && order.kind === 'purchase' && order.state === 'confirmed') {
            return <ReviewForm order={order} onPosted={toOrder} />;
          }
          return (
            <EmptyState
              icon={MessageSquare}
              title={t('notYetTitle')}
              body={t('notYetBody')}
              action={{ label: t('toOrder'), variant: 'secondary', onPress: toOrder }}
            />
          );
        }}
      </ReadView>
    </Screen>
  );
}
