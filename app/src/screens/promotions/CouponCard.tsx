import type { Coupon, Promotion } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useHasPassed, useRead } from '../../api';
import { promotionById } from '../../api/queries/promotions';
import { Card } from '../../components/Card';
import { useBenefitText } from '../../components/promotions/useBenefitText';
import { useHasUsesLeft } from '../../components/promotions/useHasUsesLeft';
import { ReadView } from '../../components/ReadView';
import { Skeleton } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useText } from '../../i18n';
import { promotionText } from '../../i18n/text/promotions';
import { useGo } from '../../shell/go';
import { colors, radius, space } from '../../theme';

export function CouponCard({ coupon }: { coupon: Coupon }) {
  const t = useText(promotionText);
  const withdrawn = (
    <Card style={styles.row}>
      <Text tone="muted" style={styles.words}>
        {t('withdrawn')}
      </Text>
      <Tag label={t(coupon.usedOrderId ? 'state.used' : 'state.unusable')} />
    </Card>
  );
  return (
    <ReadView
      read={useRead(promotionById(coupon.promotionId))}
      empty={withdrawn}
      skeleton={<Skeleton style={styles.skeleton} />}
    >
      {(promotion) => <Ticket coupon={coupon} promotion={promotion} />}
    </ReadView>
  );
}

interface Props {
  coupon: Coupon;
  promotion: Promotion;
}

function useCouponState({ coupon, promotion }: Props) {
  const hasStarted = useHasPassed(promotion.startsAt);
  const hasEnded = useHasPassed(promotion.endsAt);
  const hasUsesLeft = useHasUsesLeft(hasEnded ? undefined : promotion);
  if (coupon.usedOrderId) return 'used';
  if (coupon.lockedOrderId) return 'locked';
  if (hasEnded) return 'expired';
  return promotion.active && hasStarted && hasUsesLeft ? 'usable' : 'unusable';
}

function Ticket({ coupon, promotion }: Props) {
  const t = useText(promotionText);
  const go = useGo();
  const { headline, cap, until } = useBenefitText()(promotion);
  const state = useCouponState({ coupon, promotion });
  const orderId = coupon.usedOrderId ?? coupon.lockedOrderId;
  const open = () =>
    orderId ? go.to('Order', { orderId }) : go.to('Promotion', { promotionId: promotion.id });

  return (
    <Touchable onPress={open}>
      <Card>
        <View style={styles.row}>
          <View style={styles.words}>
            <Text variant="section" tone={state === 'usable' ? 'main' : 'muted'}>
              {headline}
            </Text>
            <Text tone="soft">{promotion.title}</Text>
          </View>
          <Tag label={t(`state.${state}`)} tone={state === 'usable' ? 'amber' : 'neutral'} />
        </View>
        <View style={styles.foot}>
          <Text variant="caption" tone="muted">
            {cap ? `${until} · ${cap}` : until}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 132, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
  foot: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
});
