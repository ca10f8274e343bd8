import {
  allowsReturn,
  DISPUTE_REASONS,
  disputeAdminActions,
  sellerGets,
  sideOf,
  type Dispute,
  type Input,
  type Purchase,
} from '@danchu/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { call, useOnline } from '../../api';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { TextField } from '../../components/forms/TextField';
import { useFieldDraft } from '../../components/forms/useFieldDraft';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useAllowedEvents } from '../../components/orders/useOrderTime';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { useMember } from '../../session';

const VERDICTS = [
  { event: 'refund', outcome: 'refund', returnFirst: false },
  { event: 'ask_return', outcome: 'refund', returnFirst: true },
  { event: 'release', outcome: 'release', returnFirst: false },
  { event: 'resume', outcome: 'release', returnFirst: false },
] as const;

export function RulingForm({ order, dispute }: { order: Purchase; dispute: Dispute }) {
  const t = useText(disputeText);
  const online = useOnline();
  const { user } = useMember();
  const allowed = useAllowedEvents(order, 'operator');
  const [decision, setDecision] = useState<Input<'admin', 'resolveDispute'> | null>(null);
  const form = useSchemaForm({
    schema: disputeAdminActions.resolveDispute.input,
    defaultValues: { orderId: order.id, reason: '', upheldReason: dispute.reason },
    onSubmit: (_typed, checked) => setDecision(checked),
  });
  useFieldDraft(form, 'reason', `ruling:${order.id}:${dispute.createdAt.getTime()}`);
  const upheldReason = useWatch({ control: form.control, name: 'upheldReason' }) ?? dispute.reason;
  if (sideOf(order, user)) return <StatusMessage tone="warning" message={t('ownOrder')} />;

  const verdicts = VERDICTS.filter(
    ({ event, returnFirst }) =>
      allowed.includes(event) && (!returnFirst || allowsReturn(upheldReason)),
  );
  const chosen = verdicts.find(
    ({ outcome, returnFirst }) =>
      outcome === decision?.outcome && returnFirst === decision.returnFirst,
  );
  const sums = { totalWon: order.total, payoutWon: sellerGets(order).amount };

  function propose({ outcome, returnFirst }: (typeof VERDICTS)[number]) {
    form.setValue('outcome', outcome);
    form.setValue('returnFirst', returnFirst);
    return form.submit();
  }

  return (
    <Section title={t('decision')}>
      <ChoiceField
        control={form.control}
        name="upheldReason"
        label={t('upheldReason')}
        options={DISPUTE_REASONS}
        labelOf={t}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        multiline
      />
      {verdicts.map((verdict) => (
        <Button
          key={verdict.event}
          label={t(`decide.${verdict.event}`, sums)}
          variant="secondary"
          disabled={!online}
          onPress={() => propose(verdict)}
        />
      ))}
      {decision && chosen && (
        <ConfirmSheet
          open
          title={t('sure')}
          message={t(`result.${chosen.event}`)}
          confirmLabel={t(`decide.${chosen.event}`, sums)}
          onConfirm={() =>
            call('admin', 'resolveDispute', decision).then(() => showToast(t('decided')))
          }
          onClose={() => setDecision(null)}
        >
          {decision.outcome === 'refund' && decision.upheldReason === 'counterfeit' && (
            <StatusMessage tone="warning" message={t('suspends')} />
          )}
        </ConfirmSheet>
      )}
    </Section>
  );
}
