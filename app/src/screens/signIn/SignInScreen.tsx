import { useEffect, useState } from 'react';
import { call } from '../../api';
import { Loading } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { currentLocale } from '../../i18n';
import { useSession } from '../../session';
import { takeIntent } from '../../session/useMemberAction';
import { useGo } from '../../shell/go';
import { useIsFocused } from '../../shell/screenContext';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NicknameStep } from './NicknameStep';

function EmailAndCode() {
  const [{ email, resendAt }, setSent] = useState<{ email: string; resendAt?: Date }>({
    email: '',
  });

  async function sendCode(address: string) {
    const sent = await call('account', 'requestCode', { email: address, locale: currentLocale() });
    setSent({ email: address, ...sent });
  }

  if (!resendAt) return <EmailStep email={email} sendCode={sendCode} />;
  return (
    <CodeStep
      email={email}
      resendAt={resendAt}
      sendCode={sendCode}
      onBack={() => setSent({ email })}
    />
  );
}

export function SignInScreen() {
  const go = useGo();
  const status = useSession((session) => session.status);
  const isFocused = useIsFocused();

  useEffect(() => {
    const session = useSession.getState();
    if (session.status !== 'member' || !isFocused) return;
    const intent = takeIntent();
    go.back();
    intent?.(session);
  }, [status, isFocused, go]);

  useEffect(() => () => void takeIntent(), []);

  if (status === 'signed_out') return <EmailAndCode />;
  if (status === 'needs_profile') return <NicknameStep />;
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
