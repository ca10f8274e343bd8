import type { Draw } from '@danchu/domain';
import Check from 'lucide-react-native/icons/check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { call, useAction, useOnline } from '../../api';
import { Button } from '../../components/Button';
import { useDrawState } from '../../components/draws/useDrawState';
import { ErrorMessage } from '../../components/ErrorMessage';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { drawText } from '../../i18n/text/draws';
import { eventText } from '../../i18n/text/events';
import { useMe, useMemberAction } from '../../session';
import { useGo } from '../../shell/go';
import { useMyEntry } from './useMyEntry';

/** The member's part in a draw: Enter, then "Entered", then won or lost. */
export function Entry({ draw }: { draw: Draw }) {
  const t = useText(eventText);
  const go = useGo();
  const read = useMyEntry(draw.id);
  const orderId = read.data?.orderId;

  if (orderId) {
    return (
      <>
        <StatusMessage
          tone="success"
          icon={PartyPopper}
          title={t('wonTitle')}
          message={t('wonBody')}
        />
        <Button label={t('seePrize')} onPress={() => go.to('Order', { orderId })} />
      </>
    );
  }
  if (draw.state !== 'drawn') return <EnterButton draw={draw} hasEntered={Boolean(read.data)} />;

  // The device's copy may date from before the draw, and a winner must never read that they lost.
  const hasLost = read.status === 'ready' && read.data !== null && !read.isFromDevice;
  return (
    <>
      {hasLost && <StatusMessage title={t('lostTitle')} message={t('lostBody')} />}
      <Button label={t('otherDraws')} variant="secondary" onPress={() => go.backTo('Events')} />
    </>
  );
}

function EnterButton({ draw, hasEntered }: { draw: Draw; hasEntered: boolean }) {
  const t = useText(eventText);
  const word = useText(drawText);
  const isOnline = useOnline();
  const isOperator = useMe()?.role === 'admin';
  const state = useDrawState(draw);
  const enter = useAction(() => call('events', 'enter', { drawId: draw.id }));
  const onPress = useMemberAction(() => enter.run());

  if (hasEntered || enter.hasSucceeded)
    return <Button label={word('entered')} icon={Check} disabled onPress={onPress} />;
  if (state !== 'open')
    return (
      <Button
        label={t(state === 'scheduled' ? 'notOpenYet' : 'entriesClosed')}
        disabled
        onPress={onPress}
      />
    );
  if (isOperator) return <Button label={t('notForOperators')} disabled onPress={onPress} />;
  return (
    <>
      <ErrorMessage error={enter.error} />
      <Button label={t('enter')} busy={enter.isPending} disabled={!isOnline} onPress={onPress} />
    </>
  );
}
