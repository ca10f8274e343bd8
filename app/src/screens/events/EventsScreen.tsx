import type { Draw } from '@danchu/domain';
import Gift from 'lucide-react-native/icons/gift';
import { usePages, useRead } from '../../api';
import { allDraws, entriesAmong } from '../../api/queries/draws';
import { DrawRow } from '../../components/draws/DrawRow';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { eventText } from '../../i18n/text/events';
import { useMyId } from '../../session';
import { useGo } from '../../shell/go';

const openFirst = (draws: Draw[]) => [
  ...draws.filter(({ state }) => state === 'open').reverse(),
  ...draws.filter(({ state }) => state !== 'open'),
];

export function EventsScreen() {
  const t = useText(eventText);
  const go = useGo();
  const myId = useMyId();
  const draws = usePages(allDraws, { live: true, keep: true });
  const drawIds = draws.data?.map(({ id }) => id) ?? [];
  const hasDraws = drawIds.length > 0;
  const entries = useRead(myId && hasDraws ? entriesAmong(myId, drawIds) : null, { live: true });

  return (
    <Screen title={t('events')} width="form" scroll={false}>
      <PagedList
        pages={draws.status === 'ready' ? { ...draws, data: openFirst(draws.data) } : draws}
        header={hasDraws && <Text tone="soft">{t('intro')}</Text>}
        renderItem={(draw) => (
          <DrawRow
            draw={draw}
            entry={entries.data?.find(({ drawId }) => drawId === draw.id)}
            onPress={() => go.to('Draw', { drawId: draw.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Gift}
            title={t('noDraws')}
            body={t('noDrawsBody')}
            action={{ label: t('browse'), onPress: () => go.to('Search', {}) }}
          />
        }
      />
    </Screen>
  );
}
