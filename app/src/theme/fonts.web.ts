import './page.css';
import type { TextStyle } from 'react-native';
import { latinFonts } from './latinFonts';

// Pretendard's dynamic subset: the browser fetches only the slices of Hangul that a page shows.
document.head.append(
  Object.assign(document.createElement('link'), {
    rel: 'stylesheet',
    href: '/fonts/pretendard.css',
  }),
);

// Unlike expo-font, `FontFace` downloads a file only when some text uses it.
for (const [family, url] of Object.entries(latinFonts))
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));

const fontFamily = '"Pretendard Variable", system-ui, sans-serif';

export const faces = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
  figure: { fontFamily: `PlusJakartaSans, ${fontFamily}`, fontWeight: '700' },
  mono: { fontFamily: `IBMPlexMono, ${fontFamily}`, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

/** Text shows at once, and each face swaps in as it arrives. */
export const useThemeFonts = (): boolean => true;
