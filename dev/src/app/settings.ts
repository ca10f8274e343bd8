import { checkSettings } from '@danchu/app/src/integrations/settings';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { API_KEY, portsAround, PROJECT_ID, urlOf } from '../addresses';

/** The stack is wherever this bundle came from. */
const servedFrom = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const { hostname: host, port } = new URL(`http://${servedFrom}`);
const ports = portsAround(Number(port));

export const standInsUrl = urlOf(ports.standIns, host);

const provider = (name: string) => ({
  clientId: 'danchu-dev',
  authorizationUrl: `${standInsUrl}/providers/${name}/authorize`,
});

export const settings = checkSettings({
  firebase: { apiKey: API_KEY, projectId: PROJECT_ID },
  emulators: {
    host,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
  },
  webUrl: urlOf(ports.app, host),
  termsUrl: `${standInsUrl}/legal/terms`,
  privacyUrl: `${standInsUrl}/legal/privacy`,
  contactEmail: 'help@danchu.test',
  providers: {
    google: { ...provider('google'), tokenUrl: `${standInsUrl}/providers/google/token` },
    apple: provider('apple'),
  },
});
