import type { FailureKind } from '../../api/failure';
import { defineText } from '../catalogue';

export const failureText = defineText<FailureKind>({
  ko: {
    offline: '인터넷에 연결되어 있지 않아요. 연결한 뒤 다시 시도해 주세요.',
    unreachable: '단추 서버가 응답하지 않아요. 연결 상태를 확인하고 다시 시도해 주세요.',
    unexpected: '문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
  },
  en: {
    offline: 'There is no connection. Try again once you are back online.',
    unreachable: 'Danchu isn’t answering. Check your connection and try again.',
    unexpected: 'Something went wrong. Try again in a moment.',
  },
});
