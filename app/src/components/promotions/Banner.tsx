import type { Promotion } from '@danchu/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, useIsWide } from '../../theme';
import { BrassButton } from '../Logo';
import { Photo } from '../Photo';
import { Text, useHasLargeText, useTextScale } from '../Text';
import { useBenefitText } from './useBenefitText';

export const BANNER_RATIO = 2;
const WORDS_HEIGHT = 156;

/** A banner's shape. It grows past its ratio where the words would not fit. */
export function useBannerFrame() {
  const minHeight = WORDS_HEIGHT * useTextScale();
  return [styles.frame, { minHeight }];
}

/** Fills its frame. The gradient keeps the words legible on any picture. */
export function Banner({ promotion }: { promotion: Promotion }) {
  const { headline, until } = useBenefitText()(promotion);
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();

  return (
    <Photo mediaKey={promotion.bannerKey} rounded={0} style={styles.picture}>
      {!promotion.bannerKey && (
        <View style={styles.emblem}>
          <BrassButton size={88} />
        </View>
      )}
      <LinearGradient
        colors={[colors.text, colors.scrim, hasLargeText ? colors.scrim : colors.scrimClear]}
        locations={[0.1, 0.48, 0.82]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.words, isWide && styles.wideWords, hasLargeText && styles.fullWidth]}>
        <Text variant={isWide ? 'body' : 'caption'} tone="inverse" numberOfLines={2}>
          {promotion.title}
        </Text>
        <Text variant={isWide ? 'title' : 'section'} tone="inverse">
          {headline}
        </Text>
        <Text variant="label" tone="inverse" style={styles.until}>
          {until}
        </Text>
      </View>
    </Photo>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: '100%',
    aspectRatio: BANNER_RATIO,
    overflow: 'hidden',
    borderRadius: radius.cover,
  },
  picture: { flex: 1, justifyContent: 'center', backgroundColor: colors.text },
  emblem: { position: 'absolute', right: '10%' },
  // `minWidth` fits an eight-digit amount on one line.
  words: { width: '47%', minWidth: 168, gap: space.xs, paddingLeft: space.gutter },
  wideWords: { paddingLeft: space.xxl },
  fullWidth: { width: '100%', paddingRight: space.gutter },
  until: { marginTop: space.xs },
});
