import type { Work } from '../../workers/jobs';
import { entrantRecount } from './entries';
import { drawLostJob, resumeDrawJob } from './run';
import { drawStateSweep } from './schedule';

export const drawWork: Work = {
  jobs: [entrantRecount.job, resumeDrawJob, drawLostJob],
  everyMinute: [drawStateSweep],
};
