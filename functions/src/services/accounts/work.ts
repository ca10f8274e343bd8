import type { Work } from '../../workers/jobs';

export const accountWork: Work = {};
