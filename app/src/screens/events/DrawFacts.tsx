import { entrantsSeenWith, type Draw } from '@danchu/domain';
import { Card } from '../../components/Card';
import { Countdown } from '../../components/Countdown';
import { useDrawState } from '../../components/draws/useDrawState';
import { FactRow } from '../../components/FactRow';
import { useFormat, useText } from '../../i18n';
import { drawText } from '../../i18n/text/draws';
import { eventText } from '../../i18n/text/events';
import { useMyEntry } from './useMyEntry';

export function DrawFacts({ draw }: { draw: Draw }) {
  const t = useText(eventText);
  const word = useText(drawText);
  const format = useFormat();
  const state = useDrawState(draw);
  const entry = useMyEntry(draw.id).data;
  return (
    <Card>
      {state === 'scheduled' && (
        <FactRow strong label={t('opensIn')} value={<Countdown until={draw.opensAt} />} />
      )}
      {state === 'open' && (
        <FactRow
          strong
          label={t('closesIn')}
          value={<Countdown until={draw.closesAt} tone="amber" />}
        />
      )}
      <FactRow label={word('entrantCount')} value={format.number(entrantsSeenWith(entry, draw))} />
      <FactRow label={word('winnersCount')} value={draw.winnersCount} />
      <FactRow label={word('opens')} value={format.dateTime(draw.opensAt)} />
      <FactRow label={word('closes')} value={format.dateTime(draw.closesAt)} />
    </Card>
  );
}
