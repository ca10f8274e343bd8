import type { Payout } from '@danchu/domain';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { PayoutLines } from '../../components/orders/PayoutLines';
import { PayoutStatus } from '../../components/orders/PayoutStatus';
import { Text } from '../../components/Text';

export function PayoutCard({ payout, children }: { payout: Payout; children?: ReactNode }) {
  return (
    <Card>
      <PayoutStatus payout={payout} />
      <Text variant="strong" numberOfLines={2}>
        {payout.title}
      </Text>
      {payout.state !== 'void' && <PayoutLines sums={payout} />}
      {children}
    </Card>
  );
}
