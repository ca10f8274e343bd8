import Bell from 'lucide-react-native/icons/bell';
import { call, useAction, useOnline, useRead } from '../../api';
import { holdWatchOf } from '../../api/queries/markets';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { useMemberAction, useMyId } from '../../session';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { StatusMessage } from '../StatusMessage';

/** For an item that someone else holds: asks to be told if they do not pay. */
export function WatchHold({ itemId }: { itemId: string }) {
  const t = useText(marketCardText);
  const myId = useMyId();
  const isOnline = useOnline();
  const stored = useRead(myId ? holdWatchOf(myId, itemId) : null, { live: true });
  const watch = useAction(() => call('wardrobes', 'watchHold', { itemId }));
  const ask = useMemberAction(() => watch.run());
  if (stored.data || watch.hasSucceeded)
    return <StatusMessage tone="success" message={t('watching')} />;
  return (
    <>
      <ErrorMessage error={watch.error} />
      <Button
        icon={Bell}
        label={t('watch')}
        busy={watch.isPending}
        disabled={!isOnline}
        onPress={ask}
      />
    </>
  );
}
