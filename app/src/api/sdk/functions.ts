import {
  parseWithDates,
  Refusal,
  REGION,
  SECOND,
  type Area,
  type RefusalCode,
  type RefusalValues,
} from '@danchu/domain';
import type { FirebaseApp } from 'firebase/app';
import {
  connectFunctionsEmulator,
  FunctionsError,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import type { Settings } from '../../integrations/settings';
import { Failure } from '../failure';

const TIMEOUT = 45 * SECOND;

function translateError(error: unknown): Error {
  if (!(error instanceof FunctionsError)) return new Failure('unexpected', error);
  if (error.details) {
    const { code, ...values } = error.details as RefusalValues & { code: RefusalCode };
    return new Refusal(code, values);
  }
  // The SDK reports a lost connection as `internal` too, with the bare code as its message.
  const isServerFault = error.code === 'functions/internal' && error.message !== 'internal';
  return new Failure(isServerFault ? 'unexpected' : 'unreachable', error);
}

export function openFunctions(app: FirebaseApp, emulators: Settings['emulators']) {
  const functions = getFunctions(app, REGION);
  if (emulators) connectFunctionsEmulator(functions, emulators.host, emulators.functionsPort);

  return {
    async send(area: Area, action: string, fields: unknown): Promise<unknown> {
      const callable = httpsCallable(functions, area, { timeout: TIMEOUT });
      // JSON leaves out undefined fields, which the SDK would send as null.
      const request: unknown = JSON.parse(JSON.stringify({ ...Object(fields), action }));
      try {
        return parseWithDates(JSON.stringify((await callable(request)).data));
      } catch (error) {
        throw translateError(error);
      }
    },
  };
}
