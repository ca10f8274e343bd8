import { StyleSheet } from 'react-native';
import { faces } from './fonts';

export const typography = StyleSheet.create({
  title: { ...faces.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  section: { ...faces.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { ...faces.bold, fontSize: 18, lineHeight: 25, letterSpacing: -0.2 },
  body: { ...faces.regular, fontSize: 16, lineHeight: 25 },
  strong: { ...faces.semibold, fontSize: 16, lineHeight: 25 },
  caption: { ...faces.regular, fontSize: 13, lineHeight: 19 },
  captionStrong: { ...faces.semibold, fontSize: 13, lineHeight: 19 },
  label: { ...faces.semibold, fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
  /** Chips and small buttons. */
  control: { ...faces.semibold, fontSize: 14, lineHeight: 20 },
  figure: { ...faces.figure, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  mono: { ...faces.mono, fontSize: 15, lineHeight: 22 },
  monoLarge: { ...faces.mono, fontSize: 26, lineHeight: 34 },
});

export type TextVariant = keyof typeof typography;
