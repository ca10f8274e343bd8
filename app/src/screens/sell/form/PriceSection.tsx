import { StyleSheet, View } from 'react-native';
import { WonField } from '../../../components/forms/WonField';
import { Section } from '../../../components/Section';
import { useHasLargeText } from '../../../components/Text';
import { useText } from '../../../i18n';
import { sellText } from '../../../i18n/text/sell';
import { space } from '../../../theme';
import { Proceeds } from './Proceeds';
import type { SectionProps } from './values';

export function PriceSection({ control }: SectionProps) {
  const t = useText(sellText);
  const isRow = !useHasLargeText();
  return (
    <Section title={t('pricing')} caption={t('fixedPrice')}>
      <View style={[styles.amounts, isRow && styles.row]}>
        <WonField control={control} name="price" label={t('price')} style={isRow && styles.price} />
        <WonField
          control={control}
          name="shippingFee"
          label={t('shippingFee')}
          hint={t('shippingHint')}
          style={isRow && styles.shipping}
        />
      </View>
      <Proceeds control={control} />
    </Section>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: space.md },
  row: { flexDirection: 'row' },
  price: { flex: 4 },
  shipping: { flex: 3 },
});
