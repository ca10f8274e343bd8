import type { Draw } from '@danchu/domain';
import Gift from 'lucide-react-native/icons/gift';
import { usePages } from '../../api';
import { allDraws } from '../../api/queries/draws';
import { DrawRow } from '../../components/draws/DrawRow';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { eventText } from '../../i18n/text/events';
import { useGo } from '../../shell/go';
import { useMyEntry } from './useMyEntry';

const openFirst = (draws: Draw[]) => [
  ...draws.filter(({ state }) => state === 'open').reverse(),
  ...draws.filter(({ state }) => state !== 'open'),
];

function EventRow({ draw }: { draw: Draw }) {
  const go = useGo();
  const entry = useMyEntry(draw.id).data ?? undefined;
  return <DrawRow draw={draw} entry={entry} onPress={() => go.to('Draw', { drawId: draw.id })} />;
}

export function EventsScreen() {
  const t = useText(eventText);
  const go = useGo();
  const draws = usePages(allDraws, { live: true, keep: true });
  const hasDraws = Boolean(draws.data?.length);

  return (
    <Screen title={t('events')} width="form" scroll={false}>
      <PagedList
        pages={draws.status === 'ready' ? { ...draws, data: openFirst(draws.data) } : draws}
        header={hasDraws && <Text tone="soft">{t('intro')}</Text>}
        renderItem={(draw) => <EventRow draw={draw} />}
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
