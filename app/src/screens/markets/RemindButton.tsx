import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { call, useAction, useOnline, useRead } from '../../api';
import { reminderOf } from '../../api/queries/markets';
import { Button } from '../../components/Button';
import { showError, showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useMemberAction, useMyId } from '../../session';

export function RemindButton({ marketId }: { marketId: string }) {
  const t = useText(marketText);
  const myId = useMyId();
  const isOnline = useOnline();
  const isSet = Boolean(useRead(myId ? reminderOf(myId, marketId) : null, { live: true }).data);
  const change = useAction(
    async (wanted: boolean) => {
      await call('wardrobes', 'setMarketReminder', { marketId, wanted });
      if (wanted) showToast(t('reminderSet'));
    },
    { onError: showError },
  );
  const ask = useMemberAction((_member, wanted: boolean) => change.run(wanted));

  return (
    <Button
      icon={isSet ? BellRing : Bell}
      label={t(isSet ? 'reminding' : 'remind')}
      variant={isSet ? 'secondary' : 'primary'}
      busy={change.isPending}
      disabled={!isOnline}
      onPress={() => ask(!isSet)}
    />
  );
}
