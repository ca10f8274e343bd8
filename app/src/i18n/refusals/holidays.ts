import type { HolidayRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const holidayRefusals: Phrases<HolidayRefusal> = {
  ko: {
    unreadable_date: '달력에 있는 날짜를 2028-05-03처럼 입력해 주세요.',
    ambiguous_date: '연, 월, 일의 순서를 알 수 없어요. 2028-05-03처럼 입력해 주세요.',
    unreadable_date_on_line:
      '%{line}번째 줄에서 날짜를 읽지 못했어요: ‘%{value}’. 2028-05-03처럼 적어 주세요.',
    ambiguous_date_on_line:
      '%{line}번째 줄의 날짜는 연, 월, 일의 순서를 알 수 없어요: ‘%{value}’. 2028-05-03처럼 적어 주세요.',
    several_dates_on_line: '%{line}번째 줄에 날짜가 여러 개 있어요. 한 줄에 하루씩 적어 주세요.',
    unclosed_quote_on_line: '%{line}번째 줄의 따옴표 짝이 맞지 않아요.',
    name_too_long_on_line: '%{line}번째 줄의 이름이 %{max}자를 넘어요.',
    no_holidays_found: '날짜를 찾지 못했어요. 한 줄에 날짜와 이름을 하나씩 적어 주세요.',
    too_many_holidays: '공휴일은 %{max}개까지 등록할 수 있어요.',
  },
  en: {
    unreadable_date: 'Enter a date that exists, as in 2028-05-03.',
    ambiguous_date: 'That could mean more than one day. Write it as in 2028-05-03.',
    unreadable_date_on_line: 'Line %{line}: “%{value}” is not a date. Write it as in 2028-05-03.',
    ambiguous_date_on_line:
      'Line %{line}: “%{value}” could mean more than one day. Write it as in 2028-05-03.',
    several_dates_on_line: 'Line %{line} has several dates. Give each day a line of its own.',
    unclosed_quote_on_line: 'Line %{line} has a quotation mark without its pair.',
    name_too_long_on_line: 'Line %{line} has a name of more than %{max} characters.',
    no_holidays_found: 'No dates found. Put one date and its name on each line.',
    too_many_holidays: 'The table holds at most %{max} holidays.',
  },
};
