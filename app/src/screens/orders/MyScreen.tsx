import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { useText } from '../../i18n';
import { myText } from '../../i18n/text/my';
import { useMe, useSession } from '../../session';
import { useGo } from '../../shell/go';
import { MyOrders } from './MyOrders';
import { ProfileShortcuts } from './ProfileShortcuts';

export function MyScreen() {
  const t = useText(myText);
  const go = useGo();
  const me = useMe();
  const isKnown = useSession(({ status }) => status !== 'unknown');
  const signIn = { label: t('signIn'), onPress: () => go.to('SignIn') };

  return (
    <Screen
      title={t('title')}
      width="form"
      scroll={!me}
      actions={
        <IconButton icon={Settings} label={t('settings')} onPress={() => go.to('Settings')} />
      }
    >
      {me && <MyOrders userId={me.id} header={<ProfileShortcuts user={me} />} />}
      {!me &&
        (isKnown ? (
          <EmptyState
            icon={UserRound}
            title={t('signedOut')}
            body={t('signedOutBody')}
            action={signIn}
          />
        ) : (
          <Loading />
        ))}
    </Screen>
  );
}
