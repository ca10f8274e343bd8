import type { Work } from '../../workers/jobs';

export const paymentWork: Work = {};
