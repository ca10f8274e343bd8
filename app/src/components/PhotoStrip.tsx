import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '../i18n';
import { radius, space } from '../theme';
import { Photo } from './Photo';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Small photos, each of which opens on the whole screen. It draws nothing without any. */
export function PhotoStrip({
  photoKeys,
  captionOf,
}: Pick<PhotoViewerProps, 'photoKeys' | 'captionOf'>) {
  const t = useText(commonText);
  const [opened, setOpened] = useState<number | null>(null);
  if (photoKeys.length === 0) return null;

  return (
    <View style={styles.strip}>
      {photoKeys.map((key, index) => {
        const caption = captionOf?.(key);
        const label = caption ?? t('photoOf', { position: index + 1, total: photoKeys.length });
        return (
          <Touchable
            key={index}
            aria-label={label}
            onPress={() => setOpened(index)}
            style={styles.thumbnail}
          >
            <Photo mediaKey={key} ratio={1} rounded={radius.field} />
            {caption ? (
              <Text variant="caption" tone="soft" center>
                {caption}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
      <PhotoViewer
        photoKeys={photoKeys}
        captionOf={captionOf}
        index={opened}
        onClose={() => setOpened(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  thumbnail: { gap: space.xs, width: 80 },
});
