import type { Job } from '@danchu/domain';

/** The server's kinds of job, grouped by what an operator would call them. The rest is upkeep. */
const TASKS = [
  ['payment', ['watch_payment']],
  ['refund', ['refund']],
  ['payout', ['start_payout', 'transfer', 'resume_payouts']],
  ['deadline', ['order_deadline', 'eraseOrderAddresses']],
  ['parcel', ['track_parcel']],
  ['reconcile', ['reconcile']],
  [
    'notice',
    [
      'deliver',
      'deliverToGroup',
      'retryMail',
      'announceItem',
      'announceMarket',
      'announceDrawResult',
      'remindOfMarket',
      'tellMarketChange',
      'tellHoldLapsed',
    ],
  ],
  ['standing', ['standingItems', 'standingOrders', 'standingPayouts', 'marketStanding']],
  ['account', ['forgetMember', 'expireFormerAccount']],
  ['photos', ['removePhotos', 'scheduleDepartedPhotos']],
  ['draw', ['resumeDraw']],
] as const;

export const taskOf = ({ kind }: Pick<Job, 'kind'>) =>
  TASKS.find(([, kinds]) => kinds.some((one) => one === kind))?.[0] ?? 'upkeep';

/** What leads from a job to its order. A payout has its order's id. */
export function subjectOf(job: Job): { orderId?: string; paymentId?: string } {
  const { id, payoutId, paymentId }: { id?: string; payoutId?: string; paymentId?: string } =
    job.payload;
  const isOnOrder = ['payout', 'deadline', 'parcel'].includes(taskOf(job));
  return isOnOrder ? { orderId: payoutId ?? id } : { paymentId };
}
