import { portsAround } from '@danchu/dev/src/addresses';

/** Set `DANCHU_STACK_AT` to a running stack's app port, and the tests use it and start none. */
export const runningStackAt = Number(process.env.DANCHU_STACK_AT) || null;

/** Firestore and Auth, for the rules and backend tests. */
export const emulatorPorts = portsAround(runningStackAt ?? 16081);
export const browserPorts = portsAround(runningStackAt ?? 18081);
/** The product's own entries, with no stand-ins. */
export const productPorts = portsAround(18181);
