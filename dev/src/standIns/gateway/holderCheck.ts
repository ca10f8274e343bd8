import { createHmac } from 'node:crypto';
import type { AccountClaim, VerifiedAccount } from '@danchu/functions/integrations/paymentGateway';

/** An account whose number ends so belongs to someone else. Any other passes under any name. */
export const MISMATCH_ENDING = '0404';

export function checkHolder({ bankCode, accountNumber }: AccountClaim): VerifiedAccount | null {
  if (accountNumber.endsWith(MISMATCH_ENDING)) return null;
  const digest = (purpose: string) =>
    createHmac('sha256', purpose).update(`${bankCode}/${accountNumber}`).digest('hex').slice(0, 32);
  return { token: digest('token'), fingerprint: digest('fingerprint') };
}
