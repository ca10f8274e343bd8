import { accountWork } from '../services/accounts/work';
import { drawWork } from '../services/draws/work';
import { itemWork } from '../services/items/work';
import { marketWork } from '../services/markets/work';
import { notificationWork } from '../services/notifications/work';
import { orderWork } from '../services/orders/work';
import { paymentWork } from '../services/payments/work';
import { payoutWork } from '../services/payouts/work';
import { photoWork } from '../services/photos/work';
import { promotionWork } from '../services/promotions/work';
import { trustWork } from '../services/trust/work';
import { wardrobeWork } from '../services/wardrobes/work';

const work = [
  accountWork,
  itemWork,
  orderWork,
  paymentWork,
  payoutWork,
  notificationWork,
  trustWork,
  wardrobeWork,
  marketWork,
  drawWork,
  promotionWork,
  photoWork,
];

export const minuteSweeps = work.flatMap((part) => part.everyMinute ?? []);
export const hourlySweeps = work.flatMap((part) => part.hourly ?? []);

export const jobKinds = [
  ...work.flatMap((part) => part.jobs ?? []),
  ...[...minuteSweeps, ...hourlySweeps].map((sweep) => sweep.job),
];
