import type { Work } from '../../workers/jobs';

export const drawWork: Work = {};
