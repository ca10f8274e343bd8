import { defineText } from '../catalogue';

export const timeText = defineText({
  ko: {
    days: '%{count}일',
    hours: '%{count}시간',
    minutes: '%{count}분',
    ago: '%{span} 전',
    justNow: '방금 전',
    left: '%{span} 남음',
    passed: '기한이 지났어요',
    until: '%{time}까지',
    daysAndClock: '%{count}일 %{clock}',
  },
  en: {
    days: { one: '1 day', other: '%{count} days' },
    hours: { one: '1 hour', other: '%{count} hours' },
    minutes: { one: '1 minute', other: '%{count} minutes' },
    ago: '%{span} ago',
    justNow: 'Just now',
    left: '%{span} left',
    passed: 'The deadline has passed',
    until: 'By %{time}',
    daysAndClock: '%{count}d %{clock}',
  },
});
