import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { addPhotos, submitSearch, tapAndConfirm } from '../support/interactions';
import { getButton, getText, getTile } from '../support/locators';
import { photoFile } from '../support/photos';
import { unique } from '../support/samples';

const queueRow = (desk: Page, name: string) => desk.getByRole('button', { name }).first();

async function decide(desk: Page, outcome: string, reason: string) {
  await getButton(desk, outcome).click();
  const sheet = desk.getByRole('dialog');
  await sheet.getByLabel('Reason').fill(reason);
  await getButton(sheet, outcome).click();
  await expect(sheet).toHaveCount(0);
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
  await submitSearch(visitor, title);
  await expect(getTile(visitor, title)).toContainText(member.nickname);
  const badge = getTile(visitor, title).getByRole('img', { name: 'Verified influencer' });

  await applicant.getByLabel('Handle or profile link').fill('https://youtube.com/watch?v=1');
  await applicant.getByLabel('Followers').fill('1.2만');
  await getButton(applicant, 'Apply').click();
  await expect(applicant.getByRole('alert')).toContainText('That link isn’t to a profile');
  await expect(applicant).toBeAccessible();
  await applicant
    .getByLabel('Handle or profile link')
    .fill(`https://m.youtube.com/@${handle}?si=1`);
  await expect(applicant.getByRole('radio', { name: 'YouTube' })).toBeChecked();
  await getButton(applicant, 'Apply').click();
  const proofCode = await applicant.getByText(/^DANCHU-\d{8}$/).innerText();

  await queueRow(desk, handle).click();
  await expect(getText(desk, proofCode)).toBeVisible();
  await expect(getText(desk, '12,000')).toBeVisible();
  await expect(desk.getByRole('link', { name: `Open @${handle} on YouTube` })).toBeVisible();
  await expect(desk).toBeAccessible();
  await expect(badge).toHaveCount(0);
  await tapAndConfirm(desk, `Approve @${handle}`);
  await expect(getText(applicant, 'You’re verified')).toBeVisible();
  await expect(badge).toBeVisible();

  await desk.getByRole('tab', { name: 'Verified' }).click();
  await desk.getByLabel('Find by exact handle').fill(`@${handle}`);
  await queueRow(desk, handle).click();
  await decide(desk, 'Revoke badge', 'The channel was sold');
  await expect(badge).toHaveCount(0);
  await expect(getText(applicant, 'The channel was sold')).toBeVisible();
  await expect(getButton(applicant, 'Apply')).toBeVisible();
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
  await getButton(page, 'Write a review').click();
  await page.getByLabel('Your review').fill('Packed with care');
  await getButton(page, 'Post review').click();
  await expect(page.getByRole('alert').filter({ hasText: 'required' })).toHaveCount(2);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('radio', { name: 'As described', exact: true }).click();
  await expect(page).toBeAccessible();
  await getButton(page, 'Post review').click();
  await expect(page.getByRole('article')).toContainText('Packed with care');

  await getButton(page, /New seller.*1 completed sale so far/).click();
  const sheet = page.getByRole('dialog', { name: 'About this seller' });
  await expect(sheet.getByRole('group', { name: 'Rating' })).toContainText('4.0');
  await expect(sheet).toContainText('Danchu holds your payment');
  await expect(sheet).not.toContainText('%');
  await getButton(sheet, 'Close').click();

  await expect(getText(sellers, '1 of 10')).toBeVisible();
  await getButton(sellers, 'Read reviews in my wardrobe').click();
  await sellers.getByRole('tab', { name: 'Reviews' }).click();
  await getButton(sellers, 'Answer').click();
  await sellers.getByLabel('Your answer').fill('Wear it well');
  await getButton(sellers, 'Post answer').click();
  await expect(sellers.getByRole('article')).toContainText('Wear it well');
  await expect(getButton(sellers, 'Answer')).toHaveCount(0);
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
  await submitSearch(results, title);
  const sightings = [
    ...[home, results, wardrobe].map((page) => getTile(page, title).first()),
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
  await expect(getText(link, 'This item isn’t available')).toBeVisible();

  const [sellers, desk] = await Promise.all([
    open('/sell', { as: seller }),
    open('/admin/suspensions', { as: operator }),
  ]);
  await expect(getText(sellers, 'Reason: The serial is forged')).toBeVisible();
  await queueRow(desk, seller.nickname).click();
  await expect(desk.getByRole('group', { name: 'Refunds after disputes' })).toContainText('1');
  await decide(desk, 'Reinstate seller', 'An honest mistake');

  await expect(getButton(sellers, 'Add photos')).toBeVisible();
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

  await getButton(order, /^Report a fake/).click();
  await expect(getText(order, 'We can’t promise a refund')).toBeVisible();
  await addPhotos(order, [await photoFile()]);
  await order.getByLabel('Why you think it is fake').fill('The stitching is glued');
  await expect(getButton(order, 'Remove photo 1')).toBeVisible();
  await expect(order.getByRole('progressbar')).toHaveCount(0);
  await expect(order).toBeAccessible();
  await getButton(order, 'Send report').click();
  await expect(getText(order, 'You reported this as fake')).toBeVisible();

  await getButton(listing, 'Report or block').click();
  await getButton(listing, 'Report listing').click();
  await listing.getByRole('radio', { name: 'Stolen photos' }).click();
  await getButton(listing, 'Send report').click();

  await getButton(desk, new RegExp(`${item.title}.*2 reports`)).click();
  await expect(getText(desk, 'The stitching is glued')).toBeVisible();
  await decide(desk, 'Hide listing', 'Not the seller’s photos');
  await expect(getText(listing, 'This item isn’t available')).toBeVisible();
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

  await expect(getText(page, 'Le Bon Marché')).toBeVisible();
  await expect(getText(page, '54 cm')).toBeVisible();
  await getButton(page, 'Serial').click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByText('Serial')).toBeVisible();
  await getButton(viewer, 'Close').click();

  await getButton(page, 'Report or block').click();
  await tapAndConfirm(page, 'Block seller');
  await getButton(page, 'Manage blocked sellers').click();
  await expect(page.getByRole('group', { name: seller.nickname })).toBeVisible();
  await getButton(page, 'Unblock').click();
  await expect(getText(page, 'No one is blocked')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'Buy')).toBeEnabled();
});
