import type { User } from '@danchu/domain';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Cover } from '../../components/following/Cover';
import { FollowButton } from '../../components/following/FollowButton';
import { MuteButton } from '../../components/following/MuteButton';
import { IconButton } from '../../components/IconButton';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { colors, radius, space } from '../../theme';
import type { OnEdit } from './useEditor';

export const COVER_SHAPE = { width: '100%', aspectRatio: 9 / 4, maxHeight: 280 } as const;

const AVATAR = 80;
const OVERLAP = 34;

/** The cover, the portrait over its edge, and the page's one main action. */
export function Masthead({ owner, onEdit }: { owner: User; onEdit?: OnEdit }) {
  const t = useText(wardrobeText);
  const changeButton = (part: 'cover' | 'avatar') =>
    onEdit && (
      <IconButton
        icon={Camera}
        variant="onPhoto"
        label={t(`change.${part}`)}
        onPress={() => onEdit(part)}
        style={styles[`${part}Button`]}
      />
    );

  return (
    <View>
      <Cover
        mediaKey={owner.wardrobe.coverKey}
        rounded={radius.cover}
        buttonSize={28}
        style={COVER_SHAPE}
      >
        {changeButton('cover')}
      </Cover>
      <View style={styles.edge}>
        <View style={styles.portrait}>
          <Avatar user={owner} size={AVATAR} />
          {changeButton('avatar')}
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
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginTop: -OVERLAP },
  portrait: {
    marginLeft: space.md,
    marginRight: 'auto',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  coverButton: { position: 'absolute', top: space.sm, right: space.sm },
  avatarButton: { position: 'absolute', right: -space.sm, bottom: -space.xs },
  action: { flexShrink: 1, minWidth: 112 },
});
