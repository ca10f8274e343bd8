export const PROJECT_ID = 'demo-danchu';
/** The emulators take any key. */
export const API_KEY = 'demo-key';
export const LOOPBACK = '127.0.0.1';
export const DEV_APP_PORT = 8081;

/** Every port keeps its distance from the app's, so one web build finds a stack on any ports. */
export function portsAround(app: number) {
  const shift = app - DEV_APP_PORT;
  return {
    app,
    auth: 9099 + shift,
    firestore: 8080 + shift,
    functions: 5001 + shift,
    standIns: 8790 + shift,
    smtp: 8791 + shift,
    hub: 8792 + shift,
    logging: 8793 + shift,
    firestoreSocket: 8794 + shift,
    eventarc: 8795 + shift,
    tasks: 8796 + shift,
  };
}

export type Ports = ReturnType<typeof portsAround>;

export const urlOf = (port: number, host = LOOPBACK) => `http://${host}:${port}`;
