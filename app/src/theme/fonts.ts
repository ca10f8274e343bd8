import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import { latinFonts } from './latinFonts';

/** A phone picks a weight by its file, not by `fontWeight`. */
export const faces = {
  regular: { fontFamily: 'Pretendard-Regular' },
  semibold: { fontFamily: 'Pretendard-SemiBold' },
  bold: { fontFamily: 'Pretendard-Bold' },
  figure: { fontFamily: 'PlusJakartaSans' },
  mono: { fontFamily: 'IBMPlexMono' },
} satisfies Record<string, TextStyle>;

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useThemeFonts(): boolean {
  const [loaded, error] = useFonts({
    ...latinFonts,
    'Pretendard-Regular': require('pretendard/dist/public/static/Pretendard-Regular.otf'),
    'Pretendard-SemiBold': require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
    'Pretendard-Bold': require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  });
  return loaded || error !== null;
}
