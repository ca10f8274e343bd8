import type { User } from '@danchu/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { sellerText } from '../../i18n/text/sellers';
import { colors, space, typography } from '../../theme';
import { Text, type TextProps } from '../Text';
import { VerifiedBadge } from '../VerifiedBadge';
import { standingOf } from './standing';
import { useSeller } from './useSeller';

/** A name carries one badge at most, and none while its owner is suspended. */
function Badge({ seller, size }: { seller: User; size: number }) {
  const t = useText(sellerText);
  const standing = standingOf(seller.record);
  if (seller.verified && standing !== 'suspended') return <VerifiedBadge size={size} />;
  if (standing !== 'trusted') return null;
  return (
    <View accessible role="img" aria-label={t('standing.trusted')}>
      <ShieldCheck size={size} strokeWidth={2.2} color={colors.success} fill={colors.successTint} />
    </View>
  );
}

interface Props extends Pick<TextProps, 'variant' | 'tone' | 'heading' | 'numberOfLines'> {
  sellerId: string;
}

const MAX_BADGE_SIZE = 22;
/** Holds the line's height until the name is known. */
const BLANK = '\u00A0';

export function SellerName({ sellerId, variant = 'strong', ...text }: Props) {
  const t = useText(sellerText);
  const seller = useSeller(sellerId);
  return (
    <View style={styles.row}>
      <Text
        variant={variant}
        tone={variant === 'caption' || !seller ? 'soft' : 'main'}
        numberOfLines={1}
        {...text}
        style={styles.name}
      >
        {seller === null ? t('left') : (seller?.nickname ?? BLANK)}
      </Text>
      {seller && (
        <Badge seller={seller} size={Math.min(typography[variant].fontSize + 1, MAX_BADGE_SIZE)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
