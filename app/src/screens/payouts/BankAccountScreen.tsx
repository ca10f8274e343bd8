import { BANK_CODES, bankActions, BANKS } from '@danchu/domain';
import { call } from '../../api';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { StatusMessage } from '../../components/StatusMessage';
import { showToast } from '../../components/toast';
import { useLocale, useText } from '../../i18n';
import { payoutText } from '../../i18n/text/payouts';
import { useGo } from '../../shell/go';

export function BankAccountScreen() {
  const t = useText(payoutText);
  const go = useGo();
  const locale = useLocale();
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

  return (
    <FormScreen title={t('account')} form={form} submitLabel={t('verify')}>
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
    </FormScreen>
  );
}
