import type { Work } from '../../workers/jobs';
import { forgetMemberJob } from './deletion';
import { formerAccountSweep } from './formerAccountExpiry';

export const accountWork: Work = { jobs: [forgetMemberJob], hourly: [formerAccountSweep] };
