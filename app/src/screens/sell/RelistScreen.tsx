import { idOf } from '@danchu/domain';
import { useRead } from '../../api';
import { itemById } from '../../api/queries/items';
import { EmptyState } from '../../components/EmptyState';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { listingText } from '../../i18n/text/listings';
import { useGo } from '../../shell/go';
import { valuesOf } from './form/values';
import { NewListing } from './NewListing';
import { OwnItem } from './OwnItem';

export function RelistScreen({ itemId }: { itemId: string }) {
  const t = useText(listingText);
  const go = useGo();
  const title = t('listAgain');
  // An item has one copy at most, so that one garment is never on sale twice.
  const copyId = idOf(itemId, 'copy');
  const copy = useRead(itemById(copyId));

  if (copy.data === null) {
    return (
      <OwnItem title={title} itemId={itemId}>
        {(item) => (
          <NewListing
            title={title}
            draftName={copyId}
            itemId={copyId}
            start={valuesOf(item)}
            note={<StatusMessage message={t('copyNote')} />}
          />
        )}
      </OwnItem>
    );
  }
  return (
    <Screen title={title} width="form">
      <ReadView read={copy}>
        {(item) => (
          <EmptyState
            title={t('alreadyRelisted')}
            body={item.title}
            action={{ label: t('viewItem'), onPress: () => go.replace('Item', { itemId: copyId }) }}
          />
        )}
      </ReadView>
    </Screen>
  );
}
