import type { Work } from '../../workers/jobs';
import { renewSearchKeys } from '../search/renewKeys';
import { dropLikesJob, likeRecount } from './likes';

export const itemWork: Work = { jobs: [likeRecount.job, dropLikesJob], hourly: [renewSearchKeys] };
