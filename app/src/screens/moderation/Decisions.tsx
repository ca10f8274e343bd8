import { reasonField } from '@danchu/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Button, type ButtonProps } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { useMember } from '../../session';
import { space } from '../../theme';

const reasonSchema = v.object({ reason: reasonField });

interface DecisionButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  /** What will happen. */
  result: string;
  needsReason?: boolean;
  onDecide: (reason: string) => Promise<unknown>;
}

/** A button that names its outcome, and asks once. */
export function DecisionButton({
  label,
  variant = 'secondary',
  result,
  needsReason = true,
  onDecide,
}: DecisionButtonProps) {
  const t = useText(moderationText);
  const [open, setOpen] = useState(false);
  const sheet = { open, onClose: () => setOpen(false), title: label, danger: variant === 'danger' };

  async function decide({ reason }: { reason: string }) {
    await onDecide(reason);
    setOpen(false);
    showToast(t('decided'));
  }
  const form = useSchemaForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    onSubmit: decide,
  });

  return (
    <>
      <Button label={label} variant={variant} onPress={() => setOpen(true)} style={styles.button} />
      {needsReason ? (
        <FormSheet {...sheet} form={form} submitLabel={label}>
          <Text tone="soft">{result}</Text>
          <TextField
            control={form.control}
            name="reason"
            label={t('reason')}
            hint={t('reasonHint')}
            multiline
          />
        </FormSheet>
      ) : (
        <ConfirmSheet
          {...sheet}
          message={result}
          confirmLabel={label}
          onConfirm={() => decide({ reason: '' })}
        />
      )}
    </>
  );
}

/** A case's buttons, unless the operator is one of its parties. */
export function Decisions({ partyIds, children }: { partyIds: string[]; children: ReactNode }) {
  const t = useText(moderationText);
  const { user } = useMember();
  if (partyIds.includes(user.id)) return <StatusMessage tone="warning" message={t('ownCase')} />;
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 190 },
});
