import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { FontDisplay } from 'expo-font';

export const latinFonts = {
  PlusJakartaSans: { uri: PlusJakartaSans_700Bold, display: FontDisplay.SWAP },
  IBMPlexMono: { uri: IBMPlexMono_500Medium, display: FontDisplay.SWAP },
};
