import type { Work } from '../../workers/jobs';
import { forgetMemberJob } from './deletion';

export const accountWork: Work = { jobs: [forgetMemberJob] };
