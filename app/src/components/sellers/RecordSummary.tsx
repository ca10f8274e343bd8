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

interface Figure {
  label: string;
  value: string;
  /** Label and value as one short phrase. */
  inlineText: string;
}

/** Empty for a suspended seller, and for a new one, whose percentages would say little. */
function useFigures(record: SellerRecord): Figure[] {
  const t = useText(sellerText);
  const format = useFormat();
  const shipping = shippingFigures(record);
  const reviews = reviewFigures(record);
  if (!shipping || record.suspended) return [];

  const { completedSales } = record;
  const { onTimePercent } = shipping;
  const figures = [
    {
      label: t('sales'),
      value: format.count(completedSales),
      inlineText: t('salesInline', { count: completedSales }),
    },
    {
      label: t('onTime'),
      value: `${onTimePercent}%`,
      inlineText: t('onTimeInline', { percent: onTimePercent }),
    },
  ];
  if (reviews) {
    const rating = `★\u00A0${reviews.average}`;
    figures.push({
      label: t('reviews', { count: reviews.count }),
      value: rating,
      inlineText: rating,
    });
  }
  return figures;
}

function FigureColumns({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.columns}>
      {figures.map(({ label, value }) => (
        <View key={label}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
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
export function RecordSummary({ seller, compact }: { seller: User; compact?: boolean }) {
  const t = useText(sellerText);
  const [isExplaining, setIsExplaining] = useState(false);
  const { record } = seller;
  const standing = standingOf(record);
  const line = useLine(record, standing);
  const figures = useFigures(record);
  const hasFigures = figures.length > 0;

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
        >
          {hasFigures && compact && (
            <Text variant="caption" tone="soft">
              {figures.map(({ inlineText }) => inlineText).join(' · ')}
            </Text>
          )}
        </Signal>
        {hasFigures && !compact && <FigureColumns figures={figures} />}
      </Touchable>
      <SellerSheet seller={seller} open={isExplaining} onClose={() => setIsExplaining(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', gap: space.md, minHeight: size.touch },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.sm },
});
