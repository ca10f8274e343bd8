import { reviewFigures, shippingFigures, type SellerRecord, type User } from '@danchu/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { sellerText } from '../../i18n/text/sellers';
import { colors, size, space } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SellerSheet } from './SellerSheet';
import { Signal, SIGNAL_ICON_SIZE } from './Signal';
import { standingOf, type Standing } from './standing';
import { StandingIcon } from './StandingIcon';

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

function Figures({ record }: { record: SellerRecord }) {
  const t = useText(sellerText);
  const format = useFormat();
  const shipping = shippingFigures(record);
  const reviews = reviewFigures(record);
  if (!shipping) return null;
  return (
    <View style={styles.figures}>
      <Figure value={format.count(record.completedSales)} label={t('sales')} />
      <Figure value={`${shipping.onTimePercent}%`} label={t('onTime')} />
      {reviews && (
        <Figure value={`★ ${reviews.average}`} label={t('reviews', { count: reviews.count })} />
      )}
    </View>
  );
}

/** What the figures leave unsaid. The Trusted seller mark has already weighed the refunds. */
function useLine({ completedSales, disputeRefunds }: SellerRecord, standing: Standing): string {
  const t = useText(sellerText);
  if (standing === 'suspended') return t('suspendedBody');
  const sentences = [
    standing === 'new' && t('salesSoFar', { count: completedSales }),
    standing !== 'trusted' && disputeRefunds > 0 && t('refundCount', { count: disputeRefunds }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** A seller's standing and three figures at most. A tap explains the rest. */
export function RecordSummary({ seller }: { seller: User }) {
  const t = useText(sellerText);
  const [isExplaining, setIsExplaining] = useState(false);
  const { record } = seller;
  const standing = standingOf(record);
  const line = useLine(record, standing);

  return (
    <>
      <Touchable
        accessibilityHint={t('about')}
        onPress={() => setIsExplaining(true)}
        style={styles.summary}
      >
        <Signal
          icon={<StandingIcon standing={standing} />}
          title={t(`standing.${standing}`)}
          body={line}
          trailing={<ChevronRight size={SIGNAL_ICON_SIZE} color={colors.strongLine} />}
        />
        {!record.suspended && <Figures record={record} />}
      </Touchable>
      <SellerSheet seller={seller} open={isExplaining} onClose={() => setIsExplaining(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', gap: space.md, minHeight: size.touch },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl, rowGap: space.sm },
});
