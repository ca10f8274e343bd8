import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { photoText } from '../../i18n/text/photos';
import { space } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Photo } from '../Photo';
import { Sheet } from '../Sheet';
import type { PhotoList } from './usePhotoList';

interface Props {
  list: PhotoList;
  photoKey: string;
  hasCover?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** One photo of a form, whole, with the buttons that change its place. */
export function PhotoSheet({
  list: { photos, move },
  photoKey,
  hasCover,
  onClose,
  children,
}: Props) {
  const t = useText(photoText);
  const common = useText(commonText);
  const index = photos.findIndex(({ key }) => key === photoKey);

  return (
    <Sheet
      open
      title={common('photoOf', { position: index + 1, total: photos.length })}
      onClose={onClose}
      footer={<Button label={common('done')} variant="dark" onPress={onClose} />}
    >
      <Photo
        mediaKey={photoKey}
        localUri={photos[index]?.file?.uri}
        contentFit="contain"
        style={styles.preview}
      />
      {photos.length > 1 && (
        <View style={styles.moves}>
          <IconButton
            icon={ArrowLeft}
            variant="outlined"
            label={t('moveEarlier')}
            disabled={index === 0}
            onPress={() => move(photoKey, index - 1)}
          />
          {hasCover && (
            <Button
              label={t('makeCover')}
              variant="secondary"
              small
              disabled={index === 0}
              onPress={() => move(photoKey, 0)}
            />
          )}
          <IconButton
            icon={ArrowRight}
            variant="outlined"
            label={t('moveLater')}
            disabled={index === photos.length - 1}
            onPress={() => move(photoKey, index + 1)}
          />
        </View>
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220 },
  moves: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
