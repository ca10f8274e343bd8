import type { Market } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Cover } from '../../components/following/Cover';
import { FollowButton } from '../../components/following/FollowButton';
import { FollowerCount } from '../../components/following/FollowerCount';
import { OpeningAndSize, PhaseTag } from '../../components/markets/MarketFacts';
import { SellerName } from '../../components/sellers/SellerName';
import { useSeller } from '../../components/sellers/useSeller';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useGo } from '../../shell/go';
import { radius, size, space, useIsWide } from '../../theme';

export function MarketHeader({ market }: { market: Market }) {
  const isWide = useIsWide();
  return (
    <View style={isWide ? styles.sideBySide : styles.stacked}>
      <View style={isWide && styles.fill}>
        <Cover
          mediaKey={market.coverKey}
          rounded={radius.cover}
          buttonSize={36}
          style={styles.cover}
        >
          <PhaseTag market={market} onCover />
        </Cover>
      </View>
      <View style={[styles.words, isWide && styles.fill]}>
        <View style={styles.heading}>
          <Text variant="title" heading={2}>
            {market.title}
          </Text>
          <OpeningAndSize market={market} variant="control" />
        </View>
        <Host sellerId={market.sellerId} />
        {market.note ? <Text tone="soft">{market.note}</Text> : null}
      </View>
    </View>
  );
}

function Host({ sellerId }: { sellerId: string }) {
  const go = useGo();
  const seller = useSeller(sellerId);
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => go.to('Wardrobe', { userId: sellerId })}
        style={[styles.row, styles.fill]}
      >
        <Avatar user={seller} size={size.touch} />
        <View style={styles.fill}>
          <SellerName sellerId={sellerId} />
          {seller && <FollowerCount influencer={seller} />}
        </View>
      </Touchable>
      <FollowButton influencer={seller} inline />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.lg },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxl,
    marginBottom: space.sm,
  },
  fill: { flex: 1 },
  cover: { aspectRatio: 16 / 9 },
  words: { gap: space.md },
  heading: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
