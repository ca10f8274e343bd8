import type { bankActions, moneyAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { reconcile } from '../services/payments/reconcile';
import { saveBankAccount } from '../services/payouts/bankAccount';
import { releasePayouts, retryPayout } from '../services/payouts/batch';

export const bankRoutes: Routes<'account', keyof typeof bankActions> = { saveBankAccount };

export const moneyAdminRoutes: Routes<'admin', keyof typeof moneyAdminActions> = {
  releasePayouts,
  retryPayout,
  reconcile,
};
