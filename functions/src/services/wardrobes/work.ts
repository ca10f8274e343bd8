import type { Work } from '../../workers/jobs';
import { followerRecount } from './followers';
import { newItemJob } from './newItem';

export const wardrobeWork: Work = { jobs: [followerRecount.job, newItemJob] };
