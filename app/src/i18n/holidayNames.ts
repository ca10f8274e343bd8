import type { Locale } from '@danchu/domain';

const IN_ENGLISH = new Map([
  ['신정', 'New Year’s Day'],
  ['설날 전날', 'Seollal Eve'],
  ['설날', 'Seollal'],
  ['설날 다음 날', 'Day after Seollal'],
  ['삼일절', 'Independence Movement Day'],
  ['근로자의 날', 'Workers’ Day'],
  ['노동절', 'Labour Day'],
  ['어린이날', 'Children’s Day'],
  ['부처님 오신 날', 'Buddha’s Birthday'],
  ['현충일', 'Memorial Day'],
  ['제헌절', 'Constitution Day'],
  ['광복절', 'Liberation Day'],
  ['추석 전날', 'Chuseok Eve'],
  ['추석', 'Chuseok'],
  ['추석 다음 날', 'Day after Chuseok'],
  ['개천절', 'National Foundation Day'],
  ['한글날', 'Hangul Day'],
  ['성탄절', 'Christmas Day'],
  ['대통령선거', 'presidential election'],
  ['전국동시지방선거', 'Local elections'],
  ['대체공휴일', 'Substitute holiday'],
  ['임시공휴일', 'Temporary holiday'],
]);

/** The table keeps one name a day. English readers get the statutory ones translated, and the rest as typed. */
export const holidayNameIn = (locale: Locale, name: string): string =>
  locale === 'ko'
    ? name
    : name
        .replace(/[가-힣]+(?: [가-힣]+)*/g, (korean) => IN_ENGLISH.get(korean) ?? korean)
        .replace('holiday(', 'holiday (');
