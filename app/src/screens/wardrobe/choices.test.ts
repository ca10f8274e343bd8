import { CATEGORIES } from '@danchu/domain';
import { choicesAmong } from './choices';

const NOTHING = { category: null, sizeKey: null };
const vintageIn = (...sizeKeys: string[]) =>
  sizeKeys.map((sizeKey) => ({ category: 'vintage' as const, sizeKey }));

test('sizes run from letters to figures, each once', () => {
  const pieces = vintageIn('240', 'l', '미니', 'free', '95', 's', 'l', '26');
  expect(choicesAmong(pieces, false, NOTHING).sizeKeys).toEqual([
    's',
    'l',
    'free',
    '26',
    '95',
    '240',
    '미니',
  ]);
});

test('a chip that would narrow nothing is left out, unless it is the chosen one', () => {
  expect(choicesAmong(vintageIn('m', 'm'), false, NOTHING)).toEqual({
    categories: [],
    sizeKeys: [],
  });
  expect(choicesAmong([], false, { category: 'luxury', sizeKey: 's' })).toEqual({
    categories: ['luxury'],
    sizeKeys: ['s'],
  });
});

test('with pages still to load, any category may be there', () => {
  expect(choicesAmong(vintageIn('m'), true, NOTHING).categories).toEqual(CATEGORIES);
});
