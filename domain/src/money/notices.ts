import { formatWon } from '../locale';
import { notice } from '../notices/notice';
import { paths } from '../notices/paths';
import { aboutOrder, type OrderSum } from '../orders/notices';
import { BANKS, type BankCode } from './banks';

const aboutPayouts = { topic: 'orders', path: paths.payouts } as const;

export const moneyNotices = {
  surplus_charge: notice<OrderSum>({
    ...aboutOrder,
    mailed: true,
    ko: ({ title, amount }) => [
      '결제 금액을 돌려드려요',
      `‘${title}’ 주문에 반영되지 않은 결제 ${formatWon(amount, 'ko')}을 전액 환불하고 있어요.`,
    ],
    en: ({ title, amount }) => [
      'A payment is coming back to you',
      `A payment of ${formatWon(amount, 'en')} could not be used for “${title}”. We are refunding all of it.`,
    ],
  }),
  refund_sent: notice<OrderSum>({
    ...aboutOrder,
    ko: ({ title, amount }) => [
      '환불이 완료됐어요',
      `‘${title}’ 결제 금액 ${formatWon(amount, 'ko')}을 결제 수단으로 돌려드렸어요.`,
    ],
    en: ({ title, amount }) => [
      'Refund sent',
      `${formatWon(amount, 'en')} for “${title}” went back to the way you paid.`,
    ],
  }),
  payout_sent: notice<OrderSum>({
    ...aboutPayouts,
    ko: ({ title, amount }) => [
      '정산금을 보냈어요',
      `‘${title}’ 정산금 ${formatWon(amount, 'ko')}을 계좌로 보냈어요.`,
    ],
    en: ({ title, amount }) => [
      'Payout sent',
      `${formatWon(amount, 'en')} for “${title}” went to your bank account.`,
    ],
  }),
  payout_failed: notice<OrderSum>({
    ...aboutPayouts,
    mailed: true,
    ko: ({ amount }) => [
      '정산금을 보내지 못했어요',
      `정산 계좌를 확인하고 다시 저장하면 ${formatWon(amount, 'ko')}을 다시 보내 드려요.`,
    ],
    en: ({ amount }) => [
      'A payout did not go through',
      `Check your bank account and save it again, and we will resend ${formatWon(amount, 'en')}.`,
    ],
  }),
  payout_needs_account: notice<OrderSum>({
    ...aboutPayouts,
    mailed: true,
    ko: ({ amount }) => [
      '정산 계좌를 등록해 주세요',
      `정산금 ${formatWon(amount, 'ko')}이 기다리고 있어요.`,
    ],
    en: ({ amount }) => [
      'Add a bank account to get paid',
      `${formatWon(amount, 'en')} is waiting for you.`,
    ],
  }),
  bank_account_changed: notice<{ bankCode: BankCode; lastDigits: string }>({
    ...aboutPayouts,
    topic: 'account',
    mailed: true,
    ko: ({ bankCode, lastDigits }) => [
      '정산 계좌가 변경됐어요',
      `이제 ${BANKS[bankCode].ko} 끝자리 ${lastDigits} 계좌로 정산해요. 직접 바꾸지 않았다면 바로 문의해 주세요.`,
    ],
    en: ({ bankCode, lastDigits }) => [
      'Your bank account was changed',
      `Payouts now go to ${BANKS[bankCode].en}, ending in ${lastDigits}. If this was not you, contact us at once.`,
    ],
  }),
};
