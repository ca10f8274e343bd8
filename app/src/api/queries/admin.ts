import { CALENDAR_ID, FAILURES_BEFORE_ALERT } from '@danchu/domain';
import { countOf, documentOf, queryOf } from '../descriptions';

/** A badge reads "99+" beyond this, so counting further would only cost. */
const limit = 100;

const keepsFailing = [['failures', '>=', FAILURES_BEFORE_ALERT]] as const;
const unsentPrize = [
  ['kind', '==', 'prize'],
  ['state', '==', 'paid'],
] as const;

/** How much waits in each of the operator's queues. */
export const waiting = {
  disputes: countOf('disputes', { where: [['state', '==', 'open']], limit }),
  payouts: countOf('payouts', { where: [['state', 'in', ['failed', 'held']]], limit }),
  differences: countOf('reconciliations', { where: [['differenceCount', '>', 0]], limit }),
  applications: countOf('influencerApplications', { where: [['state', '==', 'pending']], limit }),
  reports: countOf('reportCases', { where: [['state', '==', 'open']], limit }),
  suspensions: countOf('suspensions', { where: [['state', '==', 'under_review']], limit }),
  draws: countOf('draws', { where: [['state', '==', 'closed']], limit }),
  prizes: countOf('orders', { where: unsentPrize, limit }),
  jobs: countOf('jobs', { where: keepsFailing, limit }),
};

export const unsentPrizes = queryOf('orders', { where: unsentPrize, limit: 20 });

export const failingJobs = queryOf('jobs', {
  where: keepsFailing,
  orderBy: [['failures', 'desc']],
  limit: 20,
});

export const jobById = (id: string) => documentOf('jobs', id);

export const paymentById = (id: string) => documentOf('payments', id);

export const operatorLog = queryOf('operatorLog', { orderBy: [['createdAt', 'desc']], limit: 20 });

export const applicationById = (id: string) => documentOf('influencerApplications', id);

export const caseById = (id: string) => documentOf('reportCases', id);

export const reconciliations = queryOf('reconciliations', {
  orderBy: [['day', 'desc']],
  limit: 20,
});

export const reconciliationOf = (day: string) => documentOf('reconciliations', day);

export const holidayCalendar = documentOf('calendars', CALENDAR_ID);
