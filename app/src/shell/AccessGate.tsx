import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Loading } from '../components/ReadView';
import { Screen } from '../components/Screen';
import { useText } from '../i18n';
import { shellText } from '../i18n/text/shell';
import { useSession } from '../session';
import { useGo } from './go';
import { isTab, routes, type RouteName } from './routes';

function SignInPrompt({ name, isJoining }: { name: RouteName; isJoining: boolean }) {
  const t = useText(shellText);
  const go = useGo();
  const prompt = name === 'Sell' ? 'sellPrompt' : 'membersOnly';
  return (
    <Screen title={isTab(name) ? t(name) : undefined}>
      <EmptyState
        title={t(prompt)}
        body={t(`${prompt}Body`)}
        action={{
          label: t(isJoining ? 'finishJoining' : 'signIn'),
          onPress: () => go.to('SignIn'),
        }}
      />
    </Screen>
  );
}

function NoAccess({ reason }: { reason: 'influencersOnly' | 'operatorsOnly' }) {
  const t = useText(shellText);
  const go = useGo();
  const action =
    reason === 'influencersOnly'
      ? { label: t('applyForBadge'), onPress: () => go.replace('Verification') }
      : { label: t('goHome'), onPress: () => go.to('Home') };
  return (
    <Screen>
      <EmptyState icon={Lock} title={t(reason)} body={t(`${reason}Body`)} action={action} />
    </Screen>
  );
}

/** Spares people a screen that cannot work for them. The rules and the server do the guarding. */
export function AccessGate({ name, children }: { name: RouteName; children: ReactNode }) {
  const { access } = routes[name];
  const status = useSession((session) => session.status);
  const role = useSession((session) => session.user?.role);

  if (access === 'anyone') return children;
  if (status === 'unknown')
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  if (status !== 'member')
    return <SignInPrompt name={name} isJoining={status === 'needs_profile'} />;
  if (access === 'influencer' && role !== 'influencer')
    return <NoAccess reason="influencersOnly" />;
  if (access === 'operator' && role !== 'admin') return <NoAccess reason="operatorsOnly" />;
  return children;
}
