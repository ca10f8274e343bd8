import type { Promotion } from '@danchu/domain';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { useHasPassed, usePages, useRead } from '../../../api';
import { allPromotions, usesOfPromotion } from '../../../api/queries/promotions';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useBenefitText } from '../../../components/promotions/useBenefitText';
import { Screen } from '../../../components/Screen';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat, useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminPromotionText } from '../../../i18n/text/adminPromotions';
import { useGo } from '../../../shell/go';
import { space } from '../../../theme';

export function PromotionsScreen() {
  const t = useText(adminPromotionText);
  const go = useGo();
  return (
    <Screen
      title={useText(adminText)('promotions')}
      width="form"
      scroll={false}
      footer={
        <Button label={t('create')} icon={Plus} onPress={() => go.to('AdminPromotionForm')} />
      }
    >
      <PagedList
        pages={usePages(allPromotions, { live: true })}
        renderItem={(promotion) => <PromotionCard promotion={promotion} />}
        empty={<EmptyState icon={Ticket} title={t('none')} body={t('noneBody')} />}
      />
    </Screen>
  );
}

function usePhase({ active, startsAt, endsAt }: Promotion) {
  const hasStarted = useHasPassed(startsAt);
  if (useHasPassed(endsAt)) return 'ended';
  if (!active) return 'off';
  return hasStarted ? 'running' : 'scheduled';
}

function PromotionCard({ promotion }: { promotion: Promotion }) {
  const t = useText(adminPromotionText);
  const format = useFormat();
  const go = useGo();
  const { id, title, startsAt, endsAt, maxUses } = promotion;
  const { headline } = useBenefitText()(promotion);
  const phase = usePhase(promotion);
  const uses = useRead(usesOfPromotion(id));
  const count = uses.data?.count ?? 0;
  const used = maxUses ? t('usesOf', { count, max: format.number(maxUses) }) : t('uses', { count });

  return (
    <Touchable onPress={() => go.to('AdminPromotionForm', { promotionId: id })}>
      <Card style={styles.card}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="soft">
            {uses.status === 'ready' ? `${headline} · ${used}` : headline}
          </Text>
          <Text
            variant="caption"
            tone="muted"
          >{`${format.date(startsAt)} – ${format.date(endsAt)}`}</Text>
        </View>
        <Tag label={t(phase)} tone={phase === 'running' ? 'success' : 'neutral'} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  words: { flex: 1, gap: space.xs },
});
