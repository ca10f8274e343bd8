import type { Work } from '../../workers/jobs';
import { addressRetentionSweep } from './addressRetention';
import { forgetMemberJob } from './deletion';
import { formerAccountSweep } from './formerAccountExpiry';

export const accountWork: Work = {
  jobs: [forgetMemberJob],
  hourly: [formerAccountSweep, addressRetentionSweep],
};
