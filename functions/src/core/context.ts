import { Refusal } from '@danchu/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CarrierStatus } from '../integrations/carrierStatus';
import type { Clock } from '../integrations/clock';
import type { Mailer } from '../integrations/mailer';
import type { ServerMediaStore } from '../integrations/mediaStore';
import type { PaymentGateway } from '../integrations/paymentGateway';
import type { PushService } from '../integrations/pushService';
import { Database } from './database';

export interface Log {
  /** Facts are ids and kinds, never what a member typed. */
  error(message: string, facts: Record<string, string | number>): void;
}

/** What an entry point hands in. Without an optional service, only the actions that need it fail. */
export interface Services {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  mailer: Mailer;
  log: Log;
  /** The web app's address, with no slash at the end. Links in mail start with it. */
  webUrl: string;
  /** What else a link back into the app may start with, such as `danchu://`. */
  appLinkPrefixes: string[];
  gateway?: PaymentGateway;
  carriers?: CarrierStatus;
  media?: ServerMediaStore;
  push?: PushService;
}

export interface Context extends Omit<Services, 'firestore'> {
  db: Database;
}

export const createContext = ({ firestore, ...services }: Services): Context => ({
  ...services,
  db: new Database(firestore),
});

export function gatewayOf({ gateway }: Context): PaymentGateway {
  if (!gateway) throw new Refusal('gateway_not_connected');
  return gateway;
}
