import { after, HOUR, MINUTE, startOf, type Day } from '@danchu/domain';

const TYPED_TIME = /^([01]?\d|2[0-3])(?:[:. ]?([0-5]\d))?$/;

/** The instant of a typed Seoul time (`20:00`, `2000`, `20`) on a day, or null if it is no time. */
export function seoulTimeOn(day: Day, typed: string): Date | null {
  const [, hours, minutes = 0] = TYPED_TIME.exec(typed.normalize('NFKC').trim()) ?? [];
  if (hours === undefined) return null;
  return after(startOf(day), Number(hours) * HOUR + Number(minutes) * MINUTE);
}
