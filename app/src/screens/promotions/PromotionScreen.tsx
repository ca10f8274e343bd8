import type { Promotion } from '@danchu/domain';
import { View } from 'react-native';
import { useRead } from '../../api';
import { promotionById } from '../../api/queries/promotions';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Banner, useBannerFrame } from '../../components/promotions/Banner';
import { Terms } from '../../components/promotions/Terms';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { promotionText } from '../../i18n/text/promotions';
import { NextStep } from './NextStep';

export function PromotionScreen({ promotionId }: { promotionId: string }) {
  const t = useText(promotionText);
  const format = useFormat();
  const frame = useBannerFrame();
  const read = useRead(promotionById(promotionId), { live: true });

  return (
    <Screen
      title={t('promotion')}
      width="form"
      footer={read.data && <NextStep key={promotionId} promotion={read.data} />}
    >
      <ReadView read={read}>
        {(promotion) => (
          <>
            <View style={frame}>
              <Banner promotion={promotion} />
            </View>
            <Card>
              <Text variant="heading" heading={2}>
                {promotion.title}
              </Text>
              <FactRow label={t('starts')} value={format.dateTime(promotion.startsAt)} />
              <FactRow label={t('ends')} value={format.dateTime(promotion.endsAt)} />
            </Card>
            <HowItWorks promotion={promotion} />
          </>
        )}
      </ReadView>
    </Screen>
  );
}

function HowItWorks({ promotion }: { promotion: Promotion }) {
  const t = useText(promotionText);
  const { kind, valueType, capPerOrder, maxUses, maxUsesPerSeller } = promotion;
  const lines =
    kind === 'coupon'
      ? [t('coupon.use'), t('coupon.once'), t('coupon.returned')]
      : [t('bonus.use'), t('bonus.largest')];
  if (valueType === 'percent') lines.push(t('percentCap', { capWon: capPerOrder }));
  if (maxUses) lines.push(t('maxUses', { count: maxUses }));
  if (maxUsesPerSeller) lines.push(t('maxUsesPerSeller', { count: maxUsesPerSeller }));
  return <Terms title={t('howItWorks')} lines={lines} />;
}
