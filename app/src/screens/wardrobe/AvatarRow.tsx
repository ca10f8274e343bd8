import type { User } from '@danchu/domain';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { FollowButton } from '../../components/following/FollowButton';
import { MuteButton } from '../../components/following/MuteButton';
import { IconButton } from '../../components/IconButton';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { colors, radius, space, useIsWide } from '../../theme';
import type { OnEdit } from './useEditor';

const AVATAR_SIZE = 80;
const COVER_OVERLAP = 34;

/** The owner's avatar and the page's main action. On a phone the avatar overlaps the cover. */
export function AvatarRow({ owner, onEdit }: { owner: User; onEdit?: OnEdit }) {
  const t = useText(wardrobeText);
  const isWide = useIsWide();

  return (
    <View style={[styles.row, !isWide && styles.overlapping]}>
      <View style={styles.avatar}>
        <Avatar user={owner} size={AVATAR_SIZE} />
        {onEdit && (
          <IconButton
            icon={Camera}
            variant="onPhoto"
            label={t('change.avatar')}
            onPress={() => onEdit('avatar')}
            style={styles.changeButton}
          />
        )}
      </View>
      {onEdit ? (
        <Button
          small
          variant="secondary"
          icon={Pencil}
          label={t('edit')}
          onPress={() => onEdit('details')}
          style={styles.action}
        />
      ) : (
        <>
          <MuteButton influencer={owner} variant="outlined" />
          <FollowButton influencer={owner} primary style={styles.action} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  overlapping: { marginTop: -COVER_OVERLAP, paddingLeft: space.md },
  avatar: {
    marginRight: 'auto',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  changeButton: { position: 'absolute', right: -space.sm, bottom: -space.xs },
  action: { flexShrink: 1, minWidth: 112 },
});
