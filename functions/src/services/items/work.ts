import type { Work } from '../../workers/jobs';

export const itemWork: Work = {};
