import type { Work } from '../../workers/jobs';

export const wardrobeWork: Work = {};
