import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';
import { colors, typography, type TextVariant } from '../theme';

const tones = StyleSheet.create({
  main: { color: colors.text },
  soft: { color: colors.textSoft },
  muted: { color: colors.textMuted },
  inverse: { color: colors.textInverse },
  amber: { color: colors.amberText },
  success: { color: colors.success },
  danger: { color: colors.danger },
});

export type TextTone = keyof typeof tones;

/** Text follows the phone's setting up to twice its size, which is what WCAG asks. */
export const MAX_TEXT_SCALE = 2;
/** For text in a bar or grid cell that can neither wrap freely nor scroll. */
export const MAX_BAR_TEXT_SCALE = 1.4;

/** The factor by which body text is enlarged. */
export const useTextScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);

/** True when side-by-side columns of text no longer fit a phone's width. */
export const useHasLargeText = (): boolean => useTextScale() > 1.2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  center?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'main',
  center,
  heading,
  style,
  ...rest
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[typography[variant], tones[tone], center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
