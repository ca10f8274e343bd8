export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** Korea has no daylight saving, so every day is this long. */
export const DAY = 24 * HOUR;

export const after = (time: Date, duration: number): Date => new Date(time.getTime() + duration);
export const before = (time: Date, duration: number): Date => after(time, -duration);
