import type { DrawEntry } from '@danchu/domain';
import { useRead } from '../../../api';
import { winnersOf } from '../../../api/queries/draws';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ReadView } from '../../../components/ReadView';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useText } from '../../../i18n';
import { adminDrawText } from '../../../i18n/text/adminDraws';
import { useGo } from '../../../shell/go';
import { useNickname } from '../useNickname';

export function Winners({ drawId }: { drawId: string }) {
  const t = useText(adminDrawText);
  return (
    <Section title={t('winners')}>
      <ReadView read={useRead(winnersOf(drawId))} empty={<Text tone="soft">{t('noWinners')}</Text>}>
        {(entries) => (
          <Card rows>
            {entries.map((entry) => (
              <Winner key={entry.id} entry={entry} />
            ))}
          </Card>
        )}
      </ReadView>
    </Section>
  );
}

function Winner({ entry: { userId, orderId } }: { entry: DrawEntry }) {
  const t = useText(adminDrawText);
  const go = useGo();
  return (
    <ListRow
      title={useNickname(userId)}
      value={t('prizeOrder')}
      onPress={() => orderId && go.to('Order', { orderId })}
    />
  );
}
