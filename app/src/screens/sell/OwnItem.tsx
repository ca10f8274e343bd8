import type { Item } from '@danchu/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { itemById } from '../../api/queries/items';
import { EmptyState } from '../../components/EmptyState';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { useText } from '../../i18n';
import { listingText } from '../../i18n/text/listings';
import { useMyId } from '../../session';
import { useGo } from '../../shell/go';
import { SellerGate } from './SellerGate';

interface Props {
  title: string;
  itemId: string;
  children: (item: Item) => ReactNode;
}

/** Stands in for a screen about the member's own item, until the item is known to be theirs. */
export function OwnItem({ title, itemId, children }: Props) {
  const t = useText(listingText);
  const go = useGo();
  const myId = useMyId();
  const item = useRead(itemById(itemId));
  if (item.data?.sellerId === myId)
    return <SellerGate title={title}>{children(item.data)}</SellerGate>;

  return (
    <Screen title={title} width="form">
      <ReadView read={item}>
        {() => (
          <EmptyState
            icon={Lock}
            title={t('notYours')}
            body={t('notYoursBody')}
            action={{ label: t('viewItem'), onPress: () => go.replace('Item', { itemId }) }}
          />
        )}
      </ReadView>
    </Screen>
  );
}
