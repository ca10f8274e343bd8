import type { Work } from '../../workers/jobs';
import { deadlineSweep } from './deadlines';
import { parcelSweep } from './shipping';

export const orderWork: Work = { everyMinute: [deadlineSweep], hourly: [parcelSweep] };
