import { BANKS } from '@danchu/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { usePages, useRead } from '../../api';
import { bankAccountOf, payoutsOf } from '../../api/queries/payouts';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { BankReminder } from '../../components/orders/BankReminder';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { SuspensionNotice } from '../../components/trust/SuspensionNotice';
import { useLocale, useText } from '../../i18n';
import { payoutText } from '../../i18n/text/payouts';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';
import { space } from '../../theme';
import { PayoutCard } from './PayoutCard';

export function PayoutsScreen() {
  const t = useText(payoutText);
  const go = useGo();
  const { user } = useMember();

  return (
    <Screen title={t('title')} width="form" scroll={false}>
      <PagedList
        pages={usePages(payoutsOf(user.id), { live: true, keep: true })}
        gap={space.md}
        header={<CurrentAccount sellerId={user.id} />}
        empty={
          <EmptyState
            icon={Wallet}
            title={t('empty')}
            body={t('emptyBody')}
            action={{ label: t('seeOrders'), variant: 'secondary', onPress: () => go.to('My') }}
          />
        }
        renderItem={(payout) => (
          <Touchable onPress={() => go.to('Order', { orderId: payout.orderId })}>
            <PayoutCard payout={payout} />
          </Touchable>
        )}
      />
    </Screen>
  );
}

function CurrentAccount({ sellerId }: { sellerId: string }) {
  const t = useText(payoutText);
  const go = useGo();
  const locale = useLocale();
  const { data: account } = useRead(bankAccountOf(sellerId), { live: true });

  return (
    <View style={styles.header}>
      <SuspensionNotice />
      <BankReminder sellerId={sellerId} />
      {account && (
        <Card rows>
          <ListRow
            icon={Landmark}
            title={`${BANKS[account.bankCode][locale]} ···· ${account.accountNumberMasked.slice(-4)}`}
            caption={t('verifiedHolder', { name: account.holderName })}
            value={t('change')}
            onPress={() => go.to('BankAccount')}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
