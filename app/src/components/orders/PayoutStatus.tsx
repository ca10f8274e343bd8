import { dayOf, type Day, type Payout } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../api';
import { useFormat, useText } from '../../i18n';
import { payoutText } from '../../i18n/text/payouts';
import { space } from '../../theme';
import { Tag } from '../Tag';
import { Text } from '../Text';

const TONES = {
  scheduled: 'amber',
  sent: 'success',
  failed: 'danger',
  held: 'dark',
  void: 'neutral',
} as const;

function getStage({ state, heldFor, transferId, awaitsAccount, scheduledFor }: Payout, today: Day) {
  if (state === 'held') return heldFor ?? 'dispute';
  if (state !== 'scheduled') return state;
  if (transferId) return 'on_its_way';
  if (awaitsAccount) return 'needs_account';
  // A payout keeps its `scheduledFor` through a hold, a failed transfer or a missing bank account.
  return scheduledFor && scheduledFor < today ? 'overdue' : 'scheduled';
}

/** Where a seller's money is. */
export function PayoutStatus({ payout }: { payout: Payout }) {
  const t = useText(payoutText);
  const format = useFormat();
  const stage = getStage(payout, dayOf(serverNow()));
  const day = payout.sentAt ?? payout.scheduledFor;
  return (
    <View style={styles.status}>
      <Tag label={t(`stage.${stage}`)} tone={TONES[payout.state]} />
      <Text variant="caption" tone="soft" style={styles.about}>
        {stage === 'failed' && `${payout.failure} `}
        {t(`about.${stage}`, { day: day ? format.day(day) : '' })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  about: { flex: 1 },
});
