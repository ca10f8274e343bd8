import type { Work } from '../../workers/jobs';

export const marketWork: Work = {};
