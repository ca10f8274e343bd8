import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ComponentProps } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { photoText } from '../../i18n/text/photos';
import { colors, size, space } from '../../theme';
import { Photo } from '../Photo';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { isPending } from './uploads';
import type { ListedPhoto } from './usePhotoList';

interface Props extends Omit<ComponentProps<typeof Photo>, 'mediaKey'> {
  photo: ListedPhoto;
  position: number;
  onRetry: (photo: ListedPhoto) => void;
}

/** A photo in a form: its progress, its retry, or once it is uploaded its children. */
export function PhotoTile({ photo, position, onRetry, children, ...rest }: Props) {
  const t = useText(photoText);
  const common = useText(commonText);
  const pending = isPending(photo.key);
  return (
    <Photo {...rest} mediaKey={pending ? null : photo.key} localUri={photo.file?.uri}>
      {!pending && children}
      {pending && !photo.failed && (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          <ActivityIndicator aria-hidden color={colors.textInverse} />
          <ProgressBar
            value={photo.progress ?? 0}
            label={t('uploading', { position })}
            tone="amber"
            style={styles.progress}
          />
        </View>
      )}
      {photo.failed && (
        <Touchable
          aria-label={t('retry', { position })}
          onPress={() => onRetry(photo)}
          style={[StyleSheet.absoluteFill, styles.veil]}
        >
          <RotateCw size={size.icon} color={colors.textInverse} />
          <Text variant="captionStrong" tone="inverse" center>
            {common('retry')}
          </Text>
        </Touchable>
      )}
    </Photo>
  );
}

const styles = StyleSheet.create({
  veil: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: colors.scrim,
  },
  progress: { width: '60%' },
});
