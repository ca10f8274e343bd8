import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/browser';
import { selectOption } from '../support/interactions';
import { ADDRESS } from '../support/samples';

test('an influencer exports the addresses, then ships one parcel after another', async ({
  shop,
  open,
}) => {
  const [seller, regular] = await Promise.all([shop.influencer(), shop.member()]);
  const coat = await shop.order('paid', { seller, buyer: regular, item: { title: '코트' } });
  const knit = await shop.order('paid', { seller, item: { title: '니트' } });
  const cap = await shop.order('paid', { seller, buyer: regular, item: { title: '모자' } });
  await shop.db
    .doc('orders', knit.orderId)
    .update({ addressSnapshot: { ...ADDRESS, recipient: '=1+1' } });

  const page = await open('/studio', { as: seller });
  await page.getByRole('button', { name: '3 pieces to send' }).click();
  const inHand = page.getByRole('group', { name: 'Parcel in hand' });
  await expect(inHand).toContainText(/2 in one box.*코트.*모자/);
  await expect(page).toBeAccessible();

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await downloading).path(), 'utf8');
  expect(csv.split('\r\n').map((row) => row.split(',')[0])).toEqual([
    '\uFEFF"Recipient"',
    '"김단추"',
    `"'=1+1"`,
  ]);

  const number = page.getByRole('textbox', { name: 'Tracking number' });
  await selectOption(page, 'Carrier', 'Lotte');
  await number.fill('1111-2222-3333');
  await number.press('Enter');

  await expect(inHand).toContainText('니트');
  await expect(number).toBeFocused();
  await page.keyboard.type('444455556666\n');
  await expect(page.getByRole('heading', { name: 'No parcels to send' })).toBeVisible();
  const shipped = await Promise.all(
    [coat, cap, knit].map(({ orderId }) => shop.get('orders', orderId)),
  );
  expect(shipped.map(({ carrier, trackingNo }) => `${carrier} ${trackingNo}`)).toEqual([
    'lotte 111122223333',
    'lotte 111122223333',
    'lotte 444455556666',
  ]);
});

test('the Studio charts followers and ranks pieces by likes', async ({ shop, open }) => {
  const [seller, fan] = await Promise.all([shop.influencer(), shop.member()]);
  await shop.items(seller, 3, (index) => ({
    title: `Piece ${index}`,
    likeCount: [2, 0, 7][index],
  }));
  await fan.call('wardrobes', 'follow', { influencerId: seller.id });

  const page = await open('/studio', { as: seller });
  await expect(
    page.getByRole('img', { name: /^Followers over time: 0 on .*, 1 on / }),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Most liked' }).click();
  await expect(page.getByRole('button', { name: /Piece \d/ })).toHaveText([/Piece 2/, /Piece 0/]);
  await expect(page).toBeAccessible();
});
