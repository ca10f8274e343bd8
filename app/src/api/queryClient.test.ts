import { queryClient, shareRows } from './queryClient';

const shareItem = (listedAt: string) =>
  shareRows('items', [{ id: 'coat', listedAt: new Date(listedAt) }])[0];

afterEach(() => queryClient.clear());

test('a row that arrives again with an equal date keeps its identity', () => {
  const firstRow = shareItem('2026-05-11');
  expect(shareItem('2026-05-11')).toBe(firstRow);
});

test('a row whose date has changed is replaced', () => {
  shareItem('2026-05-11');
  expect(shareItem('2026-05-12').listedAt).toEqual(new Date('2026-05-12'));
});
