import type { User } from '@danchu/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { FollowButton } from '../../components/following/FollowButton';
import { SellerName } from '../../components/sellers/SellerName';
import { useHasLargeText } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useGo } from '../../shell/go';
import { space } from '../../theme';

interface Props {
  influencer: User;
  /** Before the follow button. */
  action?: ReactNode;
  /** The lines under the name. */
  children: ReactNode;
}

export function InfluencerRow({ influencer, action, children }: Props) {
  const go = useGo();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, hasLargeText && styles.wrapped]}>
      <Touchable
        onPress={() => go.to('Wardrobe', { userId: influencer.id })}
        style={[styles.person, hasLargeText && styles.fullWidth]}
      >
        <Avatar user={influencer} size={48} />
        <View style={styles.words}>
          <SellerName sellerId={influencer.id} variant="strong" />
          {children}
        </View>
      </Touchable>
      {action}
      <FollowButton influencer={influencer} inline />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fullWidth: { minWidth: '100%' },
  words: { flex: 1, marginRight: space.xs },
});
