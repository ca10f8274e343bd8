import { MAX_RATING } from '@danchu/domain';
import StarIcon from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { reviewText } from '../../i18n/text/reviews';
import { colors } from '../../theme';

export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function Star({ isLit, size }: { isLit: boolean; size: number }) {
  return (
    <StarIcon
      size={size}
      strokeWidth={1.4}
      color={isLit ? colors.text : colors.strongLine}
      fill={isLit ? colors.text : 'none'}
    />
  );
}

export function Stars({ rating }: { rating: number }) {
  const t = useText(reviewText);
  return (
    <View accessible role="img" aria-label={t('stars', { count: rating })} style={styles.stars}>
      {RATINGS.map((star) => (
        <Star key={star} isLit={star <= rating} size={14} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 1 } });
