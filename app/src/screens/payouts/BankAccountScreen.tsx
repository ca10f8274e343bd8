import { BANK_CODES, bankActions, BANKS } from '@danchu/domain';
import { call, useOnline } from '../../api';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { showToast } from '../../components/toast';
import { useLocale, useText } from '../../i18n';
import { payoutText } from '../../i18n/text/payouts';
import { useGo } from '../../shell/go';

export function BankAccountScreen() {
  const t = useText(payoutText);
  const go = useGo();
  const locale = useLocale();
  const online = useOnline();
  const form = useSchemaForm({
    schema: bankActions.saveBankAccount.input,
    defaultValues: { accountNumber: '', holderName: '' },
    fieldOf: { holder_mismatch: 'holderName', bank_account_taken: 'accountNumber' },
    async onSubmit(typed) {
      await call('account', 'saveBankAccount', typed);
      showToast(t('accountSaved'));
      go.back();
    },
  });

  const footer = (
    <>
      <ErrorMessage error={form.error} />
      <Button
        label={t('verify')}
        busy={form.isSubmitting}
        disabled={!online}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title={t('account')} width="form" footer={footer}>
      <SelectField
        control={form.control}
        name="bankCode"
        label={t('bank')}
        options={BANK_CODES}
        labelOf={(code) => BANKS[code][locale]}
      />
      <TextField
        control={form.control}
        name="accountNumber"
        label={t('accountNumber')}
        inputMode="numeric"
        autoComplete="off"
        mono
      />
      <TextField
        control={form.control}
        name="holderName"
        label={t('holder')}
        hint={t('holderHint')}
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
      <StatusMessage message={t('accountNote')} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
