import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { situationText } from '../../i18n/text/orderProgress';
import { space } from '../../theme';
import { Text } from '../Text';
import { OrderDeadline } from './OrderDeadline';
import { OrderTag } from './OrderTag';
import { situationOf, type OrderProps } from './progress';

/** Where an order stands, what happens next, and by when. */
export function Situation({ order, side }: OrderProps) {
  const t = useText(situationText);
  const situation = situationOf(order);
  return (
    <View style={styles.situation}>
      <View style={styles.words}>
        <OrderTag order={order} />
        <Text variant="section" heading={2}>
          {t(situation)}
        </Text>
        <Text tone="soft">{t(`${situation}.${side}`)}</Text>
      </View>
      <OrderDeadline order={order} side={side} />
    </View>
  );
}

const styles = StyleSheet.create({
  situation: { gap: space.lg },
  words: { gap: space.sm, alignItems: 'flex-start' },
});
