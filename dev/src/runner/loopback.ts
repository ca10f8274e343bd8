import { LOOPBACK, type Ports } from '../addresses';

/** Points firebase-admin, in this process and its children, at a stack's emulators and nowhere else. */
export function pointAtEmulators(ports: Ports) {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  // Google's auth library otherwise looks for the cloud's metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCE_METADATA_HOST = `${LOOPBACK}:${ports.hub}`;
  delete process.env.GCE_METADATA_IP;
  // The Functions emulator sets this, and it overrides the detection setting.
  delete process.env.K_SERVICE;
}
