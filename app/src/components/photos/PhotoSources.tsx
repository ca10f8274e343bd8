import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { photoText } from '../../i18n/text/photos';
import { space } from '../../theme';
import { Button } from '../Button';
import type { PhotoList } from './usePhotoList';

interface Props {
  list: PhotoList;
  libraryLabel: string;
  children?: ReactNode;
}

export function PhotoSources({ list, libraryLabel, children }: Props) {
  const t = useText(photoText);
  const look = { variant: 'secondary', small: true, disabled: !list.isConnected } as const;
  return (
    <View style={styles.row}>
      <Button
        {...look}
        icon={ImagePlus}
        label={libraryLabel}
        onPress={() => list.pick('library')}
      />
      <Button {...look} icon={Camera} label={t('camera')} onPress={() => list.pick('camera')} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
