export * from './colors';
export { useThemeFonts } from './fonts';
export * from './measures';
export * from './motion';
export * from './typography';
