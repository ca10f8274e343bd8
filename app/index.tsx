import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { checkSettings } from './src/integrations/settings';
import { App } from './src/shell/App';

// Expo fills in each `process.env.EXPO_PUBLIC_…` at build time, so each is spelt out in full.
const googleClientId = Platform.select({
  web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});
const appleClientId = process.env.EXPO_PUBLIC_APPLE_CLIENT_ID;
const onPhones = (setting: string | undefined) => (Platform.OS === 'web' ? undefined : setting);

const google = {
  clientId: googleClientId,
  authorizationUrl: process.env.EXPO_PUBLIC_GOOGLE_AUTHORIZATION_URL,
  tokenUrl: onPhones(process.env.EXPO_PUBLIC_GOOGLE_TOKEN_URL),
  redirectUrl: onPhones(process.env.EXPO_PUBLIC_GOOGLE_PHONE_REDIRECT_URL),
};

const apple = {
  clientId: appleClientId,
  authorizationUrl: process.env.EXPO_PUBLIC_APPLE_AUTHORIZATION_URL,
  relayUrl: process.env.EXPO_PUBLIC_APPLE_RELAY_URL,
};

const emulators = {
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST,
  authPort: Number(process.env.EXPO_PUBLIC_AUTH_EMULATOR_PORT),
  firestorePort: Number(process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT),
  functionsPort: Number(process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT),
};

const settings = checkSettings({
  firebase: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  },
  emulators: emulators.host ? emulators : undefined,
  webUrl: process.env.EXPO_PUBLIC_WEB_URL,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  providers: {
    google: googleClientId ? google : undefined,
    apple: appleClientId ? apple : undefined,
  },
});

registerRootComponent(() => <App settings={settings} />);
