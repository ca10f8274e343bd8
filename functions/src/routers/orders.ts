import type { disputeAdminActions, orderActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { askToCancel, cancel } from '../services/orders/cancel';
import {
  addStatement,
  dispute,
  resolveDispute,
  withdrawDispute,
} from '../services/orders/disputes';
import { reserve } from '../services/orders/reserve';
import { acceptRefund, giveReturnAddress, shipReturn } from '../services/orders/returns';
import { givePrizeAddress, ship } from '../services/orders/shipping';
import { stepHandler } from '../services/orders/steps';
import { checkPayment, pay } from '../services/payments/pay';

export const orderRoutes: Routes<'orders', keyof typeof orderActions> = {
  reserve,
  pay,
  checkPayment,
  cancel,
  askToCancel,
  givePrizeAddress,
  ship,
  markDelivered: stepHandler('deliver'),
  confirm: stepHandler('confirm', 'auto_confirm'),
  dispute,
  addStatement,
  withdrawDispute,
  acceptRefund,
  giveReturnAddress,
  shipReturn,
  receiveReturn: stepHandler('receive_return'),
};

export const disputeAdminRoutes: Routes<'admin', keyof typeof disputeAdminActions> = {
  resolveDispute,
};
