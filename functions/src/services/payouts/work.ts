import type { Work } from '../../workers/jobs';

export const payoutWork: Work = {};
