import type { User } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { FollowerCount } from '../../components/following/FollowerCount';
import { TileSkeletons } from '../../components/items/TileBlock';
import { SellerCard } from '../../components/sellers/SellerCard';
import { SellerName } from '../../components/sellers/SellerName';
import { VerifiedHandleLink } from '../../components/sellers/VerifiedHandleLink';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { radius, space, useIsWide } from '../../theme';
import { Fit } from './Fit';
import { COVER_SHAPE, Masthead } from './Masthead';
import type { OnEdit } from './useEditor';

interface Props {
  owner: User;
  /** Given only to the owner. */
  onEdit?: OnEdit;
}

export function Introduction({ owner, onEdit }: Props) {
  const isWide = useIsWide();
  return (
    <View style={styles.stack}>
      <Masthead owner={owner} onEdit={onEdit} />
      <View style={isWide ? styles.columns : styles.stack}>
        <View style={[styles.stack, isWide && styles.column]}>
          <Identity owner={owner} />
          <About owner={owner} isMine={onEdit !== undefined} />
        </View>
        <View style={[styles.stack, isWide && styles.column]}>
          <Fit wardrobe={owner.wardrobe} />
          <SellerCard sellerId={owner.id} named={false} />
        </View>
      </View>
    </View>
  );
}

function Identity({ owner }: { owner: User }) {
  return (
    <View style={styles.identity}>
      <SellerName sellerId={owner.id} variant="title" heading={1} numberOfLines={3} />
      {owner.verified && (
        <View style={styles.reach}>
          <VerifiedHandleLink verified={owner.verified} />
          <FollowerCount influencer={owner} variant="control" tone="main" />
        </View>
      )}
    </View>
  );
}

function About({ owner: { bio, wardrobe }, isMine }: { owner: User; isMine: boolean }) {
  const t = useText(wardrobeText);
  if (!bio && wardrobe.styleTags.length === 0)
    return isMine && <Text tone="muted">{t('introduce')}</Text>;
  return (
    <View style={styles.about}>
      {bio ? <Text tone="soft">{bio}</Text> : null}
      <View style={styles.tags}>
        {wardrobe.styleTags.map((tag) => (
          <Text key={tag} variant="control" tone="muted">{`#${tag}`}</Text>
        ))}
      </View>
    </View>
  );
}

export function IntroductionSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton style={[COVER_SHAPE, styles.skeletonCover]} />
      <Skeleton style={styles.skeletonName} />
      <TileSkeletons rows={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  columns: { flexDirection: 'row', gap: space.huge },
  column: { flex: 1 },
  identity: { gap: space.xs },
  reach: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  about: { gap: space.xs, paddingBottom: space.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  skeleton: { gap: space.xl, paddingHorizontal: space.gutter },
  skeletonCover: { borderRadius: radius.cover },
  skeletonName: { width: '45%', height: space.xxl },
});
