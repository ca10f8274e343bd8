import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonText, useText } from '../../i18n';
import { colors, space } from '../../theme';
import { Carousel } from '../Carousel';
import { IconButton } from '../IconButton';
import { Photo } from '../Photo';
import type { PhotoViewerProps } from '../PhotoViewer';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { Zoomable } from './Zoomable';

export function ViewerPanel({ photoKeys, index: first, onClose, captionOf }: PhotoViewerProps) {
  const t = useText(commonText);
  const [index, setIndex] = useState(first ?? 0);
  const [zoomed, setZoomed] = useState(false);
  const shownKey = photoKeys[index];

  const turnTo = (next: number) => {
    setIndex(next);
    setZoomed(false);
  };

  return (
    <Overlay label={t('photoViewer')} onClose={onClose}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.dark}>
        <View style={styles.bar}>
          <IconButton icon={X} label={t('close')} color={colors.textInverse} onPress={onClose} />
          <Text variant="strong" tone="inverse" center numberOfLines={1} style={styles.fill}>
            {shownKey && captionOf?.(shownKey)}
          </Text>
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            label={t(zoomed ? 'zoomOut' : 'zoomIn')}
            color={colors.textInverse}
            onPress={() => setZoomed(!zoomed)}
          />
        </View>
        <Carousel
          items={photoKeys}
          index={index}
          onChange={turnTo}
          locked={zoomed}
          style={styles.fill}
          renderItem={(key, position) => (
            <Zoomable zoomed={zoomed && position === index} onZoom={setZoomed}>
              <Photo
                mediaKey={key}
                label={t('photoOf', { position: position + 1, total: photoKeys.length })}
                contentFit="contain"
                allowDownscaling={false}
                rounded={0}
                style={styles.dark}
              />
            </Zoomable>
          )}
        />
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dark: { flex: 1, backgroundColor: colors.text },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  fill: { flex: 1 },
});
