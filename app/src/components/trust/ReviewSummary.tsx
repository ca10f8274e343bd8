import { reviewFigures, type SellerRecord } from '@danchu/domain';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { sellerText } from '../../i18n/text/sellers';
import { colors, space } from '../../theme';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ReviewRules } from './ReviewRules';
import { Star } from './Stars';

/** The totals above a seller's reviews, and the rules behind them. */
export function ReviewSummary({ record }: { record: SellerRecord }) {
  const t = useText(reviewText);
  const seller = useText(sellerText);
  const [showsRules, setShowsRules] = useState(false);
  const figures = reviewFigures(record);
  if (!figures) return null;
  const { average, count, asDescribedPercent: percent } = figures;

  return (
    <View style={styles.summary}>
      <Star isLit size={22} />
      <Text variant="figure">{average}</Text>
      <View style={styles.words}>
        <Text variant="captionStrong">{seller('reviews', { count })}</Text>
        {percent !== null && (
          <Text variant="caption" tone="muted">
            {t('asDescribedShare', { percent })}
          </Text>
        )}
      </View>
      <IconButton
        icon={Info}
        label={t('rules')}
        color={colors.textMuted}
        onPress={() => setShowsRules(true)}
      />
      <Sheet open={showsRules} onClose={() => setShowsRules(false)} title={t('rules')}>
        <ReviewRules />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginRight: -space.md },
  words: { flex: 1, marginLeft: space.xs },
});
