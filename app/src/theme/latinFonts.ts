import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

/** Each value is an asset id on a phone, and a URL on the web. */
export const latinFonts = {
  PlusJakartaSans: PlusJakartaSans_700Bold,
  IBMPlexMono: IBMPlexMono_500Medium,
};
