import { hasOrder, type Item } from '@danchu/domain';
import Lock from 'lucide-react-native/icons/lock';
import { call, refresh } from '../../api';
import { FormScreen } from '../../components/forms/FormScreen';
import { ItemRow } from '../../components/items/ItemRow';
import { StatusMessage } from '../../components/StatusMessage';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { listingText } from '../../i18n/text/listings';
import { useGo } from '../../shell/go';
import { DeleteItem } from './DeleteItem';
import { ListingFields } from './form/ListingFields';
import { DescriptionField } from './form/PieceSection';
import { useListingForm } from './form/useListingForm';
import { valuesOf } from './form/values';
import { OwnItem } from './OwnItem';

export function EditItemScreen({ itemId }: { itemId: string }) {
  const t = useText(listingText);
  return (
    <OwnItem title={t('editItem')} itemId={itemId}>
      {/* The key starts the form afresh if the copy that it opened with proves out of date. */}
      {(item) => <EditForm key={JSON.stringify(valuesOf(item))} item={item} />}
    </OwnItem>
  );
}

function EditForm({ item }: { item: Item }) {
  const t = useText(listingText);
  const go = useGo();
  const isLocked = hasOrder(item);

  const form = useListingForm({
    start: valuesOf(item),
    stored: item,
    async onSave(listing) {
      const changes = isLocked ? { description: listing.description } : listing;
      await call('items', 'edit', { itemId: item.id, ...changes });
      void refresh('items');
      showToast(t('changesSaved'));
      go.back();
    },
  });

  return (
    <FormScreen
      title={t('editItem')}
      form={form}
      submitLabel={t('saveChanges')}
      actions={
        !isLocked && <DeleteItem item={item} onDeleting={() => form.reset(form.getValues())} />
      }
    >
      {isLocked ? (
        <>
          <ItemRow listing={item} />
          <StatusMessage icon={Lock} message={t('hasOrder')} />
          <DescriptionField control={form.control} />
        </>
      ) : (
        <ListingFields control={form.control} />
      )}
    </FormScreen>
  );
}
