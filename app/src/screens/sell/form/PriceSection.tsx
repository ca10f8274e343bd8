import { StyleSheet, View } from 'react-native';
import { WonField } from '../../../components/forms/WonField';
import { Section } from '../../../components/Section';
import { useText } from '../../../i18n';
import { sellText } from '../../../i18n/text/sell';
import { space } from '../../../theme';
import { Proceeds } from './Proceeds';
import type { SectionProps } from './values';

export function PriceSection({ control }: SectionProps) {
  const t = useText(sellText);
  return (
    <Section title={t('pricing')} caption={t('fixedPrice')}>
      <View style={styles.amounts}>
        <WonField control={control} name="price" label={t('price')} style={styles.price} />
        <WonField
          control={control}
          name="shippingFee"
          label={t('shippingFee')}
          hint={t('shippingHint')}
          style={styles.shipping}
        />
      </View>
      <Proceeds control={control} />
    </Section>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', gap: space.md },
  price: { flex: 4 },
  shipping: { flex: 3 },
});
