import { Refusal } from '@danchu/domain';
import { Failure } from '../api/failure';
import { errorText } from './errors';

test('bad input is worded by its problem, with money as money', () => {
  const refusal = new Refusal('invalid_input', {
    field: 'price',
    problem: 'amount_too_low',
    minWon: 1_000,
  });
  expect(errorText(refusal, 'en')).toBe('Enter ₩1,000 or more.');
  expect(errorText(refusal, 'ko')).toBe('1,000원 이상 입력해 주세요.');
});

test('a carrier is named, not shown by its id', () => {
  const refusal = new Refusal('tracking_number_length', { carrier: 'lotte', digits: '12' });
  expect(errorText(refusal, 'ko')).toBe('롯데택배 운송장 번호는 숫자 12자리예요.');
});

test('two valid tracking number lengths are formatted as alternatives', () => {
  const refusal = new Refusal('tracking_number_length', { carrier: 'cj', digits: '10/12' });
  expect(errorText(refusal, 'en')).toBe('CJ Logistics tracking numbers have 10 or 12 digits.');
});

test('being offline and getting no answer are told apart', () => {
  expect(errorText(new Failure('offline'), 'en')).toMatch(/no connection/);
  expect(errorText(new Failure('unreachable'), 'en')).toMatch(/isn’t answering/);
});

test.each([
  new Error('FirebaseError: internal'),
  new Refusal('from_a_newer_server' as any),
  new Refusal('toString' as any),
  null,
])('nothing of %s reaches the reader', (error) => {
  expect(errorText(error, 'en')).toBe('Something went wrong. Try again in a moment.');
});
