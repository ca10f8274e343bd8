import { coverKeyOf, type Listing } from '@danchu/domain';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import { layout, radius, space } from '../../theme';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  /** An item, an order's copy of one, or a prize, which has no brand, size or price. */
  listing: Pick<Listing, 'title' | 'photoKeys' | 'thumbnailKey'> & Partial<Listing>;
  onPress?: () => void;
  /** A control of its own, beside what `onPress` covers. */
  trailing?: ReactNode;
  /** Under the price: a tag or a line of text. */
  children?: ReactNode;
}

export function ItemRow({ listing, onPress, trailing, children }: Props) {
  const format = useFormat();
  const label = [listing.brand, listing.size].filter(Boolean).join(' · ');
  const content = (
    <>
      <Photo
        mediaKey={coverKeyOf(listing)}
        fallbackIcon={Gift}
        ratio={layout.tileRatio}
        rounded={radius.chip}
        style={styles.photo}
      />
      <View style={styles.words}>
        {label ? (
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {label}
          </Text>
        ) : null}
        <Text numberOfLines={2}>{listing.title}</Text>
        {listing.price !== undefined && <Text variant="strong">{format.won(listing.price)}</Text>}
        {children ? <View style={styles.status}>{children}</View> : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.row, styles.words]}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 66 },
  words: { flex: 1 },
  status: { marginTop: space.xs },
});
