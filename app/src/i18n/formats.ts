import {
  DAY,
  formatNumber,
  formatWon,
  HOUR,
  MAX_QUERY_LIMIT,
  MINUTE,
  SECOND,
  SEOUL,
  startOf,
  type Day,
  type Locale,
} from '@danchu/domain';
import { useLocale } from './locale';
import { timeText } from './text/time';

/** Korean counts by ten thousands. Hermes has no compact notation to ask. */
const COUNT_UNITS: Record<Locale, [size: number, suffix: string][]> = {
  ko: [
    [100_000_000, '억'],
    [10_000, '만'],
  ],
  en: [
    [1_000_000, 'M'],
    [1_000, 'K'],
  ],
};
const SHORTEN_FROM = 10_000;

const twoDigits = (figure: number): string => String(figure).padStart(2, '0');

const partsOf = (duration: number) => ({
  days: Math.floor(duration / DAY),
  hours: Math.floor((duration % DAY) / HOUR),
  minutes: Math.floor((duration % HOUR) / MINUTE),
  seconds: Math.floor((duration % MINUTE) / SECOND),
});

function formatsIn(locale: Locale) {
  const t = timeText.in[locale];

  const seoul = (options: Intl.DateTimeFormatOptions) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (time: Date | Day): string => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: SEOUL });
      return formatter.format(typeof time === 'string' ? startOf(time) : time);
    };
  };
  const date = seoul({ year: 'numeric', month: 'short', day: 'numeric' });
  const day = seoul({ month: 'short', day: 'numeric', weekday: 'short' });
  const time = seoul({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

  return {
    won: (amount: number): string => formatWon(amount, locale),
    number: formatNumber,
    /** `1.2만`, `12.3K`; never rounded up. */
    count(count: number): string {
      const unit = COUNT_UNITS[locale].find(([unitSize]) => count >= unitSize);
      if (count < SHORTEN_FROM || !unit) return formatNumber(count);
      return formatNumber(Math.floor((count * 10) / unit[0]) / 10) + unit[1];
    },
    /** For a count that stopped at the query's limit: `200+`. */
    cappedCount: (count: number): string =>
      count < MAX_QUERY_LIMIT ? String(count) : `${MAX_QUERY_LIMIT}+`,

    /** `2026년 5월 22일`, `May 22, 2026`. */
    date,
    /** `5월 22일 (금)`, `Fri, May 22`. */
    day,
    /** `5월 22일`, `May 22`. */
    shortDay: seoul({ month: 'short', day: 'numeric' }),
    weekday: seoul({ weekday: 'short' }),
    /** `2026년 5월`, `May 2026`. */
    month: seoul({ year: 'numeric', month: 'long' }),
    time,
    dateTime: (at: Date): string => [day(at), time(at)].join(locale === 'ko' ? ' ' : ', '),

    /** `1 day 4 hours`: the two largest units, and never less than a minute. */
    timeLeft(duration: number): string {
      const parts = partsOf(Math.max(duration, MINUTE));
      const units = parts.days > 0 ? (['days', 'hours'] as const) : (['hours', 'minutes'] as const);
      return units
        .filter((unit) => parts[unit] > 0)
        .map((unit) => t(unit, { count: parts[unit] }))
        .join(' ');
    },
    timeAgo(at: Date, now: Date): string {
      const parts = partsOf(Math.max(0, now.getTime() - at.getTime()));
      if (parts.days > 30) return date(at);
      const unit = (['days', 'hours', 'minutes'] as const).find((name) => parts[name] > 0);
      return unit ? t('ago', { span: t(unit, { count: parts[unit] }) }) : t('justNow');
    },
    /** `14:59`, `02:14:59`, `3d 02:14:59`. It reads `00:00` only once the time is up. */
    clock(duration: number): string {
      const { days, hours, minutes, seconds } = partsOf(
        Math.ceil(Math.max(0, duration) / SECOND) * SECOND,
      );
      const shown = days + hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
      const clock = shown.map(twoDigits).join(':');
      return days > 0 ? t('daysAndClock', { count: days, clock }) : clock;
    },
  };
}

export type Formats = ReturnType<typeof formatsIn>;

export const formats: Record<Locale, Formats> = { ko: formatsIn('ko'), en: formatsIn('en') };

export const useFormat = (): Formats => formats[useLocale()];
