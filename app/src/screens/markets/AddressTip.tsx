import MapPin from 'lucide-react-native/icons/map-pin';
import { useAddressBook } from '../../components/addresses/useAddressBook';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useGo } from '../../shell/go';

/** Only for a member who would otherwise type an address at Checkout. */
export function AddressTip() {
  const t = useText(marketText);
  const go = useGo();
  if (useAddressBook().data?.length !== 0) return null;
  return (
    <Card rows>
      <ListRow
        icon={MapPin}
        title={t('saveAddress')}
        caption={t('addressTip')}
        onPress={() => go.to('Addresses')}
      />
    </Card>
  );
}
