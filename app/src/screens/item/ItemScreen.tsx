import { paths } from '@danchu/domain';
import { useRead } from '../../api';
import { itemById } from '../../api/queries/items';
import { sellerById } from '../../api/queries/trust';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/sharing/ShareButton';
import { ReportMenu } from '../../components/trust/ReportMenu';
import { useAccount, useMe } from '../../session';
import { BuyBar } from './BuyBar';
import { ItemDetails } from './ItemDetails';
import { Unavailable } from './Unavailable';

export function ItemScreen({ itemId }: { itemId: string }) {
  const read = useRead(itemById(itemId), { live: true, keep: true });
  const item = read.data;
  const seller = useRead(item ? sellerById(item.sellerId) : null, { keep: true }).data;
  const me = useMe();
  const blockedIds = useAccount()?.blockedIds ?? [];

  const isMine = item?.sellerId === me?.id;
  const isBlocked = item ? blockedIds.includes(item.sellerId) : false;
  // A suspension counts from its first instant, while the seller's items are still being hidden.
  const isWithheld = (isBlocked || seller?.record.suspended) && !isMine && me?.role !== 'admin';
  if (!item || isWithheld) {
    const unavailable = <Unavailable isBlocked={isBlocked} />;
    return (
      <Screen>
        <ReadView read={read} empty={unavailable}>
          {() => unavailable}
        </ReadView>
      </Screen>
    );
  }

  const actions = (
    <>
      {item.listed && <ShareButton path={paths.item(item.id)} title={item.title} />}
      {!isMine && <ReportMenu subject="item" subjectId={item.id} sellerId={item.sellerId} />}
    </>
  );
  return (
    <Screen
      title={item.title}
      heading={null}
      actions={actions}
      padded={false}
      footer={<BuyBar item={item} />}
    >
      <ItemDetails key={item.id} item={item} />
    </Screen>
  );
}
