import type { Work } from '../../workers/jobs';
import { deliveryJob } from './notify';

export const notificationWork: Work = { jobs: [deliveryJob] };
