import type { Database } from '@danchu/functions/core/database';
import type { Auth } from 'firebase-admin/auth';
import type { Place } from '../place';
import type { StandIns } from './standIns';

/** What the stand-in server can see and do in its stack. */
export interface Controls {
  place: Place;
  standIns: StandIns;
  auth: Auth;
  db: Database;
  isReady: boolean;
  finishDueWork(): Promise<unknown>;
  /** Erases everything, and seeds again. */
  reset(): Promise<unknown>;
  /** Resolves with the market's path in the app. */
  openMarketSoon(): Promise<string>;
}
