import type { Item } from '@danchu/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { call, refresh } from '../../api';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ItemRow } from '../../components/items/ItemRow';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { listingText } from '../../i18n/text/listings';
import { useGo } from '../../shell/go';

interface Props {
  item: Item;
  /** Lets the form stop guarding its edits, so that leaving asks no second question. */
  onDeleting: () => void;
}

export function DeleteItem({ item, onDeleting }: Props) {
  const t = useText(listingText);
  const go = useGo();
  const [asking, setAsking] = useState(false);

  async function remove() {
    onDeleting();
    await call('items', 'remove', { itemId: item.id });
    void refresh('items');
    showToast(t('deleted'));
    if (item.marketId) go.backTo('Market', { marketId: item.marketId });
    else go.backTo('MyListings');
  }

  return (
    <>
      <IconButton icon={Trash} label={t('deleteItem')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('deleteItem')}
        danger
        onConfirm={remove}
        onClose={() => setAsking(false)}
      >
        <ItemRow listing={item} />
      </ConfirmSheet>
    </>
  );
}
