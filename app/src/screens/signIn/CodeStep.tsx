import { MINUTE, SECOND, SIGN_IN_CODE, signInCodeField } from '@danchu/domain';
import { useRef } from 'react';
import * as v from 'valibot';
import { call, useAction, useNow } from '../../api';
import { signInWithToken } from '../../api/auth';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { signInText } from '../../i18n/text/signIn';
import { Step } from './Step';

const schema = v.object({ code: signInCodeField });

function ResendButton({ resendAt, onResend }: { resendAt: Date; onResend: () => Promise<void> }) {
  const t = useText(signInText);
  const seconds = Math.ceil((resendAt.getTime() - useNow().getTime()) / SECOND);
  const resend = useAction(onResend);
  return (
    <>
      <Button
        label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
        variant="quiet"
        disabled={seconds > 0}
        busy={resend.isPending}
        onPress={resend.run}
      />
      <ErrorMessage error={resend.error} />
    </>
  );
}

interface Props {
  email: string;
  resendAt: Date;
  sendCode: (email: string) => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ email, resendAt, sendCode, onBack }: Props) {
  const t = useText(signInText);
  // A code works once, so a second try after a lost connection reuses the token that it bought.
  const token = useRef<string | null>(null);
  const form = useSchemaForm({
    schema,
    defaultValues: { code: '' },
    fieldOf: { code_wrong: 'code', code_expired: 'code', code_tries_used: 'code' },
    async onSubmit({ code }) {
      token.current ??= (await call('account', 'verifyCode', { email, code })).token;
      await signInWithToken(token.current);
    },
  });

  async function resend() {
    await sendCode(email);
    token.current = null;
    form.reset({ code: '' });
    showToast(t('resent'));
  }

  return (
    <Step
      headline={t('codeTitle')}
      body={t('codeSent', { email, length: SIGN_IN_CODE.length })}
      onBack={onBack}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        hint={t('codeHint', { minutes: SIGN_IN_CODE.lifetime / MINUTE })}
        mono
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(typed) => v.is(signInCodeField, typed) && form.submit()}
        onSubmitEditing={form.submit}
      />
      <ErrorMessage error={form.error} />
      <Button label={t('verify')} busy={form.isSubmitting} onPress={form.submit} />
      <ResendButton resendAt={resendAt} onResend={resend} />
    </Step>
  );
}
