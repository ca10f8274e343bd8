import { useText } from '../../i18n';
import { sellText } from '../../i18n/text/sell';
import { NewListing } from './NewListing';
import { SellerGate } from './SellerGate';

export function SellScreen() {
  const title = useText(sellText)('sell');
  return (
    <SellerGate title={title}>
      <NewListing title={title} draftName="new" />
    </SellerGate>
  );
}
