import { action, noInput, returns } from '../calls/action';

export type AccountRefusal = never;

export const accountActions = {
  serverTime: action({ access: 'anyone', input: noInput, result: returns<{ readAt: Date }>() }),
};
