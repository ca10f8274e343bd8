import * as v from 'valibot';
import { action, noInput, returns } from '../calls/action';
import { problem } from '../calls/refusals';
import { choiceField, digitsField, idField, lineField } from '../fields';
import { typedDayField } from '../holidays/typedDay';
import { BANK_CODES } from './banks';

export type MoneyRefusal =
  | 'account_number_length' // 10 to 14 digits
  | 'holder_mismatch'
  | 'bank_account_taken'
  | 'gateway_unavailable'
  | 'not_a_business_day';

export const bankActions = {
  saveBankAccount: action({
    access: 'member',
    rateLimit: { calls: 20, minutes: 60 },
    input: v.object({
      bankCode: choiceField(BANK_CODES),
      accountNumber: v.pipe(digitsField, v.regex(/^\d{10,14}$/, problem('account_number_length'))),
      holderName: lineField({ max: 40 }),
    }),
  }),
};

export const moneyAdminActions = {
  releasePayouts: action({
    access: 'operator',
    input: noInput,
    result: returns<{ released: number }>(),
  }),
  retryPayout: action({ access: 'operator', input: v.object({ orderId: idField }) }),
  reconcile: action({
    access: 'operator',
    input: v.object({ day: typedDayField }),
    result: returns<{ differenceCount: number }>(),
  }),
};
