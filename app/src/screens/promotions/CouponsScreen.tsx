import Ticket from 'lucide-react-native/icons/ticket';
import { usePages } from '../../api';
import { couponsOf } from '../../api/queries/promotions';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useRunningPromotions } from '../../components/promotions/useRunningPromotions';
import { Screen } from '../../components/Screen';
import { useText } from '../../i18n';
import { promotionText } from '../../i18n/text/promotions';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';
import { CouponCard } from './CouponCard';

export function CouponsScreen() {
  const t = useText(promotionText);
  const coupons = usePages(couponsOf(useMember().user.id), { live: true });
  return (
    <Screen title={t('coupons')} width="form" scroll={false}>
      <PagedList
        pages={coupons}
        renderItem={(coupon) => <CouponCard coupon={coupon} />}
        empty={<NoCoupons />}
      />
    </Screen>
  );
}

function NoCoupons() {
  const t = useText(promotionText);
  const go = useGo();
  const onOffer = useRunningPromotions().find(({ kind }) => kind === 'coupon');
  const action = onOffer
    ? { label: t('seeCoupon'), onPress: () => go.to('Promotion', { promotionId: onOffer.id }) }
    : { label: t('goHome'), onPress: () => go.to('Home') };
  return (
    <EmptyState icon={Ticket} title={t('noCoupons')} body={t('noCouponsBody')} action={action} />
  );
}
