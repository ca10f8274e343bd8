import type { Work } from '../../workers/jobs';

export const trustWork: Work = {};
