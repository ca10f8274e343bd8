import { randomInt, randomUUID } from 'node:crypto';

/** Letters and digits, so that it fits an id, a nickname or an address. */
export const unique = (length = 10) => randomUUID().replaceAll('-', '').slice(0, length);

export const ADDRESS = {
  recipient: '김단추',
  phone: '010-1234-5678',
  postcode: '04524',
  line1: '서울 중구 세종대로 110',
  line2: '3층',
};

export const LISTING = {
  title: '90s 데님 트러커 자켓',
  description: '소매 끝에 옅은 사용감이 있어요.',
  category: 'vintage',
  brand: "Levi's",
  size: 'M',
  condition: 'good',
  price: 50_000,
  shippingFee: 3_000,
} as const;

const twelveDigits = () => `${randomInt(1e10, 1e11)}1`;

export const newParcel = () => ({ carrier: 'cj' as const, trackingNo: twelveDigits() });

export const newBankAccount = () => ({
  bankCode: '088' as const,
  accountNumber: twelveDigits(),
  holderName: '김단추',
});
