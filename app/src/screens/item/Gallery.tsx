import type { Item } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Carousel } from '../../components/Carousel';
import { StatusOnPhoto } from '../../components/items/StatusOnPhoto';
import { Photo } from '../../components/Photo';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { commonText, useText } from '../../i18n';
import { radius, space, useIsWide } from '../../theme';

interface Props {
  item: Item;
  captionOf: (key: string) => string | undefined;
  onOpen: (key: string) => void;
}

/** A little shorter than a tile, so that the title, price and size show under it on a phone. */
const RATIO = 5 / 6;

export function Gallery({ item, captionOf, onOpen }: Props) {
  const t = useText(commonText);
  const { photoKeys, thumbnailKey } = item;

  const renderPhoto = (key: string, index: number) => {
    const caption = captionOf(key);
    return (
      <Touchable
        aria-label={t('photoOf', { position: index + 1, total: photoKeys.length })}
        onPress={() => onOpen(key)}
        style={styles.page}
      >
        {/* The tile has fetched the thumbnail already, so it shows until the full photo arrives. */}
        {index === 0 && thumbnailKey && (
          <Photo mediaKey={thumbnailKey} rounded={0} style={StyleSheet.absoluteFill} />
        )}
        <Photo
          mediaKey={key}
          rounded={0}
          style={[styles.page, index === 0 && thumbnailKey !== null && styles.clear]}
        />
        {caption && <Tag label={caption} tone="onPhoto" style={styles.caption} />}
      </Touchable>
    );
  };

  return (
    <View style={[styles.gallery, useIsWide() && styles.beside]}>
      <Carousel items={photoKeys} renderItem={renderPhoto} ratio={RATIO} />
      <StatusOnPhoto item={item} undimmed />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { alignSelf: 'center', width: '100%', maxWidth: 560, overflow: 'hidden' },
  beside: { flex: 1, alignSelf: 'flex-start', borderRadius: radius.cover },
  page: { flex: 1 },
  clear: { backgroundColor: 'transparent' },
  caption: { position: 'absolute', top: space.md, left: space.md },
});
