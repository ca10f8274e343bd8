import { emailField } from '@danchu/domain';
import * as v from 'valibot';
import { signInWithToken } from '../../api/auth';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useText } from '../../i18n';
import { signInText } from '../../i18n/text/signIn';
import { useServices } from '../../integrations/services';
import { ProviderButtons } from './ProviderButtons';
import { Step } from './Step';

const schema = v.object({ email: emailField });

interface Props {
  email: string;
  sendCode: (email: string) => Promise<void>;
}

export function EmailStep({ email, sendCode }: Props) {
  const t = useText(signInText);
  const { SignInSlot } = useServices();
  const form = useSchemaForm({
    schema,
    defaultValues: { email },
    onSubmit: (_typed, checked) => sendCode(checked.email),
  });

  return (
    <Step headline={t('headline')} body={t('promise')}>
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <ErrorMessage error={form.error} />
      <Button label={t('sendCode')} busy={form.isSubmitting} onPress={form.submit} />
      <ProviderButtons />
      {SignInSlot && <SignInSlot signInWithToken={signInWithToken} />}
    </Step>
  );
}
