import type { Work } from '../../workers/jobs';
import { deliveryJob, mailRetryJob } from './delivery';
import { groupDeliveryJob } from './groupDelivery';

export const notificationWork: Work = { jobs: [deliveryJob, groupDeliveryJob, mailRetryJob] };
