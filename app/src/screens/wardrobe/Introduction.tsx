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
import { space, useIsWide } from '../../theme';
import { AvatarRow } from './AvatarRow';
import { Fit } from './Fit';
import type { OnEdit } from './useEditor';
import { WardrobeCover, WardrobeCoverSkeleton } from './WardrobeCover';

interface Props {
  owner: User;
  /** Given only to the owner. */
  onEdit?: OnEdit;
}

/** Compact, so that the first row of items starts above the fold. */
export function Introduction({ owner, onEdit }: Props) {
  const isWide = useIsWide();
  return (
    <View style={isWide && styles.columns}>
      <WardrobeCover coverKey={owner.wardrobe.coverKey} onEdit={onEdit} />
      <View style={[styles.profile, isWide && styles.column]}>
        <AvatarRow owner={owner} onEdit={onEdit} />
        <Identity owner={owner} />
        <About owner={owner} isMine={onEdit !== undefined} />
        <SellerCard sellerId={owner.id} compact />
      </View>
    </View>
  );
}

function Identity({ owner }: { owner: User }) {
  return (
    <View>
      <SellerName sellerId={owner.id} variant="section" heading={1} numberOfLines={3} />
      {owner.verified && (
        <View style={styles.socialRow}>
          <VerifiedHandleLink verified={owner.verified} />
          <FollowerCount influencer={owner} variant="control" tone="main" />
        </View>
      )}
    </View>
  );
}

function About({ owner: { bio, wardrobe }, isMine }: { owner: User; isMine: boolean }) {
  const t = useText(wardrobeText);
  const hashtags = wardrobe.styleTags.map((tag) => `#${tag}`);
  const showsPrompt = isMine && !bio && hashtags.length === 0;

  return (
    <View style={styles.about}>
      {showsPrompt && <Text tone="muted">{t('introduce')}</Text>}
      {bio ? <Text tone="soft">{bio}</Text> : null}
      {hashtags.length > 0 && (
        <View style={styles.tags}>
          {hashtags.map((hashtag) => (
            <Text key={hashtag} variant="caption" tone="muted" style={styles.tag}>
              {hashtag}
            </Text>
          ))}
        </View>
      )}
      <Fit wardrobe={wardrobe} />
    </View>
  );
}

export function IntroductionSkeleton() {
  return (
    <View style={styles.skeleton}>
      <WardrobeCoverSkeleton />
      <Skeleton style={styles.skeletonName} />
      <TileSkeletons rows={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xxl },
  column: { flex: 1, justifyContent: 'center' },
  profile: { gap: space.sm },
  socialRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  about: { gap: space.xs, paddingBottom: space.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  tag: { flexShrink: 1 },
  skeleton: { gap: space.xl, paddingHorizontal: space.gutter },
  skeletonName: { width: '45%', height: space.xxl },
});
