import type { Draw } from '@danchu/domain';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Carousel } from '../../components/Carousel';
import { Photo } from '../../components/Photo';
import { commonText, useText } from '../../i18n';
import { radius } from '../../theme';

export function PrizePhotos({
  draw: { photoKeys },
  style,
}: {
  draw: Draw;
  style?: StyleProp<ViewStyle>;
}) {
  const t = useText(commonText);
  const total = photoKeys.length;
  if (total === 0) return null;
  return (
    <Carousel
      items={photoKeys}
      ratio={1}
      style={[styles.frame, style]}
      renderItem={(key, index) => (
        <Photo
          mediaKey={key}
          label={t('photoOf', { position: index + 1, total })}
          rounded={0}
          style={styles.photo}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.cover },
  photo: { flex: 1 },
});
