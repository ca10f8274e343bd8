import { useWindowDimensions } from 'react-native';
import { colors } from './colors';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export const radius = { chip: 10, field: 14, photo: 16, card: 18, cover: 24, pill: 999 } as const;

export const size = { touch: 44, control: 52, icon: 22, smallIcon: 16 } as const;

export const layout = {
  wideFrom: 900,
  sidebar: 240,
  content: 1120,
  form: 720,
  /** A photo's width over its height. */
  tileRatio: 3 / 4,
} as const;

/** For what floats above the page. */
export const floatingShadow = `0 6px 24px ${colors.shadow}`;

export const useIsWide = (): boolean => useWindowDimensions().width >= layout.wideFrom;
