import type { User } from '@danchu/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { sellerText } from '../../i18n/text/sellers';
import { useGo } from '../../shell/go';
import { radius, space } from '../../theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ErrorMessage } from '../ErrorMessage';
import { Skeleton } from '../Skeleton';
import { StatusMessage } from '../StatusMessage';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RecordSummary } from './RecordSummary';
import { SellerName } from './SellerName';
import { useSellerRead } from './useSeller';

interface Props {
  sellerId: string;
  /** Beside the name, such as the follow button. */
  action?: ReactNode;
  /** Omits the name and puts the figures on one line, for a screen that already names the seller. */
  compact?: boolean;
  /** Subscribes to the seller's document. Otherwise the record is the one cached for this visit. */
  live?: boolean;
}

function Identity({ seller, action }: { seller: User; action: ReactNode }) {
  const t = useText(sellerText);
  const format = useFormat();
  const go = useGo();
  const { id, verified, createdAt } = seller;
  return (
    <View style={styles.identity}>
      <Touchable
        role="link"
        onPress={() => go.to('Wardrobe', { userId: id })}
        style={styles.person}
      >
        <Avatar user={seller} />
        <View style={styles.words}>
          <SellerName sellerId={id} />
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {verified ? `@${verified.handle}` : t('joined', { month: format.month(createdAt) })}
          </Text>
        </View>
      </Touchable>
      {action}
    </View>
  );
}

/** Who is selling, and what the record says of them. */
export function SellerCard({ sellerId, action, compact, live }: Props) {
  const t = useText(sellerText);
  const read = useSellerRead(sellerId, { live });
  if (read.status === 'loading')
    return <Skeleton style={[styles.skeleton, compact && styles.compactSkeleton]} />;
  if (read.status === 'failed') return <ErrorMessage error={read.error} onRetry={read.retry} />;
  const seller = read.data;
  if (!seller) return <StatusMessage title={t('left')} message={t('leftBody')} />;

  return (
    <Card role="group" aria-label={t('about')} style={compact && styles.compact}>
      {!compact && <Identity seller={seller} action={action} />}
      {!compact && <Divider />}
      <RecordSummary seller={seller} compact={compact} />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 147, borderRadius: radius.card },
  compactSkeleton: { height: 62 },
  compact: { paddingVertical: space.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
