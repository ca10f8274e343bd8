import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/following/Cover';
import { IconButton } from '../../components/IconButton';
import { Skeleton } from '../../components/Skeleton';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { radius, space, useIsWide } from '../../theme';
import type { OnEdit } from './useEditor';

// Without `minWidth`, Yoga narrows the cover to keep its ratio once it reaches `maxHeight`.
export const COVER_SHAPE = {
  width: '100%',
  minWidth: '100%',
  aspectRatio: 9 / 4,
  maxHeight: 280,
} as const;

export function WardrobeCover({ coverKey, onEdit }: { coverKey: string | null; onEdit?: OnEdit }) {
  const t = useText(wardrobeText);
  const isWide = useIsWide();
  const phoneStyle = coverKey ? styles.photo : styles.withoutPhoto;

  return (
    <Cover
      mediaKey={coverKey}
      rounded={radius.cover}
      buttonSize={isWide ? 32 : 22}
      style={isWide ? styles.wide : phoneStyle}
    >
      {onEdit && (
        <IconButton
          icon={Camera}
          variant="onPhoto"
          label={t('change.cover')}
          onPress={() => onEdit('cover')}
          style={styles.changeButton}
        />
      )}
    </Cover>
  );
}

export function WardrobeCoverSkeleton() {
  return <Skeleton style={[useIsWide() ? styles.wide : styles.photo, styles.skeleton]} />;
}

const styles = StyleSheet.create({
  photo: COVER_SHAPE,
  withoutPhoto: { height: 96 },
  wide: { width: '48%', minHeight: 260 },
  changeButton: { position: 'absolute', top: space.sm, right: space.sm },
  skeleton: { borderRadius: radius.cover },
});
