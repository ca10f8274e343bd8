import { TZDateMini } from '@date-fns/tz/date/mini';
import { formatISO } from 'date-fns/formatISO';

export const SEOUL = 'Asia/Seoul';

/** A calendar day in Seoul, as `YYYY-MM-DD`. */
export type Day = string;

/** The same instant, with getters and date-fns maths in Seoul time. */
export const inSeoul = (time: Date): Date => new TZDateMini(time, SEOUL);

export const dayOf = (time: Date): Day => formatISO(inSeoul(time), { representation: 'date' });

export const startOf = (day: Day): Date => new Date(`${day}T00:00:00+09:00`);
