import type { Item } from '@danchu/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { Countdown } from '../../components/Countdown';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { colors, size, space } from '../../theme';
import type { Situation } from './useSituation';

/** What Buy costs, or why it is off and for how long. */
export function BuyNote({ item, situation }: { item: Item; situation: Situation }) {
  const t = useText(itemText);
  const holdEndsAt = item.liveOrder?.holdEndsAt;
  const deadlines: Partial<Record<Situation, Date | null>> = {
    opening: item.opensAt,
    myHold: holdEndsAt,
    justSold: holdEndsAt,
    reserved: holdEndsAt,
  };
  const until = deadlines[situation];

  return (
    <View style={styles.note}>
      {situation === 'active' && <ShieldCheck size={size.smallIcon} color={colors.success} />}
      <Text variant="caption" tone="soft" aria-live="polite" style={styles.words}>
        {t(`note.${situation}`, { totalWon: item.price + item.shippingFee })}
      </Text>
      {until && <Countdown until={until} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: space.xl,
  },
  words: { flexShrink: 1 },
});
