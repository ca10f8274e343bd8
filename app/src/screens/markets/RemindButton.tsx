import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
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
  const storedReminder = useRead(myId ? reminderOf(myId, marketId) : null, { live: true }).data;
  const [lastSavedValue, setLastSavedValue] = useState<boolean>();
  const isSet = lastSavedValue ?? Boolean(storedReminder);
  const saveReminder = useAction(
    async (enabled: boolean) => {
      await call('wardrobes', 'setMarketReminder', { marketId, enabled });
      setLastSavedValue(enabled);
      if (enabled) showToast(t('reminderSet'));
    },
    { onError: showError },
  );
  const setReminder = useMemberAction((_member, enabled: boolean) => saveReminder.run(enabled));

  return (
    <Button
      icon={isSet ? BellRing : Bell}
      label={t(isSet ? 'reminding' : 'remind')}
      variant={isSet ? 'secondary' : 'primary'}
      busy={saveReminder.isPending}
      disabled={!isOnline}
      onPress={() => setReminder(!isSet)}
    />
  );
}
