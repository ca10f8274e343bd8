import type { Work } from '../../workers/jobs';

export const promotionWork: Work = {};
