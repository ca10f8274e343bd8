import { groupIntoParcels, type Order, type PostalAddress } from '@danchu/domain';
import { parse } from 'papaparse';
import { expect, test } from 'vitest';
import { parcelsCsv } from './parcelsCsv';

const HOME = {
  recipient: '김하늘',
  phone: '010-1234-5678',
  postcode: '48058',
  line1: '부산 해운대구',
  line2: '',
};

function rowsFor(...addresses: Partial<PostalAddress>[]) {
  const orders = addresses.map((address) => ({
    buyerId: 'buyer',
    shipByAt: new Date(0),
    itemPrice: 1_000,
    listing: { title: '코트' },
    addressSnapshot: { ...HOME, ...address },
  }));
  return parse<string[]>(parcelsCsv(groupIntoParcels(orders as Order[]), 'ko')).data.slice(1);
}

test.each(['=1+1', '+82', '-1층', '@SUM(A1)', '＝1+1'])(
  '%s is not left to run as a formula',
  (typed) => {
    const [row] = rowsFor({ recipient: typed, line2: typed });
    expect([row?.[0], row?.[4]]).toEqual([`'${typed}`, `'${typed}`]);
  },
);

test('quotes and commas cannot start a new cell', () => {
  const line2 = '101호",=1+1,"';
  expect(rowsFor({ line2 })).toEqual([
    ['김하늘', '010-1234-5678', '48058', '부산 해운대구', line2, '코트', '1', '1000'],
  ]);
});

test('digits with a leading zero are kept as text', () => {
  const [row] = rowsFor({ postcode: '04524', line2: '0301' });
  expect([row?.[2], row?.[4]]).toEqual(['04524\t', '0301\t']);
});

test('one buyer’s orders to two addresses are two parcels', () => {
  const quantities = rowsFor({}, { line2: '회사' }, {}).map((row) => row[6]);
  expect(quantities).toEqual(['2', '1']);
});
