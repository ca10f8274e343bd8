import { defineText } from '../catalogue';

export const formText = defineText({
  ko: {
    optional: '(선택)',
    choose: '선택해 주세요',
    none: '선택 안 함',
    seoulTime: '한국 시간',
    previousMonth: '이전 달',
    nextMonth: '다음 달',
    time: '시간',
    timeHint: '한국 시간, 24시간제 (예: 1830)',
    invalidTime: '20:00처럼 24시간제로 입력해 주세요.',
    leaveTitle: '작성을 그만둘까요?',
    leaveMessage: '지금 나가면 입력한 내용이 사라져요.',
    leave: '나가기',
    stay: '계속 작성',
  },
  en: {
    optional: '(optional)',
    choose: 'Choose',
    none: 'None',
    seoulTime: 'Seoul time',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    time: 'Time',
    timeHint: 'Seoul time, 24-hour, such as 1830',
    invalidTime: 'Enter a 24-hour time such as 20:00.',
    leaveTitle: 'Leave without saving?',
    leaveMessage: 'What you entered will be lost.',
    leave: 'Discard',
    stay: 'Keep editing',
  },
});
