import type { Work } from '../../workers/jobs';
import { groupDeliveryJob } from './groupDelivery';
import { deliveryJob } from './notify';

export const notificationWork: Work = { jobs: [deliveryJob, groupDeliveryJob] };
