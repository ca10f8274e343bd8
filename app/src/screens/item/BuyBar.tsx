import type { Item } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LikeButton } from '../../components/items/LikeButton';
import { JustSoldSheet } from '../../components/markets/JustSoldSheet';
import { useBuy } from '../../components/orders/useBuy';
import { useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { useGo } from '../../shell/go';
import { space, useIsWide } from '../../theme';
import { BuyNote } from './BuyNote';
import { useSituation } from './useSituation';

export function BuyBar({ item }: { item: Item }) {
  const t = useText(itemText);
  const go = useGo();
  const isWide = useIsWide();
  const { buy, pendingItemId, missed, dismiss } = useBuy();
  const isBuying = pendingItemId === item.id;
  const situation = useSituation(item, { isBuying, isToldOfMiss: missed !== null });
  const orderId = item.liveOrder?.id;
  const isMySale = situation === 'bought' || (situation === 'own' && item.state === 'sold');

  return (
    <View style={[styles.bar, isWide && styles.wideBar]}>
      <BuyNote item={item} situation={situation} />
      <View style={[styles.buttons, isWide && styles.wideButtons]}>
        {situation !== 'own' && <LikeButton item={item} variant="outlined" />}
        {isMySale && orderId ? (
          <Button
            variant="dark"
            label={t('viewOrder')}
            onPress={() => go.to('Order', { orderId })}
          />
        ) : (
          situation === 'own' && (
            <Button
              variant="dark"
              label={t('editListing')}
              onPress={() => go.to('EditItem', { itemId: item.id })}
              style={styles.main}
            />
          )
        )}
        {situation === 'myHold' && orderId ? (
          <Button
            label={t('continuePayment')}
            onPress={() => go.to('Checkout', { orderId })}
            style={styles.main}
          />
        ) : (
          <Button
            label={t('buy')}
            disabled={situation !== 'active'}
            busy={isBuying}
            onPress={() => buy(item)}
            style={styles.main}
          />
        )}
      </View>
      <JustSoldSheet item={missed} onClose={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, marginTop: -space.xs },
  wideBar: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.xl, marginTop: 0 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wideButtons: { width: 360 },
  main: { flexGrow: 1, flexShrink: 1 },
});
