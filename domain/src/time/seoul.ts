import { after, HOUR } from './durations';

export const SEOUL = 'Asia/Seoul';

/** Korea has no daylight saving. A constant avoids `Intl`, which Hermes delegates to the OS. */
const SEOUL_UTC_OFFSET = 9 * HOUR;

/** A calendar day in Seoul, as `YYYY-MM-DD`. */
export type Day = string;

export const dayOf = (time: Date): Day => after(time, SEOUL_UTC_OFFSET).toISOString().slice(0, 10);

export const startOf = (day: Day): Date => new Date(`${day}T00:00:00+09:00`);
