import type { Work } from '../../workers/jobs';
import { reconcileJob } from './reconcile';
import { refundJob } from './refund';
import { watchPaymentJob } from './settle';

export const paymentWork: Work = { jobs: [watchPaymentJob, refundJob, reconcileJob] };
