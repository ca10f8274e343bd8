import { coverKeyOf, type Item } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { StatusOnPhoto } from '../../components/items/StatusOnPhoto';
import { Photo } from '../../components/Photo';
import { Skeleton } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat, useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { useGo } from '../../shell/go';
import { layout, radius, space, typography } from '../../theme';

interface Props {
  /** Undefined while they load. */
  pieces: Item[] | undefined;
  places: number;
  seenAt: Date;
}

export function PieceStrip({ pieces, places, seenAt }: Props) {
  if (pieces?.length === 0) return null;
  return (
    <View style={styles.strip}>
      {Array.from({ length: places }, (_, place) => {
        const piece = pieces?.[place];
        return (
          <View key={place} style={styles.place}>
            {piece && <SmallTile piece={piece} isNew={piece.listedAt > seenAt} />}
            {!pieces && <Skeleton style={styles.skeleton} />}
          </View>
        );
      })}
    </View>
  );
}

function SmallTile({ piece, isNew }: { piece: Item; isNew: boolean }) {
  const t = useText(followingText);
  const format = useFormat();
  const go = useGo();
  return (
    <Touchable onPress={() => go.to('Item', { itemId: piece.id })}>
      <Photo
        mediaKey={coverKeyOf(piece)}
        label={piece.title}
        ratio={layout.tileRatio}
        rounded={radius.field}
        style={styles.photo}
      >
        <StatusOnPhoto item={piece} compact />
        {isNew && <Tag tone="dark" label={t('new')} style={styles.mark} />}
      </Photo>
      <Text variant="caption" tone="soft" numberOfLines={1}>
        {piece.brand}
      </Text>
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {format.won(piece.price)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.sm },
  place: { flex: 1 },
  photo: { marginBottom: space.xs },
  mark: { position: 'absolute', top: 6, left: 6 },
  skeleton: {
    aspectRatio: layout.tileRatio,
    marginBottom: space.xs + 2 * typography.caption.lineHeight,
    borderRadius: radius.field,
  },
});
