import { after, DAY, type Fields } from '@danchu/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { addPhotos } from '../support/interactions';
import { getButton } from '../support/locators';
import { photoFile } from '../support/photos';
import { unique } from '../support/samples';

async function chooseMidNextMonth(page: Page, label: string) {
  await page.getByRole('button', { name: label }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByRole('button', { name: 'Next month' }).click();
  await sheet.getByText('15', { exact: true }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();
}

const drawOpenFrom = (now: Date): Fields<'admin', 'saveDraw'> => ({
  id: unique(),
  title: 'Wool coat',
  prizeDescription: 'New, in size M.',
  photoKeys: [],
  winnersCount: 1,
  opensAt: now.toISOString(),
  closesAt: after(now, DAY).toISOString(),
});

test('check 11: Draw entry', async ({ shop, open }) => {
  const [operator, member] = await Promise.all([shop.operator(), shop.member()]);
  const draw = drawOpenFrom(await shop.now());
  await operator.call('admin', 'saveDraw', draw);
  const page = await open(`/events/${draw.id}`, { as: member });

  await getButton(page, 'Enter').dblclick();

  await expect(getButton(page, 'Entered')).toBeDisabled();
  expect(await shop.all('drawEntries', { drawId: draw.id })).toMatchObject([{ userId: member.id }]);
  await expect(page).toBeAccessible();
});

test('Enter is disabled offline, and comes back by itself', async ({
  shop,
  open,
  allowConsole,
}) => {
  allowConsole(/ERR_INTERNET_DISCONNECTED/);
  const draw = drawOpenFrom(await shop.now());
  await (await shop.operator()).call('admin', 'saveDraw', draw);
  const page = await open(`/events/${draw.id}`);
  await expect(getButton(page, 'Enter')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Enter')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Enter')).toBeEnabled();
});

test('a draw goes from the operator’s form to the winner’s order', async ({ shop, open }) => {
  const [operator, ...entrants] = await Promise.all([
    shop.operator(),
    shop.member(),
    shop.member(),
  ]);
  const title = `Leather bag ${unique()}`;
  const desk = await open('/admin/draws', { as: operator });

  await getButton(desk, 'New draw').click();
  await addPhotos(desk, await photoFile());
  await desk.getByLabel('Title').fill(title);
  await desk.getByLabel('Prize description').fill('New, with its dust bag.');
  await chooseMidNextMonth(desk, 'Closes');
  await expect(desk.getByRole('progressbar')).toHaveCount(0);
  await getButton(desk, 'Save').click();
  await expect(getButton(desk, 'Close now')).toBeVisible();

  const [{ id: drawId }] = await shop.all('draws', { title });
  await Promise.all(entrants.map((entrant) => entrant.call('events', 'enter', { drawId })));
  for (const step of ['Close now', 'Close entries', 'Run the draw', 'Pick 1 winner'])
    await getButton(desk, step).click();
  await expect(desk.getByRole('heading', { name: 'Who won' })).toBeVisible();

  const [order] = await shop.all('orders', { drawId });
  const [winner, loser] = entrants[0].id === order.buyerId ? entrants : entrants.reverse();
  await expect(desk.getByRole('button', { name: winner.nickname })).toBeVisible();

  const [won, lost] = await Promise.all([
    open('/events', { as: winner }),
    open(`/events/${drawId}`, { as: loser }),
  ]);
  await expect(lost.getByText('You didn’t win this time')).toBeVisible();
  await won.getByRole('button', { name: `You won ${title}` }).click();
  await getButton(won, 'Open your prize order').click();
  await expect(won).toHaveURL(new RegExp(`/orders/${order.id}$`));
  expect(order).toMatchObject({ total: 0, waitsOn: winner.id });
});

test(
  'a promotion goes from the operator’s form to a claimed coupon',
  { tag: '@alone' },
  async ({ shop, open }) => {
    await shop.empty();
    const [operator, member] = await Promise.all([shop.operator(), shop.member()]);
    const [desk, page] = await Promise.all([
      open('/admin/promotions', { as: operator }),
      open('/', { as: member }),
    ]);

    await getButton(desk, 'New promotion').click();
    await desk.getByLabel('Title').fill('Spring clean');
    await desk.getByRole('radio', { name: 'Percent of the price' }).click();
    await desk.getByLabel('Percent', { exact: true }).fill('200');
    await chooseMidNextMonth(desk, 'Ends');
    await getButton(desk, 'Save').click();
    await expect(desk.getByText('Enter a whole number from 1 to 100.')).toBeVisible();
    await expect(desk).toBeAccessible();
    await desk.getByLabel('Percent', { exact: true }).fill('20');
    await getButton(desk, 'Save').click();
    await expect(desk.getByRole('button', { name: /Spring clean.*Running/ })).toBeVisible();

    await page.getByRole('button', { name: 'Spring clean 20% off coupon' }).click();
    await getButton(page, 'Claim coupon').click();
    await expect(page.getByText('It’s in your coupons')).toBeVisible();
    await expect(page).toBeAccessible();

    await page.goto('/my/coupons');
    await expect(
      page.getByRole('button', { name: /20% off.*Ready to use.*Up to ₩30,000/ }),
    ).toBeVisible();

    await desk.getByRole('button', { name: 'Spring clean' }).click();
    await desk.getByRole('switch', { name: 'Switched on' }).click();
    await getButton(desk, 'Save').click();
    await expect(desk.getByRole('button', { name: /Spring clean.*Off$/ })).toBeVisible();
  },
);
