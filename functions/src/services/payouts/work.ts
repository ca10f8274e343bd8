import type { Work } from '../../workers/jobs';
import { resumePayoutsJob } from './bankAccount';
import { payoutSweep } from './batch';
import { transferJob } from './transfer';

export const payoutWork: Work = {
  jobs: [transferJob, resumePayoutsJob],
  everyMinute: [payoutSweep],
};
