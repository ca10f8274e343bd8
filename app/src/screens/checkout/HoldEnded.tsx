import type { Purchase } from '@danchu/domain';
import { Button } from '../../components/Button';
import { ItemRow } from '../../components/items/ItemRow';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { checkoutText } from '../../i18n/text/checkout';
import { useGo } from '../../shell/go';

const CAUSES = ['decline', 'let_go', 'withdraw_item'] as const;

export function HoldEnded({ order }: { order: Purchase }) {
  const t = useText(checkoutText);
  const go = useGo();
  const ending = order.timeline.at(-1);
  const cause = CAUSES.find((event) => event === ending?.event) ?? 'expire';

  return (
    <Screen
      title={t('title')}
      width="form"
      footer={
        <Button
          label={t('backToItem')}
          onPress={() => go.backTo('Item', { itemId: order.itemId })}
        />
      }
    >
      <StatusMessage
        tone={cause === 'decline' ? 'danger' : 'warning'}
        title={t(`ended.${cause}`)}
        message={ending?.note}
      />
      <Text tone="soft">{t('endedBody')}</Text>
      <ItemRow listing={order.listing} />
    </Screen>
  );
}
