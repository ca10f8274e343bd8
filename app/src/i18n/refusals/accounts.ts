import type { AccountRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const accountRefusals: Phrases<AccountRefusal> = {
  ko: {
    code_length: '인증번호 %{length}자리를 입력해 주세요.',
    code_wrong: '인증번호가 맞지 않아요. %{count}번 더 입력할 수 있어요.',
    code_expired: '만료되었거나 이미 사용한 인증번호예요. 새로 받아 주세요.',
    code_tries_used: '인증번호를 여러 번 잘못 입력했어요. 새로 받아 주세요.',
    mail_not_sent: '메일을 보내지 못했어요. 주소를 확인하고 다시 시도해 주세요.',
    sign_in_refused: '로그인하지 못했어요. 다시 시도하거나 다른 방법으로 로그인해 주세요.',
    email_not_verified:
      '이메일 주소가 확인되지 않은 계정이에요. 이메일 인증번호로 로그인해 주세요.',
    terms_not_accepted: '약관에 동의해야 가입할 수 있어요.',
    age_not_confirmed: '만 14세 이상만 가입할 수 있어요.',
    nickname_taken: '이미 사용 중인 닉네임이에요.',
    nickname_characters:
      '쓸 수 없거나 보이지 않는 문자가 있어요. 한글, 영문, 숫자로 입력해 주세요.',
    nickname_imitates: '단추, 운영진, 인증 배지로 오해할 수 있는 닉네임은 쓸 수 없어요.',
    deletion_while_suspended: '판매가 정지된 계정은 탈퇴할 수 없어요. 고객센터로 문의해 주세요.',
    deletion_with_open_order: '진행 중인 거래가 있어요. 거래가 모두 끝난 뒤에 탈퇴할 수 있어요.',
    deletion_with_unsent_payout: '아직 받지 않은 정산금이 있어요. 입금된 뒤에 탈퇴할 수 있어요.',
  },
  en: {
    code_length: 'The code has %{length} digits.',
    code_wrong: {
      one: 'That code is wrong. You have 1 try left.',
      other: 'That code is wrong. You have %{count} tries left.',
    },
    code_expired: 'That code has expired or was already used. Ask for a new one.',
    code_tries_used: 'Too many wrong tries. Ask for a new code.',
    mail_not_sent: 'We couldn’t send the e-mail. Check the address and try again.',
    sign_in_refused: 'That sign-in was refused. Try again, or sign in another way.',
    email_not_verified:
      'This account’s e-mail address isn’t verified. Sign in with a code instead.',
    terms_not_accepted: 'Agree to the terms to join.',
    age_not_confirmed: 'You must be 14 or over to join.',
    nickname_taken: 'That nickname is taken.',
    nickname_characters:
      'That has a character that is invisible or can’t be used. Use Korean or English letters and digits.',
    nickname_imitates: 'A nickname can’t look like Danchu, its staff or a verified badge.',
    deletion_while_suspended: 'A suspended account can’t be deleted. Contact us about it.',
    deletion_with_open_order:
      'You have an order under way. You can delete your account once it ends.',
    deletion_with_unsent_payout:
      'A payout hasn’t reached you yet. You can delete your account once it is sent.',
  },
};
