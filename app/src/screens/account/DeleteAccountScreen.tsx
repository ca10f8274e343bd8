import { Refusal } from '@danchu/domain';
import Archive from 'lucide-react-native/icons/archive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { call, useAction, useOnline } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorMessage } from '../../components/ErrorMessage';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { accountText } from '../../i18n/text/account';
import { useMember } from '../../session';
import { useSignOut } from '../../session/useSignOut';
import { useGo } from '../../shell/go';

/** The way to whatever has to end before the account can go. */
function WayForward({ error }: { error: Error | null }) {
  const t = useText(accountText);
  const go = useGo();
  const code = error instanceof Refusal ? error.code : null;
  if (code === 'deletion_with_open_order')
    return <Button label={t('seeOrders')} variant="secondary" onPress={() => go.to('My')} />;
  if (code === 'deletion_with_unsent_payout')
    return <Button label={t('seePayouts')} variant="secondary" onPress={() => go.to('Payouts')} />;
  return null;
}

export function DeleteAccountScreen() {
  const t = useText(accountText);
  const { email } = useMember().account;
  const isOnline = useOnline();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useAction(async () => {
    await call('account', 'deleteAccount', {});
    await signOut();
    showToast(t('deleted'));
  });

  return (
    <Screen
      title={t('deleteAccount')}
      width="form"
      footer={
        <>
          <ErrorMessage error={deletion.error} />
          <WayForward error={deletion.error} />
          <Button
            label={t('deleteAccount')}
            variant="danger"
            disabled={!isOnline}
            onPress={() => setIsAsking(true)}
          />
        </>
      }
    >
      <Text variant="section" heading={2}>
        {t('deleteHeadline')}
      </Text>
      <Card rows>
        <ListRow icon={Trash} title={t('goes')} caption={t('goesBody')} />
        <ListRow icon={Archive} title={t('stays')} caption={t('staysBody')} />
        <ListRow icon={RotateCcw} title={t('rejoining')} caption={t('rejoiningBody')} />
        <ListRow icon={Hourglass} title={t('blockers')} caption={t('blockersBody')} />
      </Card>
      <ConfirmSheet
        open={isAsking}
        danger
        title={t('deleteTitle')}
        message={t('deleteBody', { email })}
        confirmLabel={t('deleteConfirm')}
        onConfirm={deletion.run}
        onClose={() => setIsAsking(false)}
      />
    </Screen>
  );
}
