import { MINUTE, SIGN_IN_CODE, type Locale } from '@danchu/domain';
import type { Mail } from '../../integrations/mailer';

const minutes = SIGN_IN_CODE.lifetime / MINUTE;

const wordings: Record<Locale, (code: string) => Omit<Mail, 'to'>> = {
  ko: (code) => ({
    subject: '[단추] 로그인 인증번호',
    text: [
      `단추 로그인 인증번호는 ${code} 입니다.`,
      `${minutes}분 안에 한 번만 쓸 수 있어요. 단추는 전화나 메시지로 인증번호를 묻지 않아요.`,
      '직접 요청하지 않았다면 이 메일은 무시해 주세요.',
    ].join('\n\n'),
  }),
  en: (code) => ({
    subject: 'Your Danchu sign-in code',
    text: [
      `Your Danchu sign-in code is ${code}`,
      `It works once, within ${minutes} minutes. Danchu never asks for it by phone or message.`,
      'If you didn’t ask for a code, you can ignore this e-mail.',
    ].join('\n\n'),
  }),
};

export const codeMail = (to: string, code: string, locale: Locale): Mail => ({
  to,
  ...wordings[locale](code),
});
