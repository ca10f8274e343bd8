import type { Work } from '../../workers/jobs';
import { buyerFiguresJob } from './record';
import { standingJobs } from './standingJobs';

export const trustWork: Work = { jobs: [buyerFiguresJob, ...standingJobs] };
