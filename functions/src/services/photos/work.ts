import type { Work } from '../../workers/jobs';
import { departedPhotosSweep, removePhotosJob } from './removal';

export const photoWork: Work = { jobs: [removePhotosJob], hourly: [departedPhotosSweep] };
