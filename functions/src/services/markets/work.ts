import type { Work } from '../../workers/jobs';
import { announcementJob, changeOfPlanJob } from './news';
import { reminderJob } from './reminders';
import { marketStandingJob, pastMarketSweep } from './standing';
import { holdLapsedJob } from './watchers';

export const marketWork: Work = {
  jobs: [announcementJob, changeOfPlanJob, reminderJob, holdLapsedJob, marketStandingJob],
  hourly: [pastMarketSweep],
};
