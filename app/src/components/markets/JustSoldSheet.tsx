import type { Item } from '@danchu/domain';
import { useRead } from '../../api';
import { itemById } from '../../api/queries/items';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { useGo } from '../../shell/go';
import { Button } from '../Button';
import { ItemRow } from '../items/ItemRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { RestOfWardrobe } from './RestOfWardrobe';
import { WatchHold } from './WatchHold';

interface Props {
  /** The item as it was when Buy was tapped. Null closes the sheet. */
  item: Item | null;
  onClose: () => void;
}

export function JustSoldSheet({ item, onClose }: Props) {
  return item && <MissedItem missed={item} onClose={onClose} />;
}

/** The refusal can arrive before the listener has news of the sale. */
function useStateSince(missed: Item) {
  const { data: latest = missed } = useRead(itemById(missed.id), { live: true });
  if (!latest) return 'hidden';
  return latest.updatedAt > missed.updatedAt ? latest.state : 'reserved';
}

function MissedItem({ missed, onClose }: { missed: Item; onClose: () => void }) {
  const t = useText(marketCardText);
  const go = useGo();
  const state = useStateSince(missed);
  const openWardrobe = () => {
    onClose();
    go.to('Wardrobe', { userId: missed.sellerId });
  };

  return (
    <Sheet
      open
      title={t(state === 'active' ? 'backOnSale' : 'justSold')}
      onClose={onClose}
      footer={
        <>
          {state === 'reserved' && <WatchHold key={missed.id} itemId={missed.id} />}
          {state === 'active' && <Button label={t('backToItem')} onPress={onClose} />}
          <Button variant="secondary" label={t('wardrobe')} onPress={openWardrobe} />
        </>
      }
    >
      <Text tone="soft">{t(`missed.${state}`)}</Text>
      <ItemRow listing={missed} />
      <RestOfWardrobe missed={missed} onOpen={onClose} />
    </Sheet>
  );
}
