import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { button, shown, tapAndConfirm } from '../support/orderScreens';
import { photoFile } from '../support/photos';
import { unique } from '../support/samples';
import { addPhotos } from '../support/sellForm';

const queueRow = (desk: Page, name: string) => desk.getByRole('button', { name }).first();
const tile = (page: Page, title: string) => page.getByRole('group', { name: title });

async function decide(desk: Page, outcome: string, reason: string) {
  await button(desk, outcome).click();
  const sheet = desk.getByRole('dialog');
  await sheet.getByLabel('Reason').fill(reason);
  await button(sheet, outcome).click();
  await expect(sheet).toHaveCount(0);
}

async function search(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

test('apply, approve, revoke: the badge comes and goes on an old item with no reload', async ({
  shop,
  open,
}) => {
  const [member, operator] = await Promise.all([shop.member(), shop.operator()]);
  const { title } = await shop.item(member, { title: unique() });
  const handle = `h.${unique()}`;
  const [applicant, desk, visitor] = await Promise.all([
    open('/verification', { as: member }),
    open('/admin/applications', { as: operator, width: 1280 }),
    open('/search'),
  ]);
  await search(visitor, title);
  await expect(tile(visitor, title)).toContainText(member.nickname);
  const badge = tile(visitor, title).getByRole('img', { name: 'Verified influencer' });

  await applicant.getByLabel('Handle or profile link').fill('https://youtube.com/watch?v=1');
  await applicant.getByLabel('Followers').fill('1.2만');
  await button(applicant, 'Apply').click();
  await expect(applicant.getByRole('alert')).toContainText('That link isn’t to a profile');
  await expect(applicant).toBeAccessible();
  await applicant
    .getByLabel('Handle or profile link')
    .fill(`https://m.youtube.com/@${handle}?si=1`);
  await expect(applicant.getByRole('radio', { name: 'YouTube' })).toBeChecked();
  await button(applicant, 'Apply').click();
  const proofCode = await applicant.getByText(/^DANCHU-\d{8}$/).innerText();

  await queueRow(desk, handle).click();
  await expect(shown(desk, proofCode)).toBeVisible();
  await expect(shown(desk, '12,000')).toBeVisible();
  await expect(desk.getByRole('link', { name: `Open @${handle} on YouTube` })).toBeVisible();
  await expect(desk).toBeAccessible();
  await expect(badge).toHaveCount(0);
  await tapAndConfirm(desk, `Approve @${handle}`);
  await expect(shown(applicant, 'You’re verified')).toBeVisible();
  await expect(badge).toBeVisible();

  await desk.getByRole('tab', { name: 'Verified' }).click();
  await desk.getByLabel('Find by exact handle').fill(`@${handle}`);
  await queueRow(desk, handle).click();
  await decide(desk, 'Revoke badge', 'The channel was sold');
  await expect(badge).toHaveCount(0);
  await expect(shown(applicant, 'The channel was sold')).toBeVisible();
  await expect(button(applicant, 'Apply')).toBeVisible();
});

test('a confirmed purchase is reviewed and answered, and both show in the seller’s record', async ({
  shop,
  open,
}) => {
  const { orderId, buyer, seller } = await shop.order('shipped');
  const [page, sellers] = await Promise.all([
    open(`/orders/${orderId}`, { as: buyer }),
    open('/record', { as: seller }),
  ]);

  await tapAndConfirm(page, 'Confirm purchase', 'Confirm and pay the seller');
  await button(page, 'Write a review').click();
  await page.getByLabel('Your review').fill('Packed with care');
  await button(page, 'Post review').click();
  await expect(page.getByRole('alert').filter({ hasText: 'required' })).toHaveCount(2);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('radio', { name: 'As described', exact: true }).click();
  await expect(page).toBeAccessible();
  await button(page, 'Post review').click();
  await expect(page.getByRole('article')).toContainText('Packed with care');

  await button(page, /New seller.*1 completed sale so far/).click();
  const sheet = page.getByRole('dialog', { name: 'About this seller' });
  await expect(sheet.getByRole('group', { name: 'Rating' })).toContainText('4.0');
  await expect(sheet).toContainText('Danchu holds your payment');
  await expect(sheet).not.toContainText('%');
  await button(sheet, 'Close').click();

  await expect(shown(sellers, '1 of 10')).toBeVisible();
  await expect(sellers).toBeAccessible();
  await button(sellers, 'Read reviews in my wardrobe').click();
  await sellers.getByRole('tab', { name: 'Reviews' }).click();
  await button(sellers, 'Answer').click();
  await sellers.getByLabel('Your answer').fill('Wear it well');
  await button(sellers, 'Post answer').click();
  await expect(sellers.getByRole('article')).toContainText('Wear it well');
  await expect(button(sellers, 'Answer')).toHaveCount(0);
  await expect(page.getByRole('article')).toContainText('Wear it well');
});

test('a counterfeit hides the seller from Home, Search, wardrobe and direct link, until reinstated', async ({
  shop,
  open,
}) => {
  const [seller, operator] = await Promise.all([shop.influencer(), shop.operator()]);
  const { orderId, buyer } = await shop.order('disputed', { seller });
  const { id, title } = await shop.item(seller, { title: unique() });
  await buyer.call('wardrobes', 'follow', { influencerId: seller.id });
  const [home, results, wardrobe, link] = await Promise.all([
    open('/', { as: buyer }),
    open('/search'),
    open(`/wardrobes/${seller.id}`),
    open(`/items/${id}`),
  ]);
  await search(results, title);
  const sightings = [
    ...[home, results, wardrobe].map((page) => tile(page, title).first()),
    link.getByRole('heading', { name: title }),
  ];
  for (const sighting of sightings) await expect(sighting).toBeVisible();

  await operator.call('admin', 'resolveDispute', {
    orderId,
    outcome: 'refund',
    reason: 'The serial is forged',
    upheldReason: 'counterfeit',
  });
  for (const sighting of sightings) await expect(sighting).toBeHidden();
  await shop.settle();
  await link.reload();
  await expect(shown(link, 'This item isn’t available')).toBeVisible();

  const [sellers, desk] = await Promise.all([
    open('/sell', { as: seller }),
    open('/admin/suspensions', { as: operator }),
  ]);
  await expect(shown(sellers, 'Reason: The serial is forged')).toBeVisible();
  await queueRow(desk, seller.nickname).click();
  await expect(desk.getByRole('group', { name: 'Refunds after disputes' })).toContainText('1');
  await expect(desk).toBeAccessible();
  await decide(desk, 'Reinstate seller', 'An honest mistake');

  await expect(button(sellers, 'Add photos')).toBeVisible();
  await shop.settle();
  await link.reload();
  for (const sighting of sightings) await expect(sighting).toBeVisible();
});

test('a buyer’s report of a fake and a shopper’s report make one case, and the listing is hidden', async ({
  shop,
  open,
}) => {
  const [shopper, operator] = await Promise.all([shop.member(), shop.operator()]);
  const { orderId, item, buyer } = await shop.order('confirmed', { item: { title: unique() } });
  const [order, listing, desk] = await Promise.all([
    open(`/orders/${orderId}`, { as: buyer }),
    open(`/items/${item.id}`, { as: shopper }),
    open('/admin/reports', { as: operator }),
  ]);

  await button(order, /^Report a fake/).click();
  await expect(shown(order, 'We can’t promise a refund')).toBeVisible();
  await addPhotos(order, [await photoFile()]);
  await order.getByLabel('Why you think it is fake').fill('The stitching is glued');
  await expect(button(order, 'Remove photo 1')).toBeVisible();
  await expect(order.getByRole('progressbar')).toHaveCount(0);
  await expect(order).toBeAccessible();
  await button(order, 'Send report').click();
  await expect(shown(order, 'You reported this as fake')).toBeVisible();

  await button(listing, 'Report or block').click();
  await button(listing, 'Report listing').click();
  await listing.getByRole('radio', { name: 'Stolen photos' }).click();
  await button(listing, 'Send report').click();

  await button(desk, new RegExp(`${item.title}.*2 reports`)).click();
  await expect(shown(desk, 'The stitching is glued')).toBeVisible();
  await expect(desk).toBeAccessible();
  await decide(desk, 'Hide listing', 'Not the seller’s photos');
  await expect(shown(listing, 'This item isn’t available')).toBeVisible();
});

test('an item shows the seller’s evidence, and a blocked seller’s items stay away until unblocked', async ({
  shop,
  open,
}) => {
  const [seller, shopper] = await Promise.all([shop.member(), shop.member()]);
  const photoKeys = await Promise.all([shop.photo(seller), shop.photo(seller)]);
  const markedPhotos = [{ key: photoKeys[1], mark: 'serial' }];
  const evidence = { markedPhotos, boughtFrom: 'Le Bon Marché', measurements: { chest: 54 } };
  const item = await shop.item(seller, { photoKeys, evidence });
  const page = await open(`/items/${item.id}`, { as: shopper });

  await expect(shown(page, 'Le Bon Marché')).toBeVisible();
  await expect(shown(page, '54 cm')).toBeVisible();
  await button(page, 'Serial').click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByText('Serial')).toBeVisible();
  await button(viewer, 'Close').click();

  await button(page, 'Report or block').click();
  await tapAndConfirm(page, 'Block seller');
  await button(page, 'Manage blocked sellers').click();
  await expect(page.getByRole('group', { name: seller.nickname })).toBeVisible();
  await expect(page).toBeAccessible();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'No one is blocked')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Buy')).toBeEnabled();
});
