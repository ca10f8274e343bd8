import Landmark from 'lucide-react-native/icons/landmark';
import { useRead } from '../../api';
import { bankAccountOf } from '../../api/queries/payouts';
import { useText } from '../../i18n';
import { payoutText } from '../../i18n/text/payouts';
import { useGo } from '../../shell/go';
import { StatusMessage } from '../StatusMessage';

/** Shows only to a seller who has no bank account. */
export function BankReminder({ sellerId }: { sellerId: string }) {
  const t = useText(payoutText);
  const go = useGo();
  const account = useRead(bankAccountOf(sellerId), { live: true });
  if (account.data !== null) return null;

  return (
    <StatusMessage
      tone="amber"
      icon={Landmark}
      title={t('reminder')}
      message={t('reminderBody')}
      action={{ label: t('addAccount'), onPress: () => go.to('BankAccount') }}
    />
  );
}
