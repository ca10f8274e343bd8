import type { FieldRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const fieldRefusals: Phrases<FieldRefusal> = {
  ko: {
    required: '필수 항목이에요.',
    invalid_value: '입력한 내용을 다시 확인해 주세요.',
    too_short: '%{min}자 이상 입력해 주세요.',
    too_long: '%{max}자까지 입력할 수 있어요.',
    too_many_photos: '사진은 %{max}장까지 올릴 수 있어요.',
    not_whole_won: '35,000처럼 원 단위 숫자로 입력해 주세요.',
    amount_too_low: '%{minWon} 이상 입력해 주세요.',
    amount_too_high: '%{maxWon} 이하로 입력해 주세요.',
    invalid_email: 'name@example.com 형식으로 입력해 주세요.',
    invalid_phone: '010-1234-5678 형식의 국내 번호를 입력해 주세요.',
    invalid_postcode: '우편번호는 숫자 5자리예요.',
    digits_only: '숫자만 입력해 주세요.',
    invalid_time: '날짜와 시간을 다시 확인해 주세요.',
  },
  en: {
    required: 'This is required.',
    invalid_value: 'Check what you entered.',
    too_short: 'Use at least %{min} characters.',
    too_long: 'Use at most %{max} characters.',
    too_many_photos: 'You can add up to %{max} photos.',
    not_whole_won: 'Enter whole won in digits, such as 35,000.',
    amount_too_low: 'Enter %{minWon} or more.',
    amount_too_high: 'Enter %{maxWon} or less.',
    invalid_email: 'Enter an address such as name@example.com.',
    invalid_phone: 'Enter a Korean number such as 010-1234-5678.',
    invalid_postcode: 'A postcode has 5 digits.',
    digits_only: 'Use digits only.',
    invalid_time: 'Check the date and time.',
  },
};
