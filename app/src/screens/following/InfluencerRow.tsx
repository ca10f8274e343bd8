import type { User } from '@danchu/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { FollowButton } from '../../components/following/FollowButton';
import { SellerName } from '../../components/sellers/SellerName';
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
  return (
    <View style={styles.row}>
      <Touchable onPress={() => go.to('Wardrobe', { userId: influencer.id })} style={styles.person}>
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
  words: { flex: 1, marginRight: space.xs },
});
