import type { PostalAddress } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { addressText } from '../../i18n/text/addresses';
import { space } from '../../theme';
import { Tag } from '../Tag';
import { Text } from '../Text';

export const streetOf = ({ postcode, line1, line2 }: PostalAddress): string =>
  [`(${postcode})`, line1, line2].filter(Boolean).join(' ');

export function AddressLines({ address }: { address: PostalAddress & { isDefault?: boolean } }) {
  const t = useText(addressText);
  return (
    <View style={styles.lines}>
      <View style={styles.recipient}>
        <Text variant="strong" selectable style={styles.name}>
          {address.recipient}
        </Text>
        {address.isDefault && <Tag label={t('default')} style={styles.tag} />}
      </View>
      <Text tone="soft" selectable>
        {streetOf(address)}
      </Text>
      <Text variant="caption" tone="soft" selectable>
        {address.phone}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  recipient: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  tag: { alignSelf: 'center' },
});
