import type { MoneyRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const moneyRefusals: Phrases<MoneyRefusal> = {
  ko: {
    account_number_length: '계좌번호는 숫자 10~14자리예요.',
    holder_mismatch: '예금주명이 은행 정보와 달라요. 은행, 계좌번호, 이름을 확인해 주세요.',
    bank_account_taken: '다른 회원이 이미 등록한 계좌예요.',
    gateway_unavailable: '결제사가 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
    not_a_business_day: '오늘은 은행 영업일이 아니에요. 정산은 다음 영업일에 보낼 수 있어요.',
  },
  en: {
    account_number_length: 'An account number has 10 to 14 digits.',
    holder_mismatch:
      'The bank has a different name for this account. Check the bank, number and name.',
    bank_account_taken: 'Another member already uses this account.',
    gateway_unavailable: 'The payment provider isn’t answering. Try again in a moment.',
    not_a_business_day: 'Banks are closed today. Payouts can go out on the next business day.',
  },
};
