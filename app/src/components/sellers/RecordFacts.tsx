import { reviewFigures, shippingFigures, type User } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { sellerText } from '../../i18n/text/sellers';
import { space } from '../../theme';
import { FactRow } from '../FactRow';
import { Text } from '../Text';

type Fact = [label: string, value: string, explanation?: string];

function useFacts({ record, createdAt }: User): Fact[] {
  const t = useText(sellerText);
  const format = useFormat();
  const shipping = shippingFigures(record);
  const reviews = reviewFigures(record);
  const account = t(record.payoutAccountVerified ? 'payoutVerified' : 'payoutUnverified');

  const facts: (Fact | null)[] = [
    [
      t('sales'),
      format.number(record.completedSales),
      t('salesBody', { count: record.distinctBuyers }),
    ],
    shipping && [t('onTime'), `${shipping.onTimePercent}%`, t('onTimeBody')],
    shipping && [t('usualTime'), t('withinDays', { count: shipping.usualDays })],
    record.neverShipped > 0
      ? [t('neverShipped'), format.number(record.neverShipped), t('neverShippedBody')]
      : null,
    [t('refunds'), format.number(record.disputeRefunds), t('refundsBody')],
    reviews && [t('rating'), reviews.average, t('ratingBody', { count: reviews.count })],
    [t('payoutAccount'), account, t('payoutBody')],
    [t('memberSince'), format.month(createdAt)],
  ];
  return facts.filter((fact) => fact !== null);
}

/** The whole record, each figure with what it means. Buyer, seller and operator all see this one. */
export function RecordFacts({ seller }: { seller: User }) {
  return (
    <View style={styles.facts}>
      {useFacts(seller).map(([label, value, explanation]) => (
        <View key={label} role="group" aria-label={label}>
          <FactRow
            label={label}
            value={
              <Text variant="strong" style={styles.value}>
                {value}
              </Text>
            }
          />
          {explanation ? (
            <Text variant="caption" tone="muted">
              {explanation}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.md },
  value: { flex: 1, textAlign: 'right' },
});
