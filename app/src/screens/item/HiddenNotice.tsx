import { canRelist, type Item } from '@danchu/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { useMyId } from '../../session';
import { useGo } from '../../shell/go';

/** For the seller and the operator, who alone can open a hidden item. */
export function HiddenNotice({ item }: { item: Item }) {
  const t = useText(itemText);
  const go = useGo();
  const isMine = useMyId() === item.sellerId;
  if (item.listed) return null;

  const listAgain = { label: t('listAgain'), onPress: () => go.to('Relist', { itemId: item.id }) };
  return (
    <StatusMessage
      tone="warning"
      icon={EyeOff}
      title={t('hiddenTitle')}
      message={item.hiddenFor.map((reason) => t(`hidden.${reason}`)).join(' ')}
      action={isMine && canRelist(item) ? listAgain : undefined}
    />
  );
}
