import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useText } from '../../i18n';
import { accountText } from '../../i18n/text/account';
import { useSignOut } from '../../session/useSignOut';
import { useGo } from '../../shell/go';

export function Leaving() {
  const t = useText(accountText);
  const go = useGo();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card rows>
      <ListRow icon={LogOut} title={t('signOut')} onPress={() => setIsAsking(true)} />
      <ListRow
        icon={UserRoundX}
        title={t('deleteAccount')}
        danger
        onPress={() => go.to('DeleteAccount')}
      />
      <ConfirmSheet
        open={isAsking}
        title={t('signOutTitle')}
        message={t('signOutBody')}
        confirmLabel={t('signOut')}
        onConfirm={signOut}
        onClose={() => setIsAsking(false)}
      />
    </Card>
  );
}
