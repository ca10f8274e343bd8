import type { Work } from '../../workers/jobs';
import { couponExpiryJob } from './coupons';

export const promotionWork: Work = { jobs: [couponExpiryJob] };
