import type { Work } from '../../workers/jobs';

export const orderWork: Work = {};
