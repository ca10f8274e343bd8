import type { User } from '@danchu/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead, VISIT } from '../../api';
import { mostFollowed } from '../../api/queries/wardrobes';
import { commonText, useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { useAccount, useMyId } from '../../session';
import { useGo } from '../../shell/go';
import { colors, radius, space, useIsWide } from '../../theme';
import { Avatar } from '../Avatar';
import { HorizontalScroller } from '../HorizontalScroller';
import { TileBlock, useTileColumns } from '../items/TileBlock';
import { Section } from '../Section';
import { SellerName } from '../sellers/SellerName';
import { Touchable } from '../Touchable';
import { Cover } from './Cover';
import { FollowButton } from './FollowButton';
import { FollowerCount } from './FollowerCount';

const AVATAR = 56;

/** The most followed influencers whom the member does not follow. It draws nothing without any. */
export function Suggestions() {
  return <SuggestionShelf key={useMyId()} />;
}

function SuggestionShelf() {
  const t = useText(followingText);
  const common = useText(commonText);
  const go = useGo();
  const account = useAccount();
  const isWide = useIsWide();
  const columns = useTileColumns();
  // A card stays once its Follow is tapped, so that the tap can be taken back.
  const [followedBefore] = useState(account?.followedIds ?? []);
  const leftOut = [account?.id, ...followedBefore, ...(account?.blockedIds ?? [])];
  const { data = [] } = useRead(mostFollowed, { keep: true, maxAge: VISIT });
  const cards = data
    .filter(({ id, record }) => !leftOut.includes(id) && !record.suspended)
    .map((influencer) => <SuggestionCard key={influencer.id} influencer={influencer} />);
  if (cards.length === 0) return null;

  return (
    <Section
      large
      title={t('suggestions')}
      caption={t('suggestionsCaption')}
      action={{ label: common('seeAll'), onPress: () => go.to('Directory') }}
    >
      {isWide ? (
        <TileBlock>{cards.slice(0, columns)}</TileBlock>
      ) : (
        <HorizontalScroller>
          {cards.map((card) => (
            <View key={card.key} style={styles.slot}>
              {card}
            </View>
          ))}
        </HorizontalScroller>
      )}
    </Section>
  );
}

function SuggestionCard({ influencer }: { influencer: User }) {
  const go = useGo();
  return (
    <View style={styles.card}>
      <Touchable onPress={() => go.to('Wardrobe', { userId: influencer.id })}>
        <Cover
          mediaKey={influencer.wardrobe.coverKey}
          rounded={0}
          buttonSize={14}
          style={styles.cover}
        />
        <View style={styles.person}>
          <Avatar user={influencer} size={AVATAR} style={styles.avatar} />
          <SellerName sellerId={influencer.id} variant="control" />
          <FollowerCount influencer={influencer} numberOfLines={1} />
        </View>
      </Touchable>
      <FollowButton influencer={influencer} style={styles.follow} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: 152 },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  cover: { aspectRatio: 16 / 9 },
  person: { alignItems: 'center', marginTop: -AVATAR / 2, paddingHorizontal: space.md },
  avatar: { marginBottom: space.xs, borderWidth: 3, borderColor: colors.card },
  follow: { margin: space.md },
});
